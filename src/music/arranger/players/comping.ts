/** What bass, keys and guitar share: fitting a rhythm to the chords, and how long its notes last. */
import type { Bassist, Guitarist, Keyboardist } from '../../styles/band';
import { changeAt, type Change } from '../changes';
import type { Chart, Playing, Stroke } from '../chart';
import type { Phrase } from '../plan';
import {
  layOut,
  patternFor,
  readSteps,
  ROUNDING_BEATS,
  stepOf,
  stopOf,
  type Step,
} from '../steps';

/** A note held into a chord from at most this many of the band's beats before it plays that chord early. */
const PUSH_BEATS = 0.5;
/** The share of its length that a detached note sounds for. */
const GATE = 0.92;

type Accompanist = Bassist | Guitarist | Keyboardist;

export type Hit = Step & {
  chord: Change;
  /** Whether it is the player's first note on this chord. */
  arrives: boolean;
};

/** A note held over a chord change either anticipates the chord or is struck again on it. */
function fitToChords(
  { changes, stretch }: Chart,
  steps: Step[],
  stop: number,
): Hit[] {
  const hits: Hit[] = [];
  for (const { symbol, force, ...step } of steps) {
    const end = Math.min(step.beat + step.beats, stop);
    for (let beat = step.beat; beat < end - ROUNDING_BEATS;) {
      let chord = changeAt(changes, beat);
      if (
        chord.end < end - ROUNDING_BEATS &&
        chord.end - beat <= PUSH_BEATS * Math.min(stretch, 1)
      ) {
        chord = changeAt(changes, chord.end);
      }
      const until = Math.min(end, chord.end);
      const arrives = chord.symbol !== hits[hits.length - 1]?.chord.symbol;
      hits.push({ beat, beats: until - beat, symbol, force, chord, arrives });
      beat = until;
    }
  }
  return hits;
}

/** Like a sustain pedal that is lifted for each chord. */
function letRing(hits: Hit[], stop: number): void {
  let lift = stop;
  for (let index = hits.length - 1; index >= 0; index--) {
    const hit = hits[index];
    hit.beats = Math.min(lift, hit.chord.end) - hit.beat;
    if (hits[index - 1]?.chord !== hit.chord) {
      lift = hit.beat;
    }
  }
}

function tie(strokes: Stroke[]): Stroke[] {
  const held = new Map<number, Stroke>();
  return strokes.filter(stroke => {
    const before = held.get(stroke.pitchMidi);
    if (before && before.beat + before.beats >= stroke.beat - ROUNDING_BEATS) {
      before.beats = stroke.beat + stroke.beats - before.beat;
      return false;
    }
    held.set(stroke.pitchMidi, stroke);
    return true;
  });
}

function hitsOf(
  chart: Chart,
  { plays, touch }: Accompanist,
  phrase: Phrase,
): Hit[] {
  const written = patternFor(chart, plays, phrase);
  if (!written || readSteps(written).steps.length === 0) {
    return [];
  }
  const stop = stopOf(chart, phrase);
  const steps = phrase.isEnding
    ? [stepOf('X', phrase.beat, stop - phrase.beat)]
    : layOut(chart, phrase.tag ?? written, phrase.beat, stop);
  const hits = fitToChords(chart, steps, stop);
  if (touch === 'ring') {
    letRing(hits, stop);
  } else if (!touch) {
    hits.forEach(hit => (hit.beats *= GATE));
  }
  return hits;
}

/** Plays a player's patterns, asking `finger` for the notes of each hit. */
export function accompany(
  chart: Chart,
  player: Accompanist,
  finger: (hit: Hit, phrase: Phrase) => Stroke[],
): Playing {
  return phrase => {
    const strokes = hitsOf(chart, player, phrase).flatMap(hit =>
      finger(hit, phrase),
    );
    return player.touch === 'tie' ? tie(strokes) : strokes;
  };
}

/** Sounds pitches one after another, `gapSec` apart. */
export function strike(
  { beat, beats, force }: Step,
  pitches: readonly number[],
  gapSec = 0,
): Stroke[] {
  return pitches.map((pitchMidi, order) => ({
    beat,
    beats,
    pitchMidi,
    force,
    lateSec: order * gapSec,
  }));
}
