/** The rhythm of a whole section: phrases echo each other, rhyming lines end alike, and line ends are held and leave a breath. */
import { clamp, roundUp } from '../../arithmetic';
import { rhymes } from '../lyrics/rhyme';
import type { Note, Word } from '../score/score';
import type { Work } from '../work';
import { beatsNear, toBeats, type Grid, type Metre } from './metre';
import type { Accent } from './phrases';
import { fitRhythm } from './rhythm';
import { sungStresses, type Feel } from './rhythmCosts';

/** A note before it has a pitch. */
export type Stroke = Omit<Note, 'pitchMidi'> & { stressed: boolean };

export type PhraseToTime = {
  beat: number;
  beats: number;
  accents: readonly Accent[];
  lastWord?: Word;
  /** The index of an earlier phrase to echo, or onsets from another section. */
  model?: number | readonly number[];
  /** Its last note is a long one: a cadence or a name. */
  restsEarly: boolean;
};

const BREATH_SEC = 0.45;
const HOLD_SEC = { spoken: 0.45, weak: 0.8, usual: 1.35, long: 2.6 };
/** How many phrases back a rhyme is still heard. */
const RHYME_MEMORY = 3;

function rhymingPhrase(
  phrases: readonly PhraseToTime[],
  index: number,
): number | undefined {
  const { lastWord, beats } = phrases[index];
  for (
    let other = index - 1;
    other >= Math.max(0, index - RHYME_MEMORY);
    other--
  ) {
    const earlier = phrases[other];
    if (
      lastWord &&
      earlier.lastWord &&
      earlier.beats === beats &&
      rhymes(lastWord, earlier.lastWord)
    ) {
      return other;
    }
  }
  return undefined;
}

/** A last note ends on a beat where it can, and always before the next phrase's breath. */
function holdFor(
  metre: Metre,
  { step }: Grid,
  onset: number,
  nextOnset: number,
  seconds: number,
): number {
  const room = nextOnset - onset;
  const breath = clamp(
    Math.floor(room / 3 / step) * step,
    step,
    beatsNear(metre, BREATH_SEC),
  );
  const wanted =
    roundUp(onset + toBeats(metre, seconds) - step, Math.min(1, 2 * step)) -
    onset;
  return Math.min(wanted, room === 2 * step ? 1.5 * step : room - breath);
}

/** The strokes of each phrase, in beats from the start of a section that lasts `sectionBeats`. */
export function* timePhrases(
  metre: Metre,
  grid: Grid,
  feel: Feel,
  phrases: readonly PhraseToTime[],
  sectionBeats: number,
): Work<Stroke[][]> {
  const rhythms: number[][] = [];
  for (const [index, phrase] of phrases.entries()) {
    const { model } = phrase;
    const rhyme = rhymingPhrase(phrases, index);
    rhythms.push(
      fitRhythm(metre, grid, feel, {
        ...phrase,
        model: typeof model === 'number' ? rhythms[model] : model,
        rhymeOnset: rhyme === undefined ? undefined : rhythms[rhyme].at(-1),
      }),
    );
    yield;
  }
  return phrases.map(({ beat, accents, restsEarly }, index) => {
    const stresses = sungStresses(accents);
    const nextOnset =
      index + 1 < phrases.length
        ? phrases[index + 1].beat + rhythms[index + 1][0]
        : sectionBeats - grid.pickup;
    const holdSec = feel.spoken
      ? HOLD_SEC.spoken
      : HOLD_SEC[restsEarly ? 'long' : stresses.at(-1) ? 'usual' : 'weak'];
    return rhythms[index].map((onset, at, onsets) => ({
      beat: beat + onset,
      beats:
        at + 1 < onsets.length
          ? onsets[at + 1] - onset
          : holdFor(metre, grid, beat + onset, nextOnset, holdSec),
      stressed: stresses[at],
    }));
  });
}
