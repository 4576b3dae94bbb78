/** The native engine, which makes every sample. Each call runs off the JavaScript thread. */
import type { BandClip } from '../music/arranger/bandClip';
import type { MelodyTrack } from '../music/listening/melodyTrack';
import type { PitchTrack } from '../music/listening/pitchTrack';
import type { Placed } from '../music/score/placed';
import type { Span } from '../music/score/time';
import type { VocalClip } from '../music/singer/vocalClip';
import type { PackId } from '../packs/manifest';
import { audioFileCommands, type AudioFiles } from './audioFiles';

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

/** The files that, joined, are a pack, and the hash that they must have. */
export type PackParts = { id: PackId; parts: string[]; sha256?: string };
export type PackStatus = 'valid' | 'notPack' | 'otherPack' | 'damaged';

/** Paths are as in `Files`. A file appears whole or not at all. */
export interface Engine extends AudioFiles {
  /** How many calls are worth running at once. */
  threads(): Promise<number>;
  /** The SHA-256 of the text's UTF-8 bytes, in hexadecimal. Without a JIT, hashing a clip in JavaScript drops frames. */
  hashText(text: string): Promise<string>;
  sing(clip: VocalClip, path: string): Promise<void>;
  play(clip: BandClip, path: string): Promise<void>;
  mix(mix: Mix, path: string): Promise<Master>;
  /** Follows one voice through at most the first `maxSec` of a WAV, FLAC or MP3 file. */
  trackFile(file: string, maxSec: number): Promise<PitchTrack>;
  /** The same for 16-bit samples at `LISTENING_RATE_HZ`, as they come from the microphone. */
  trackSamples(samples: number[]): Promise<PitchTrack>;
  /**
   * Converts a WAV, FLAC or MP3 file to the recorder's format, and returns its `PitchTrack` frame count.
   * For a file of `maxSec` or longer it returns the count for `maxSec`, and may write nothing.
   */
  copySound(file: string, maxSec: number, path: string): Promise<number>;
  /** Follows the melody through a part of such a file, which holds a full mix. It needs the covers pack. */
  trackMelody(file: string, part: Span): Promise<MelodyTrack>;
  /** What folded text means, as a vector of unit length; all zeros if no word is known. */
  embed(text: string): Promise<number[]>;
  /** Validates and extracts in one pass. Unless the status is `valid`, discard `outputDirectory`. */
  unpack(pack: PackParts, outputDirectory: string): Promise<PackStatus>;
  /** The bytes that each takes on disk. */
  installedPacks(): Promise<Partial<Record<PackId, number>>>;
}

/** What the Node-API addon and the TurboModule both offer: a named command, JSON in and JSON out. */
export type EngineBinding = {
  run(command: string, request: string): Promise<string>;
};

/** The folders are absolute: the shipped assets, the installed packs, and the home that paths are relative to. */
export function createEngine(
  binding: EngineBinding,
  findFolders: () => Promise<{ assets: string; home: string; packs: string }>,
): Engine {
  async function run<T>(command: string, request: object): Promise<T> {
    const folders = await findFolders();
    return JSON.parse(
      await binding.run(command, JSON.stringify({ ...request, folders })),
    );
  }
  return {
    ...audioFileCommands(run),
    threads: () => run('threads', {}),
    hashText: text => run('hashText', { text }),
    sing: (clip, path) => run('sing', { clip, path }),
    play: (clip, path) => run('play', { clip, path }),
    mix: (mix, path) => run('mix', { mix, path }),
    trackFile: (file, maxSec) => run('trackFile', { file, maxSec }),
    trackSamples: samples => run('trackSamples', { samples }),
    copySound: (file, maxSec, path) => run('copySound', { file, maxSec, path }),
    trackMelody: (file, part) => run('trackMelody', { file, ...part }),
    embed: text => run('embed', { text }),
    unpack: (pack, path) => run('unpack', { pack, path }),
    installedPacks: () => run('installedPacks', {}),
  };
}
