/** Plans the song's sections so that they fill its length exactly and every written line is sung, in order. */
import { countSyllables } from '../lyrics/rhyme';
import type { Work } from '../work';
import { additionsFor, type Addition } from './additions';
import type { Brief } from './brief';
import { createTunePartMaker, FITTINGS } from './given/parts';
import { withChorus, withHookPlaced } from './hook';
import { PACINGS } from './layout';
import { barSeconds, barsNear, type Metre } from './metre';
import {
  countBars,
  createPartMaker,
  isSung,
  type Part,
  type PartMaker,
} from './parts';

export type Form = {
  parts: Part[];
  /** The bar of the closing chord: the one after the parts, or their last where time is short. */
  closingBar: number;
};

export type Draft = { brief: Brief; parts: Part[]; makePart: PartMaker };

export const SHORTEST_RING_SEC = 2;
/** A one-bar intro that would take more of the song than this is left out. */
const MOST_INTRO_SHARE = 0.3;
const LONGEST_JINGLE_INTRO_SEC = 4;
const FILLING_SOLO_SEC = 8;

/** How many bars come before the closing chord. */
export function barsWithin(metre: Metre, seconds: number): number {
  return Math.floor((seconds - SHORTEST_RING_SEC) / barSeconds(metre) + 1e-9);
}

/** The fewest whole seconds that hold these parts and the closing chord. */
export function secondsFor(metre: Metre, parts: readonly Part[]): number {
  return Math.ceil(countBars(parts) * barSeconds(metre) + SHORTEST_RING_SEC);
}

/** The words once through, after the shortest intro. */
function draftForm(
  brief: Brief,
  makePart: PartMaker,
  hasIntro: boolean,
): Draft {
  const sung = brief.stanzas.map((stanza, index) =>
    makePart(stanza, index === 0 && !hasIntro),
  );
  const intro: Part[] = hasIntro
    ? [{ kind: 'intro', plays: 'hook', bars: 1 }]
    : [];
  return { brief, makePart, parts: [...intro, ...sung] };
}

/** A last phrase of two bars or more comes to rest in its last bar, which can then be the closing chord's. */
export function fits(metre: Metre, parts: Part[], seconds: number): boolean {
  const last = parts.at(-1)!;
  const bars = countBars(parts);
  const closesItself =
    isSung(last) &&
    !last.stretch &&
    last.phrases.every(
      ({ beat, beats }) => (beat + beats) % (2 * metre.beatsPerBar) === 0,
    ) &&
    bars * barSeconds(metre) <= seconds;
  return bars <= barsWithin(metre, seconds) + Number(closesItself);
}

/** The ways to lay the words out that might fit `seconds`, from the most comfortable to the tightest. */
function draftersFor(
  { metre, stanzas, tune }: Brief,
  seconds: number,
): ((brief: Brief) => Draft)[] {
  if (tune) {
    return FITTINGS.map(
      fitting => brief =>
        draftForm(brief, createTunePartMaker(brief, tune, fitting), true),
    );
  }
  const syllables = countSyllables(
    stanzas.flatMap(({ lyrics }) => lyrics.flatMap(({ words }) => words)),
  );
  const introFits = barSeconds(metre) <= seconds * MOST_INTRO_SHARE;
  return PACINGS.filter(
    ({ packing, rate }) =>
      syllables <= rate * seconds && (introFits || packing !== 'regular'),
  ).map(
    pacing => brief =>
      draftForm(
        brief,
        createPartMaker(brief, pacing),
        pacing.packing === 'regular',
      ),
  );
}

/** The shortest length that holds the words. */
export function secondsNeeded(brief: Brief): number {
  const tightest = draftersFor(brief, Infinity).at(-1)!;
  return secondsFor(brief.metre, tightest(withChorus(brief)).parts);
}

/** The most comfortable draft that the length holds, if any does. The hook gives up its place before a word goes unsung. */
export function* fitDraft(
  written: Brief,
  seconds: number,
): Work<Draft | undefined> {
  const { metre } = written;
  const drafters = draftersFor(written, seconds);
  const plain = withChorus(written);
  for (const brief of new Set([withHookPlaced(plain), plain])) {
    for (const drafter of drafters) {
      const draft = drafter(brief);
      if (fits(metre, draft.parts, seconds)) {
        return draft;
      }
      yield;
    }
  }
  return undefined;
}

/** Gives a draft its format's shape within `shapeSec`, then lengthens it towards `seconds`. */
export function develop(
  { brief, parts: written, makePart }: Draft,
  seconds: number,
  shapeSec = seconds,
): Part[] {
  const { shape, reprise, finish } = additionsFor(brief, makePart);
  let parts = written;
  const add = (additions: Addition[], limit: number): boolean => {
    const before = countBars(parts);
    for (const addition of additions) {
      const longer = addition(parts);
      parts = fits(brief.metre, longer, limit) ? longer : parts;
    }
    return countBars(parts) > before;
  };
  add(shape, shapeSec);
  let round = 0;
  while (add(reprise(round), seconds) || round === 0) {
    round++;
  }
  add(finish, seconds);
  return parts;
}

/** Hands the last spare bars to the band: a solo before the last chorus, and the rest to the ending. */
function fillSpareBars(
  { format, metre }: Brief,
  developed: Part[],
  bars: number,
): Part[] {
  const parts = [...developed];
  const spare = (): number => bars - countBars(parts);
  const lengthen = (index: number, extra: number): void => {
    parts[index] = { ...parts[index], bars: parts[index].bars + extra };
  };
  if (format === 'jingle15' && !isSung(parts[0])) {
    const room = Math.floor(LONGEST_JINGLE_INTRO_SEC / barSeconds(metre)) - 1;
    lengthen(0, Math.max(0, Math.min(spare(), room)));
  }
  const soloBars = barsNear(metre, FILLING_SOLO_SEC);
  while (spare() >= soloBars) {
    const lastChorus = parts.map(({ kind }) => kind).lastIndexOf('chorus');
    const afterSinging = parts.map(isSung).lastIndexOf(true) + 1;
    parts.splice(
      lastChorus > parts.findIndex(isSung) ? lastChorus : afterSinging,
      0,
      {
        kind: 'bridge',
        plays: 'solo',
        bars: spare() >= 2 * soloBars ? 2 * soloBars : soloBars,
      },
    );
  }
  if (spare() >= 0) {
    const last = parts.at(-1)!;
    if (isSung(last) || last.kind !== 'outro') {
      parts.push({ kind: 'outro', plays: 'hook', bars: 0 });
    }
    lengthen(parts.length - 1, spare());
  }
  return parts;
}

/** A song with no time for a chorus sings every second verse to the chorus's tune. */
export function contrastVerses(parts: Part[]): Part[] {
  if (parts.some(part => isSung(part) && part.role === 'chorus')) {
    return parts;
  }
  let count = 0;
  return parts.map(part =>
    isSung(part) && part.role === 'verse' && !part.spoken && count++ % 2
      ? { ...part, role: 'chorus' }
      : part,
  );
}

export function planForm(draft: Draft, seconds: number): Form {
  const closingBar = barsWithin(draft.brief.metre, seconds);
  const parts = fillSpareBars(draft.brief, develop(draft, seconds), closingBar);
  return { parts: contrastVerses(parts), closingBar };
}
