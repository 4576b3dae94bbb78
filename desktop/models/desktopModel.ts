/** A model that set-up fetches once into the models folder. */
export type DesktopModel = {
  /** As set-up shows it: "Lyrics model (SmolLM3 3B)". */
  name: string;
  downloadBytes: number;
  isInstalled(): boolean;
  /** Reports progress from 0 to 1. If it fails or is interrupted, the model is not installed. */
  install(onProgress: (fraction: number) => void): Promise<void>;
};
