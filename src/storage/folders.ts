/** Where the library keeps its files. */

export const songFolder = (songId: string): string => `songs/${songId}`;

/** The photo or recording that a song came from. */
export const sourceFolder = (sourceId: string): string => `sources/${sourceId}`;

/** The clips that a job has finished. */
export const checkpointFolder = (jobId: string): string =>
  `checkpoints/${jobId}`;
