/** Cuts a pitch track into syllables, and each syllable into the level stretches that fit it best. */
import type { Work } from '../work';
import { findDips } from './dips';
import { median, type Frames, type PitchTrack } from './pitchTrack';

export type Plateau = Frames & {
  /** In MIDI semitones, with its fraction. */
  pitch: number;
  /** How far the level dips as it starts: 0 within a syllable, and infinite after a silence. */
  dipDb: number;
};

type Syllable = Omit<Plateau, 'pitch'>;

const STEPS_PER_SEMITONE = 4;
/** In semitones: a frame this far off costs no more for being further. */
const FARTHEST = 1.5;
/** In semitones times frames: what a new plateau must save. */
const COST_OF_CHANGE = 3;
const FRAMES_PER_SLICE = 100;

function findSyllables(pitches: number[], dips: number[]): Syllable[] {
  const syllables: Syllable[] = [];
  pitches.forEach((pitch, frame) => {
    if (pitch === 0) {
      return;
    }
    const last = syllables[syllables.length - 1];
    const dipDb = last?.to === frame ? dips[frame] : Infinity;
    if (dipDb === 0) {
      last.to++;
    } else {
      syllables.push({ from: frame, to: frame + 1, dipDb });
    }
  });
  return syllables;
}

/** Viterbi's method. Every change costs the same, so each frame need only remember where its best plateau began. */
function* level(
  pitches: number[],
  { from, to, dipDb }: Syllable,
): Work<Plateau[]> {
  const heights = [
    ...new Set(
      pitches
        .slice(from, to)
        .map(
          pitch => Math.round(pitch * STEPS_PER_SEMITONE) / STEPS_PER_SEMITONE,
        ),
    ),
  ].map(height => ({ height, total: 0, start: from }));
  const bestStarts: number[] = [];
  let best = heights[0];
  for (let frame = from; frame < to; frame++) {
    const afresh = best.total + COST_OF_CHANGE;
    for (const each of heights) {
      if (afresh < each.total) {
        each.total = afresh;
        each.start = frame;
      }
      each.total += Math.min(FARTHEST, Math.abs(pitches[frame] - each.height));
    }
    best = heights.reduce((a, b) => (b.total < a.total ? b : a));
    bestStarts.push(best.start);
    if (frame % FRAMES_PER_SLICE === 0) {
      yield;
    }
  }
  const plateaus: Plateau[] = [];
  for (let end = to; end > from; end = plateaus[0].from) {
    const start = bestStarts[end - 1 - from];
    plateaus.unshift({
      from: start,
      to: end,
      pitch: median(pitches.slice(start, end)),
      dipDb: start === from ? dipDb : 0,
    });
  }
  return plateaus;
}

export function* findPlateaus(track: PitchTrack): Work<Plateau[]> {
  const found: Plateau[] = [];
  for (const syllable of findSyllables(track.pitches, yield* findDips(track))) {
    found.push(...(yield* level(track.pitches, syllable)));
    yield;
  }
  return found;
}
