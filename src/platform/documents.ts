/** The system's file picker. */

export type PickedFile = {
  /** As the user knows it. It is never part of a path. */
  name: string;
  /** 0 if the system doesn't say. */
  sizeBytes: number;
  /**
   * Brings the file into a folder that exists, in flat memory, at most once. The path is as in
   * `Files`. A failure or a kill can leave a part of the file there.
   */
  keep(path: string): Promise<void>;
  /** Drops whatever the picker holds. It is called last, whether or not the file was kept. */
  release(): Promise<void>;
};

export interface Documents {
  /** Undefined if the user chose none. */
  pick(kind: 'audio' | 'any'): Promise<PickedFile | undefined>;
}
