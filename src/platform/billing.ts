/** Paid unlocks. The app has none; any that are added go through this, backed by the stores' own billing. */

/** Each call gives the ids of the unlocks that the user then has. */
export interface Billing {
  getEntitlements(): Promise<string[]>;
  purchase(id: string): Promise<string[]>;
  /** Brings back earlier purchases, as after a reinstall. */
  restore(): Promise<string[]>;
}
