/** A proposal as the composer needs it: names looked up and lyrics pronounced. */
import type { Pronouncer } from '../lyrics/pronouncer';
import type { Format, Proposal, SectionKind } from '../score/proposal';
import type { Line, Word } from '../score/score';
import type { Tune } from '../score/tune';
import { findStyle } from '../styles/catalogue';
import type { MelodyManner, Style } from '../styles/style';
import type { Work } from '../work';
import type { Metre } from './metre';
import { pronounceLines } from './pronounceLines';

export type Lyric = Omit<Line, 'notes'> & {
  /** The index of the word that ends the name, brand or line given as the format's answer, or -1. */
  featured: number;
};

export type Stanza = { kind: SectionKind; lyrics: Lyric[] };

export type Brief = {
  format: Format;
  style: Style;
  manner: MelodyManner;
  metre: Metre;
  /** Each has at least one word. */
  stanzas: Stanza[];
  tune?: Tune;
};

/** In syllables a second, whatever the style. */
const LULLABY_PACE = 2;

export const hasWords = ({ words }: Lyric): boolean => words.length > 0;

const bare = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** The whole answer, then the brand before its slogan, then a first name. */
function namesIn({
  format,
  answer,
}: Pick<Proposal, 'format' | 'answer'>): string[] {
  if (format === 'full' || format === 'shortVideo') {
    return [];
  }
  const [brand] = answer.trim().split(/[,:;.!–—，、：]| - /);
  const names =
    format === 'striking'
      ? [answer]
      : [answer, brand, brand.replace(/^(the|my|our) /i, '').split(/\s/)[0]];
  return (format === 'jingle15' ? names.slice(1) : names)
    .map(bare)
    .filter(Boolean);
}

function endOfName(words: Word[], name: string): number {
  const spellings = words.map(({ text }) => bare(text));
  // In Chinese, Japanese and Korean, a name shares its word with what follows.
  if (/[\u1100-\u11ff\u3040-\u9fff]/.test(spellings.join(''))) {
    const start = spellings.join('').lastIndexOf(name);
    const owners = spellings.flatMap((word, at) =>
      word.split('').map(() => at),
    );
    return start < 0 ? -1 : owners[start + name.length - 1];
  }
  for (let last = words.length - 1; last >= 0; last--) {
    let run = '';
    for (let first = last; first >= 0 && run.length < name.length; first--) {
      run = spellings[first] + run;
    }
    if (run === name || run === `${name}s`) {
      return last;
    }
  }
  return -1;
}

/** Returns a function that gives a line's `featured`. */
export function nameFinder(
  song: Pick<Proposal, 'format' | 'answer'>,
  lines: readonly string[],
): (words: Word[]) => number {
  const name = namesIn(song).find(candidate =>
    lines.some(line => bare(line).includes(candidate)),
  );
  return words => (name ? endOfName(words, name) : -1);
}

export function* readStanzas(
  proposal: Pick<Proposal, 'format' | 'answer' | 'passages'>,
  pronouncer: Pronouncer,
): Work<Stanza[]> {
  const { passages } = proposal;
  const allLines = passages.flatMap(({ lines }) => lines);
  const findName = nameFinder(proposal, allLines);
  const wordsByLine = yield* pronounceLines(allLines, pronouncer);
  const stanzas: Stanza[] = [];
  // A passage without words, such as a row of asterisks, is merged into an adjacent one.
  let lyrics: Lyric[] = [];
  for (const { kind, lines } of passages) {
    for (const text of lines.filter(line => line.trim())) {
      const words = wordsByLine.get(text)!;
      lyrics.push({ text, words, featured: findName(words) });
      yield;
    }
    if (lyrics.some(hasWords)) {
      stanzas.push({ kind, lyrics });
      lyrics = [];
    }
  }
  stanzas.at(-1)?.lyrics.push(...lyrics);
  return stanzas;
}

/** The style must be a known one. */
export function briefFor(
  {
    format,
    styleId,
    tempo,
    tune,
  }: Pick<Proposal, 'format' | 'styleId' | 'tempo' | 'tune'>,
  stanzas: Stanza[],
): Brief {
  const style = findStyle(styleId)!;
  const { beatsPerBar, swing, melody } = style;
  const manner =
    format === 'lullaby'
      ? {
          ...melody,
          syncopation: 0,
          rap: false,
          pace: Math.min(melody.pace, LULLABY_PACE),
        }
      : melody;
  return {
    format,
    style,
    manner,
    metre: { tempo, beatsPerBar, swing },
    stanzas,
    tune,
  };
}
