/** Cuts a given tune into phrases, at its rests and long notes. Style and tempo play no part, so lyrics can be fitted before they are chosen. */
import type { Note } from '../../score/score';
import type { Tune } from '../../score/tune';
import { movesOf } from '../judge';

const NOTES = { fewest: 4, usual: 8, most: 12 };
const BREATH_LASTS_SEC = 7;
/** No phrase runs through a rest this long. */
const PAUSE_SEC = 1.5;
const OPENING_NOTES = 4;
/** A note this many times the usual length ends a phrase as clearly as any longer one. */
const CLEAREST_LENGTH = 3;

const COSTS = {
  cut: 2,
  perDoubledLength: -2,
  atRest: -2,
  atPause: -30,
  beforeOpeningAgain: -0.8,
  afterWholeBars: -0.5,
  perSquaredNoteOff: 0.04,
  perNoteTooFew: 3,
  perBreathlessSec: 0.3,
};

/** From each note's start to the next one's. */
export function spacesOf(notes: readonly Note[]): number[] {
  return notes.map(({ beat, beats }, index) =>
    index + 1 < notes.length ? notes[index + 1].beat - beat : beats,
  );
}

export function cutTune({ notes, tempo }: Tune): Note[][] {
  const spaces = spacesOf(notes);
  const usual = [...spaces].sort((a, b) => a - b)[Math.floor(notes.length / 2)];
  const seconds = (beats: number): number => (beats * 60) / tempo;
  const shapeAt = (at: number): string =>
    movesOf(
      notes.slice(at, at + OPENING_NOTES).map(({ pitchMidi }) => pitchMidi),
    ).join();

  const costOfCutBefore = (at: number): number => {
    const rest = spaces[at - 1] - notes[at - 1].beats;
    return (
      COSTS.cut +
      COSTS.perDoubledLength *
        Math.log2(Math.min(CLEAREST_LENGTH, spaces[at - 1] / usual)) +
      (seconds(rest) >= PAUSE_SEC ? COSTS.atPause : rest && COSTS.atRest) +
      (shapeAt(at) === shapeAt(0) ? COSTS.beforeOpeningAgain : 0)
    );
  };
  const costOfPhrase = (from: number, to: number): number => {
    const beats = notes[to - 1].beat + spaces[to - 1] - notes[from].beat;
    return (
      COSTS.perSquaredNoteOff * (to - from - NOTES.usual) ** 2 +
      COSTS.perNoteTooFew * Math.max(0, NOTES.fewest - (to - from)) +
      COSTS.perBreathlessSec * Math.max(0, seconds(beats) - BREATH_LASTS_SEC) +
      (beats % (4 * usual) ? 0 : COSTS.afterWholeBars)
    );
  };

  // best[n] is the cheapest way to cut the first n notes, and where its last phrase starts.
  const best = [{ cost: 0, from: 0 }];
  for (let to = 1; to <= notes.length; to++) {
    const cutCost = costOfCutBefore(to);
    best[to] = { cost: Infinity, from: 0 };
    for (let from = Math.max(0, to - NOTES.most); from < to; from++) {
      const cost = best[from].cost + costOfPhrase(from, to) + cutCost;
      best[to] = cost < best[to].cost ? { cost, from } : best[to];
    }
  }
  const phrases: Note[][] = [];
  for (let to = notes.length; to > 0; to = best[to].from) {
    phrases.unshift(notes.slice(best[to].from, to));
  }
  return phrases;
}
