/** The engine's commands for finished audio, which they stream from file to file. */

/** Where the engine keeps each file until it is whole. */
export const PARTIAL_FOLDER = 'partial';

/** What an audio file says about itself. */
export type Label = {
  /** Named as Vorbis comments. The other containers get their own names for them. */
  tags: Record<string, string>;
  /** An XMP packet. FLAC has no place for one. */
  xmp?: string;
  /** The path of a JPEG file. */
  cover?: string;
};

/** The part of an encoder's output that is the song. */
export type Trim = { delayFrames: number; frames: number };

export type Comparison = Trim & {
  copyFrames: number;
  /** The song's level over that of the difference, once the two are lined up. */
  likenessDb: number;
};

export interface AudioFiles {
  /** `from` is a FLAC file written by `mix`. Damage anywhere in it fails the call. */
  writeFlac(from: string, label: Label, path: string): Promise<void>;
  writeWav(from: string, label: Label, path: string): Promise<void>;
  /** `from` is an M4A file, whose sound is copied as it is. A `trim` replaces its edit list. */
  writeM4a(
    from: string,
    label: Label,
    path: string,
    trim?: Trim,
  ): Promise<void>;
  /** Holds a decoded copy, in WAV, against the song's FLAC. */
  compareSound(song: string, copy: string): Promise<Comparison>;
}

export function audioFileCommands(
  run: <T>(command: string, request: object) => Promise<T>,
): AudioFiles {
  return {
    writeFlac: (from, label, path) => run('writeFlac', { from, label, path }),
    writeWav: (from, label, path) => run('writeWav', { from, label, path }),
    writeM4a: (from, label, path, trim) =>
      run('writeM4a', { from, label, path, trim }),
    compareSound: (song, copy) => run('compareSound', { song, copy }),
  };
}
