/** Synthesised hums, as steady or as wayward as a test asks for. */
import { execFileSync } from 'node:child_process';
import { createRandom } from '../src/music/random';

/** Pitches, or null for a rest, each with its length in beats. */
export type Melody = [pitchMidi: number | null, beats: number][];

// prettier-ignore
export const ODE_TO_JOY: Melody = [
  [64, 1], [64, 1], [65, 1], [67, 1], [67, 1], [65, 1], [64, 1], [62, 3], [null, 2],
  [60, 1], [60, 1], [62, 1], [64, 1], [62, 2], [60, 1], [60, 3],
];

export const STEADY = {
  tempo: 140,
  rateHz: 16_000,
  /** These five are in semitones. `drift` builds up over the whole tune. */
  transpose: 0,
  drift: 0,
  stray: 0,
  scoop: 0,
  vibrato: 0,
  /** The share by which a note's length strays, and by which the last beat outlasts the first. */
  looseness: 0,
  slowing: 0,
  /** How loud the voice stays between notes, from 0 to 1. */
  legato: 0,
  overtones: [1, 0.5, 0.3, 0.15],
  level: 0.25,
  noise: 0.0005,
  seed: 1,
};

// Jest's sandbox makes each look-up of a global slow.
const { max, min, PI, sin } = Math;

const EDGE_SEC = 0.3;
const ATTACK_SEC = 0.05;
const SCOOP_SEC = 0.1;
const VIBRATO_HZ = 5.5;

export function pitchesOf(melody: Melody): number[] {
  return melody.flatMap(([pitch]) => (pitch === null ? [] : [pitch]));
}

export function intervalsOf(pitches: number[]): number[] {
  return pitches.slice(1).map((pitch, index) => pitch - pitches[index]);
}

export function hum(melody: Melody, manner: Partial<typeof STEADY> = {}) {
  const how = { ...STEADY, ...manner };
  const random = createRandom(how.seed);
  const within = (size: number) => size * (2 * random.next() - 1);
  const edge = new Array<number>(Math.round(EDGE_SEC * how.rateHz)).fill(0);
  let phase = 0;
  const voice = melody.flatMap(([pitch, beats], index) => {
    const progress = index / melody.length;
    const seconds =
      ((beats * 60) / how.tempo) *
      (1 + how.slowing * progress + within(how.looseness));
    const off = how.transpose + how.drift * progress + within(how.stray);
    return Array.from({ length: seconds * how.rateHz }, (_, sample) => {
      if (pitch === null) {
        return 0;
      }
      const at = sample / how.rateHz;
      const bend =
        how.vibrato * sin(2 * PI * VIBRATO_HZ * at) -
        how.scoop * max(0, 1 - at / SCOOP_SEC);
      const hz = 440 * 2 ** ((pitch + off + bend - 69) / 12);
      phase += (2 * PI * hz) / how.rateHz;
      const open = min(1, at / ATTACK_SEC, (seconds - at) / ATTACK_SEC);
      const wave = how.overtones.reduce(
        (sum, size, below) => sum + size * sin((below + 1) * phase),
        0,
      );
      return how.level * (how.legato + (1 - how.legato) * open) * wave;
    });
  });
  return Float32Array.from(
    edge.concat(voice, edge),
    sample => sample + within(how.noise),
  );
}

/** Has FFmpeg write the kind of file that the name says, and returns its path. */
export function writeHum(
  file: string,
  melody: Melody,
  manner: Partial<typeof STEADY> = {},
  encoding: string[] = [],
) {
  const raw = ['-f', 'f32le', '-ar', `${manner.rateHz ?? STEADY.rateHz}`];
  execFileSync(
    'ffmpeg',
    ['-v', 'error', '-y', ...raw, '-i', '-', ...encoding, file],
    {
      input: new Uint8Array(hum(melody, manner).buffer),
    },
  );
  return file;
}
