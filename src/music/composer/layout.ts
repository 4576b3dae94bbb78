/** Gives each phrase of a section its bars. With time to spare they are all alike; without, they are packed. */
import { cheapest, roundUp, sum } from '../../arithmetic';
import { countSyllables } from '../lyrics/rhyme';
import type { Brief, Lyric } from './brief';
import {
  beatsBetweenAccents,
  gridFor,
  toBeats,
  toSeconds,
  type Grid,
  type Metre,
} from './metre';
import { cuesOf, splitForBreath, type Cue } from './phrases';

/** `beat` counts from the section's start. The notes may begin a pickup before it. */
export type Phrase = {
  beat: number;
  beats: number;
  lineIndex: number;
  cues: Cue[];
};

export type Layout = { phrases: Phrase[]; bars: number; grid: Grid };

export type Pacing = {
  /** The fastest that a phrase is sung, in syllables a second. */
  rate: number;
  shortestNoteSec: number;
} & (
  | { packing: 'regular'; /** Multiplies the style's pace. */ hurry: number }
  | { packing: 'halfBars' | 'beats' }
);

/** From the most comfortable to the tightest, which sets how many words a length can hold. */
export const PACINGS: readonly Pacing[] = [
  { packing: 'regular', hurry: 1, rate: 4.2, shortestNoteSec: 0.16 },
  { packing: 'regular', hurry: 1.25, rate: 4.6, shortestNoteSec: 0.15 },
  { packing: 'regular', hurry: 1.6, rate: 4.6, shortestNoteSec: 0.15 },
  { packing: 'regular', hurry: 2.2, rate: 5, shortestNoteSec: 0.135 },
  { packing: 'halfBars', rate: 3, shortestNoteSec: 0.16 },
  { packing: 'halfBars', rate: 4.2, shortestNoteSec: 0.16 },
  { packing: 'halfBars', rate: 5, shortestNoteSec: 0.135 },
  { packing: 'beats', rate: 4.2, shortestNoteSec: 0.135 },
  { packing: 'beats', rate: 5, shortestNoteSec: 0.12 },
];

const PHRASE_BARS = [0.5, 1, 2, 4, 8];
const PHRASE_SEC = { min: 1.6, max: 10.5 };
const MOST_SYLLABLES = 15;
/** A song made from a sentence has so few lines that it cuts them into short phrases, to make a stanza. */
const SENTENCE = { lines: 2, mostSyllables: 9 };
/** What a phrase would like for its held last note and its rest. */
const LINE_END_SEC = 1.6;
/** Too little room is this many times worse than too much. */
const RUSH_WEIGHT = 2.5;
const SPLIT_COST = 0.15;
const FIRST_NOTE_SEC = 0.4;

export const isHurried = (pacing: Pacing): boolean =>
  pacing.packing !== 'regular' || pacing.hurry > 1;

function capacity(
  { metre, stanzas }: Brief,
  pacing: Pacing,
  beats: number,
): number {
  const { step, tail } = gridFor(metre, pacing.shortestNoteSec);
  const gap = Math.max(step, toBeats(metre, 1 / pacing.rate));
  const hurried = isHurried(pacing);
  const lingers =
    !hurried &&
    stanzas.length === 1 &&
    stanzas[0].lyrics.length <= SENTENCE.lines;
  return Math.min(
    lingers ? SENTENCE.mostSyllables : MOST_SYLLABLES,
    1 + Math.floor(Math.max(0, beats - tail * (hurried ? 1 : 2)) / gap),
  );
}

export function phraseLengths(metre: Metre): number[] {
  return PHRASE_BARS.map(bars => bars * metre.beatsPerBar).filter(beats => {
    const seconds = toSeconds(metre, beats);
    return (
      Number.isInteger(beats) &&
      seconds >= PHRASE_SEC.min &&
      seconds <= PHRASE_SEC.max
    );
  });
}

/** The length of phrase, in beats, that suits these lines best. */
export function choosePhraseBeats(
  brief: Brief,
  pacing: Pacing,
  lyrics: Lyric[],
): number {
  const { metre, manner } = brief;
  const hurry = pacing.packing === 'regular' ? pacing.hurry : 1;
  const counts = lyrics
    .map(({ words }) => countSyllables(words))
    .filter(Boolean);
  const cost = (beats: number): number => {
    const most = capacity(brief, pacing, beats);
    return sum(
      counts.map(count => {
        const pieces = Math.ceil(count / most);
        const wanted =
          ((count / pieces - 1) / manner.pace + LINE_END_SEC) / hurry;
        const excess = Math.log(toSeconds(metre, beats) / wanted);
        return (
          pieces * excess ** 2 * (excess < 0 ? RUSH_WEIGHT : 1) +
          (pieces - 1) * SPLIT_COST
        );
      }),
    );
  };
  return cheapest(phraseLengths(metre), cost);
}

type Setting = {
  phraseBeats: number;
  /** The song starts with this section, which must leave a moment before the first note. */
  opensSong: boolean;
  /** The featured word should end a phrase, where it can be held. */
  holdsName: boolean;
  closes: boolean;
};

type Breath = Pick<Phrase, 'lineIndex' | 'cues'>;

/** Where no line ends on a name that should be held, the first line that has it breaks after it. */
function breathsOf(
  lyrics: Lyric[],
  most: number,
  holdsName: boolean,
): Breath[] {
  const named = holdsName ? lyrics.filter(({ featured }) => featured >= 0) : [];
  const endsOnName = named.some(
    ({ words, featured }) => featured === words.length - 1,
  );
  return lyrics.flatMap((lyric, lineIndex) => {
    const all = cuesOf(lyric);
    const cut =
      lyric === named[0] && !endsOnName
        ? all.findIndex(cue => cue.featured && cue.endsWord) + 1
        : 0;
    return [all.slice(0, cut), all.slice(cut)]
      .flatMap(half => splitForBreath(half, most))
      .map(cues => ({ lineIndex, cues }));
  });
}

export function layOut(
  brief: Brief,
  pacing: Pacing,
  lyrics: Lyric[],
  { phraseBeats, opensSong, holdsName, closes }: Setting,
): Layout {
  const { metre } = brief;
  const { beatsPerBar } = metre;
  const grid = gridFor(metre, pacing.shortestNoteSec);
  const regular = pacing.packing === 'regular';
  const most = regular ? capacity(brief, pacing, phraseBeats) : MOST_SYLLABLES;
  const unit = pacing.packing === 'beats' ? 1 : beatsBetweenAccents(metre);
  const gap = Math.max(grid.step, toBeats(metre, 1 / pacing.rate));
  const breaths = breathsOf(lyrics, most, holdsName && regular);

  // A cadence or a name with too many syllables before it to be held takes twice the bars.
  const name = breaths.filter(({ cues }) => cues.at(-1)!.featured).at(-1);
  const isCrowded = (breath: Breath): boolean => {
    const sung = (breath.cues.length - 1) * gap;
    return (
      (closes &&
        breath === breaths.at(-1) &&
        sung > phraseBeats / 2 + grid.pickup) ||
      (holdsName && breath === name && sung > phraseBeats / 2 - grid.pickup)
    );
  };

  const phrases: Phrase[] = [];
  let beat = opensSong
    ? roundUp(toBeats(metre, FIRST_NOTE_SEC) + grid.pickup, unit)
    : 0;
  for (const breath of breaths) {
    const beats = regular
      ? phraseBeats * (!isHurried(pacing) && isCrowded(breath) ? 2 : 1)
      : roundUp((breath.cues.length - 1) * gap + grid.tail, unit);
    phrases.push({ beat, beats, ...breath });
    beat += beats;
  }
  return { phrases, bars: Math.ceil(beat / beatsPerBar), grid };
}
