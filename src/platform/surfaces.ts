/** Where the app shows, and is commanded, outside its own window: the lock screen, controls, the icon's menu. */
import type { Rect } from './images';

export type NowPlaying = {
  songId: string;
  title: string;
  subtitle: string;
  /** As `Files.uri` gives it. */
  coverUri?: string;
  durationSec: number;
  /** The system moves it on while the song plays. */
  positionSec: number;
  playing: boolean;
  hasNext: boolean;
  hearted: boolean;
};

export type Progress = {
  title: string;
  status: string;
  percent: number;
  paused: boolean;
};

export type Action =
  | { kind: 'play' | 'pause' | 'next' | 'previous' }
  /** A call or Siri took the sound, and has given it back. */
  | { kind: 'interrupted' | 'mayResume' }
  | { kind: 'seek'; seconds: number }
  /** It names its song, because another may be playing by the time it is handled. */
  | { kind: 'like'; songId: string; hearted: boolean }
  /** Any app or web page can send one. */
  | { kind: 'link'; url: string };

export interface Surfaces {
  /**
   * Hands over each action in order, those from before the call too, until the returned function is
   * called. A like outlasts the app until `handle` has settled, so it may be handed over twice.
   */
  listen(handle: (action: Action) => Promise<void>): () => void;
  showPlaying(song: NowPlaying | null): void;
  showProgress(progress: Progress | null): void;
  keepAwake(awake: boolean): void;
  /** Asks the system not to suspend the app before `work` has settled. */
  finishFirst(work: Promise<unknown>): Promise<void>;
  /** The crease or hinge that crosses the window, if one does. */
  findFold(): Promise<Rect | null>;
}
