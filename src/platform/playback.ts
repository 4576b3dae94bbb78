/** The loudspeaker: a component that draws nothing and plays one file at a time. */
import type { ComponentType, Ref } from 'react';

export type PlaybackHandle = { seek(seconds: number): void };

export type PlaybackProps = {
  ref: Ref<PlaybackHandle>;
  uri: string;
  paused: boolean;
  /** A preview is not on the lock screen, so it requests Android's audio focus itself. */
  isPreview?: boolean;
  /** Comes a few times a second; the player interpolates between reports. */
  onPosition(seconds: number): void;
  /** The system stopped the sound: a call, or unplugged headphones. */
  onInterrupted(): void;
  onEnd(): void;
  onError(): void;
};

export type Playback = ComponentType<PlaybackProps>;
