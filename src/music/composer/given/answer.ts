/** What becomes of a given tune once it has been stated: the same shape from another degree of the scale, and an ending on the tonic. */
import { cheapest, clamp, mean, modulo } from '../../../arithmetic';
import type { Random } from '../../random';
import type { Note } from '../../score/score';
import { movesOf } from '../judge';
import { CADENCE_NOTES, drawnTo } from '../melody';
import type { Role } from '../parts';
import {
  DEGREES_PER_OCTAVE,
  nearestDegree,
  PENTATONIC,
  pitchOf,
  SCALES,
  type Tessitura,
} from '../scale';

/** The steps of the scale by which each role may answer the tune. */
const STEPS: Record<Role, number[]> = {
  chorus: [2, 3, 4],
  verse: [-2, -3],
  bridge: [-2, 1, 3],
};
const TRITONE = 6;
/** Each for the share of notes that have the fault. */
const COSTS = { outOfRange: 6, tritone: 12, restless: 1 };
/** A tune that answers a fifth higher leans on the dominant throughout. */
const AT_THE_FIFTH = { steps: 4, cost: 0.3 };
const CHANCE = 0.35;
const WIDEST_JOIN_SEMITONES = 7;

const pitchAt = (tessitura: Tessitura, degree: number): number =>
  pitchOf(tessitura, SCALES[tessitura.mode], degree);

/** A note beyond the range stays on the last degree within it. */
function singable(tessitura: Tessitura, degree: number): number {
  const pitch = pitchAt(tessitura, degree);
  const beyond = pitch - clamp(pitch, tessitura.low, tessitura.high);
  return beyond ? singable(tessitura, degree - Math.sign(beyond)) : pitch;
}

export function shifted(
  tessitura: Tessitura,
  notes: readonly Note[],
  steps: number,
): Note[] {
  return notes.map(note => ({
    ...note,
    pitchMidi: steps
      ? singable(tessitura, nearestDegree(tessitura, note.pitchMidi) + steps)
      : note.pitchMidi,
  }));
}

export function chooseSteps(
  tessitura: Tessitura,
  notes: readonly Note[],
  role: Role,
  random: Random,
): number {
  const { low, high, home, mode } = tessitura;
  const degrees = notes.map(note => nearestDegree(tessitura, note.pitchMidi));
  return cheapest(STEPS[role], steps => {
    const pitches = degrees.map(degree => pitchAt(tessitura, degree + steps));
    const faults = pitches.map(
      pitch =>
        (pitch < low || pitch > high ? COSTS.outOfRange : 0) +
        (PENTATONIC[mode].includes(modulo(pitch - home, 12))
          ? 0
          : COSTS.restless),
    );
    const tritones = movesOf(pitches).map(move =>
      Math.abs(move) === TRITONE ? COSTS.tritone : 0,
    );
    return (
      mean(faults) +
      mean(tritones) +
      (steps === AT_THE_FIFTH.steps ? AT_THE_FIFTH.cost : 0) +
      random.between(0, CHANCE)
    );
  });
}

function tonicNear(tessitura: Tessitura, pitch: number): number {
  const below = pitch - modulo(pitch - tessitura.home, 12);
  return cheapest(
    [below, below + 12].filter(
      tonic => tonic >= tessitura.low && tonic <= tessitura.high,
    ),
    tonic => Math.abs(tonic - pitch),
  );
}

/** Of the ways to sing a last phrase, takes the one that follows `before` and ends nearest a tonic, and walks its last notes there. */
export function bentHome(
  tessitura: Tessitura,
  ways: readonly Note[][],
  before = ways[0][0],
): Note[] {
  const endOf = (notes: Note[]): number => notes.at(-1)!.pitchMidi;
  const notes = cheapest(
    ways,
    way =>
      Math.abs(tonicNear(tessitura, endOf(way)) - endOf(way)) +
      Math.max(
        0,
        Math.abs(way[0].pitchMidi - before.pitchMidi) - WIDEST_JOIN_SEMITONES,
      ),
  );
  const tonic = tonicNear(tessitura, endOf(notes));
  if (tonic === endOf(notes)) {
    return notes;
  }
  const degrees = drawnTo(
    notes.map(({ pitchMidi }) => nearestDegree(tessitura, pitchMidi)),
    notes.length - 1,
    ((tonic - tessitura.home) / 12) * DEGREES_PER_OCTAVE,
    CADENCE_NOTES,
    0,
  );
  return notes.map((note, index) => ({
    ...note,
    pitchMidi: singable(tessitura, degrees[index]),
  }));
}

/** Changes no pitch: the last note gives the second half of its time, up to `end`, to the tonic. */
export function ledHome(
  tessitura: Tessitura,
  notes: readonly Note[],
  end: number,
): Note[] {
  const last = notes.at(-1)!;
  const pitchMidi = tonicNear(tessitura, last.pitchMidi);
  if (pitchMidi === last.pitchMidi) {
    return [...notes];
  }
  const room = Math.min(end - last.beat, 3 * last.beats);
  const beats = 2 ** Math.floor(Math.log2(room / 2));
  return [
    ...notes.slice(0, -1),
    { ...last, beats },
    { beat: last.beat + beats, beats: room - beats, pitchMidi },
  ];
}
