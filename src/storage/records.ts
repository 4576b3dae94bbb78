/** What the library stores. Times are milliseconds since 1970; paths are as in `Files`. */
import type { Original } from '../covers/original';
import type {
  Format,
  Language,
  Mood,
  Proposal,
  Quality,
} from '../music/score/proposal';
import type { Score } from '../music/score/score';
import type { Change } from '../music/versions/change';
import type { SongPhoto } from '../photo/songPhoto';
import type { Master } from '../platform/engine';
import type { Rect } from '../platform/images';

/** What the user brought. */
export type Source = {
  kind: 'text' | 'photo' | 'hum' | 'import' | 'capture';
  text: string | null;
  mediaPath: string | null;
  ocrText: string | null;
  /** What a photo shows. */
  subject?: string | null;
};

export type Song = {
  id: string;
  groupId: string;
  parentId: string | null;
  versionKind: 'original' | Change['kind'];
  /** The line that a line edit changed, from 0. */
  editedLine: number | null;
  /** The moment up to which a redo kept its parent's audio. */
  redoFromSec: number | null;
  title: string;
  styleId: string;
  mood: Mood;
  language: Language;
  key: string;
  tempo: number;
  durationSec: number;
  format: Format;
  formatAnswer: string;
  quality: Quality;
  instrumental: boolean;
  audioPath: string;
  audioCodec: 'flac' | 'aac';
  coverPath: string;
  sourceId: string;
  hearted: boolean;
  playCount: number;
  createdAt: number;
};

/** A group of versions, as its newest one. */
export type ListedSong = Song & { versionCount: number };

/** A song with the parts that are too large for a list. */
export type WholeSong = Song & { score: Score; master: Master };

export type Tag = { id: string; name: string };

/** What a song must be, to be in a smart playlist. */
export type Rules = { hearted: boolean; mostPlayed: boolean };

/** A smart playlist follows its rules. It keeps its chosen songs, for if it stops being smart. */
export type Playlist = {
  id: string;
  name: string;
  smart: boolean;
  rules: Rules;
};

/** Everything that decides a song: the same order gives the same audio. */
export type SongOrder = {
  proposal: Proposal;
  quality: Quality;
  seed: number;
  source: Source;
  /** The square of the source's photo that becomes the cover. Without it, the cover is drawn from the melody. */
  coverSquare?: Rect;
  /** The photo's reading and the user's edits to it, which a cancelled job gives back. */
  photo?: SongPhoto;
  /** The song that the tune was read from, which a cancelled job gives back. */
  original?: Original;
};

/** A new version of a song in the library. */
export type VersionOrder = Pick<Song, 'title' | 'styleId'> & {
  parentId: string;
  change: Change;
};

export type Order = SongOrder | VersionOrder;

export type JobState =
  'queued' | 'running' | 'paused' | 'done' | 'failed' | 'cancelled';
export type Stage = 'composing' | 'singing' | 'playing' | 'mixing';

export type Job = {
  id: string;
  songId: string;
  order: Order;
  state: JobState;
  stage: Stage;
  /** From 0 to 1. */
  progress: number;
  /** Why it failed, worded for the user. */
  error: string | null;
};
