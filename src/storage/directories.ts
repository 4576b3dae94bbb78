/** Where the library keeps its files. */

export const SONGS_DIRECTORY = 'songs';

export const getSongDirectory = (songId: string): string =>
  `${SONGS_DIRECTORY}/${songId}`;

/** The photo or recording that a song came from. */
export const getSourceDirectory = (sourceId: string): string =>
  `sources/${sourceId}`;

/** The clips that a job has finished. */
export const getCheckpointDirectory = (jobId: string): string =>
  `checkpoints/${jobId}`;
