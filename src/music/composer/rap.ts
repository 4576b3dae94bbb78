/** Rap is rhythmic speech: closer phrases, a quicker grid, and the rise and fall of talking in place of a tune. */
import type { Note } from '../score/score';
import type { Pacing } from './layout';
import type { Accent } from './phrases';
import { nearestDegree, pitchOf, SCALES, type Tessitura } from './scale';

const FLOW = { hurry: 1.7, rate: 7, shortestNoteSec: 0.135 };
/** People speak about this many semitones above the lowest note that they sing. */
const SPEAKING_HEIGHT = 3;

/** Packed phrases are already as close as words can go. */
export function rapPacing(pacing: Pacing): Pacing {
  return pacing.packing === 'regular'
    ? { ...pacing, ...FLOW, hurry: pacing.hurry * FLOW.hurry }
    : pacing;
}

/** Stresses rise, the first and the rhyme most, and the voice drops after the last. */
export function speak<N extends Note>(
  tessitura: Tessitura,
  accents: readonly Accent[],
  notes: readonly N[],
): N[] {
  const base = nearestDegree(tessitura, tessitura.low + SPEAKING_HEIGHT);
  const stresses = accents.map(({ stressed }) => stressed);
  const [first, last] = [stresses.indexOf(true), stresses.lastIndexOf(true)];
  return notes.map((note, at) => {
    const rise =
      at === first || at === last ? 2 : at > last ? -1 : Number(stresses[at]);
    return {
      ...note,
      pitchMidi: pitchOf(tessitura, SCALES[tessitura.mode], base + rise),
    };
  });
}
