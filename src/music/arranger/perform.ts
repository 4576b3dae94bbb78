/** Turns what a player means into what is heard: on the clock, with dynamics and a human unevenness. */
import { createRandom, type Random } from '../random';
import { secondsAt } from '../score/time';
import type { Band, Energy, Player } from '../styles/band';
import type { Instrument, PlayedNote } from './bandClip';
import type { Chart, Stroke } from './chart';
import { foldInto } from './pitches';
import type { Phrase } from './plan';
import { ROUNDING_BEATS } from './steps';

/** The velocity of a plain stroke. The few who play a breakdown have to carry it. */
const VELOCITIES: Record<Energy, number> = {
  0: 0.7,
  1: 0.63,
  2: 0.69,
  3: 0.75,
  4: 0.81,
};
/** The velocity that a phrase gains on its way into a bigger one. */
const SWELL = 0.06;

/** How far a stroke may stray either way, in time and as a share of its velocity. */
const LOOSENESS: Record<Instrument['kind'], { sec: number; velocity: number }> =
  {
    sampled: { sec: 0.007, velocity: 0.06 },
    kit: { sec: 0.004, velocity: 0.05 },
    synth: { sec: 0, velocity: 0.03 },
    drumMachine: { sec: 0, velocity: 0.02 },
  };

const SHORTEST_NOTE_SEC = 0.01;

/** Swings sixteenths within their eighth, as the Score's swing does eighths within their beat. */
function lilted(beat: number, { lilt }: Band, stretch: number): number {
  if (lilt === undefined || stretch > 1) {
    return beat;
  }
  const eighth = stretch / 2;
  return eighth * secondsAt({ tempo: 60, swing: lilt }, beat / eighth);
}

/** A triplet is uneven already, so swing leaves it where it is. */
function isTriplet(beat: number): boolean {
  const twelfths = Math.round(beat * 12);
  return Math.abs(beat - twelfths / 12) < ROUNDING_BEATS && twelfths % 3 !== 0;
}

/** Chance is seeded by the part and the beat, so a note added or taken away moves no other beat's notes. */
export function perform(
  chart: Chart,
  band: Band,
  player: Player,
  phrase: Phrase,
  strokes: Stroke[],
): PlayedNote[] {
  const { score, stretch, phrases } = chart;
  const { sound, name = sound.name } = player;
  const loose = LOOSENESS[sound.instrument.kind];
  const clock = (beat: number): number =>
    isTriplet(beat)
      ? beat * secondsAt(score, 1)
      : secondsAt(score, lilted(beat, band, stretch));
  const releaseSec = clock(phrases[phrases.length - 1].end);
  const swell =
    phrase.exit === 'bigFill' || phrase.exit === 'break' ? SWELL : 0;
  let moment: { beat: number; sec: number; random: Random } | undefined;

  return [...strokes]
    .sort((a, b) => a.beat - b.beat)
    .map(({ beat, beats, pitchMidi, force, lateSec = 0 }) => {
      if (moment?.beat !== beat) {
        const random = createRandom(score.seed, name, beat);
        moment = {
          beat,
          random,
          sec: clock(beat) + random.between(-loose.sec, loose.sec),
        };
      }
      const startSec = Math.max(0, moment.sec + lateSec);
      const progress = (beat - phrase.beat) / (phrase.end - phrase.beat);
      const level = VELOCITIES[phrase.energy] + swell * progress ** 2;
      return {
        startSec,
        durSec: Math.min(clock(beat + beats), releaseSec) - startSec,
        pitchMidi: foldInto(pitchMidi, sound.range),
        velocity: Math.min(
          1,
          level *
            force *
            (1 + moment.random.between(-loose.velocity, loose.velocity)),
        ),
      };
    });
}

/** Puts notes in order, and ends each where its key or string is struck again. */
export function untangle(notes: PlayedNote[]): PlayedNote[] {
  const sounding = new Map<number, PlayedNote>();
  notes.sort((a, b) => a.startSec - b.startSec);
  for (const note of notes) {
    const before = sounding.get(note.pitchMidi);
    if (before) {
      before.durSec = Math.min(before.durSec, note.startSec - before.startSec);
    }
    sounding.set(note.pitchMidi, note);
  }
  return notes.filter(note => note.durSec >= SHORTEST_NOTE_SEC);
}
