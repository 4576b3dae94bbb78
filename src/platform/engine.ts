/** The native engine, which makes every sample. Each call runs off the JavaScript thread. */
import type { BandClip } from '../music/arranger/bandClip';
import type { PitchTrack } from '../music/listening/pitchTrack';
import type { Placed } from '../music/score/placed';
import type { VocalClip } from '../music/singer/vocalClip';

/** What balances a mix and brings it to its loudness. */
export type Gains = { vocalsDb: number; bandDb: number };

export type Mix = {
  durationSec: number;
  /** Files written by `sing` and by `play`. */
  vocals: Placed<string>[];
  band: Placed<string>[];
  /** Vorbis comments. */
  tags: Record<string, string>;
  stems?: { vocals: string; band: string; lead: string };
  /**
   * An earlier master's gains, to use as they are. The samples then equal that master's wherever
   * no changed clip, and no changed ending, is within 0.3 s.
   */
  gains?: Gains;
  /**
   * Only this part is mixed, and it fades in and out inside its ends. Every other sample is copied
   * from an earlier master's files, of the same length. Stems that it lacks are mixed whole.
   */
  patch?: {
    startSec: number;
    endSec: number;
    song: string;
    stems?: Mix['stems'];
  };
};

export type Master = {
  gains: Gains;
  /** Levels from 0 to 1, evenly spaced over the song. */
  waveform: number[];
};

/** Paths are as in `Files`. A file appears whole or not at all. */
export interface Engine {
  /** How many calls are worth running at once. */
  threads(): Promise<number>;
  sing(clip: VocalClip, path: string): Promise<void>;
  play(clip: BandClip, path: string): Promise<void>;
  mix(mix: Mix, path: string): Promise<Master>;
  /** Follows one voice through at most the first `maxSec` of a WAV, FLAC or MP3 file. */
  trackFile(file: string, maxSec: number): Promise<PitchTrack>;
  /** The same for 16-bit samples at `LISTENING_RATE_HZ`, as they come from the microphone. */
  trackSamples(samples: number[]): Promise<PitchTrack>;
}

/** What the Node-API addon and the TurboModule both offer: a named command, JSON in and JSON out. */
export type EngineBinding = {
  run(command: string, request: string): Promise<string>;
};

/** The folders are absolute: the shipped assets, and the home that paths are relative to. */
export function createEngine(
  binding: EngineBinding,
  findFolders: () => Promise<{ assets: string; home: string }>,
): Engine {
  async function run<T>(command: string, request: object): Promise<T> {
    const folders = await findFolders();
    return JSON.parse(
      await binding.run(command, JSON.stringify({ ...request, folders })),
    );
  }
  return {
    threads: () => run('threads', {}),
    sing: (clip, path) => run('sing', { clip, path }),
    play: (clip, path) => run('play', { clip, path }),
    mix: (mix, path) => run('mix', { mix, path }),
    trackFile: (file, maxSec) => run('trackFile', { file, maxSec }),
    trackSamples: samples => run('trackSamples', { samples }),
  };
}
