/** How the lyrics lie on the draft's tune, line by line. */
import { skipToken, useQuery } from '@tanstack/react-query';
import { describeError } from '../../i18n';
import type { Lyric } from '../../music/composer/brief';
import { excessWarning } from '../../music/composer/excess';
import { fitStanzas } from '../../music/composer/given/fit';
import { outlinesOf } from '../../music/composer/given/parts';
import { loadPronouncer, type Pronouncer } from '../../music/lyrics/pronouncer';
import { countSyllables } from '../../music/lyrics/rhyme';
import { MAX_LYRICS_LENGTH } from '../../music/score/limits';
import { sungWords } from '../../writing/lines';
import {
  deriveBrief,
  type Draft,
  type LyricsMode,
  type Stanza,
} from '../draft';
import { briefIn, linesIn, stanzasOf } from './stanzas';

export type StanzaFit = {
  lines: { text: string; syllables: number; notes: number; warning?: string }[];
  /** The notes that one more line would have. */
  next: number;
};

function fitsOf(
  draft: Draft,
  typed: Stanza[],
  pronouncer: Pronouncer,
): StanzaFit[] | undefined {
  const length = typed.map(({ text }) => text).join('').length;
  if (!draft.hum || typed.length === 0 || length > MAX_LYRICS_LENGTH) {
    return undefined;
  }
  const read = (text: string): Lyric => ({
    text,
    words: sungWords({ pronouncer }, text),
    featured: -1,
  });
  const stanzas = typed.map(({ kind, text }) => ({
    kind,
    lyrics: linesIn(text).map(read),
  }));
  const outlines = outlinesOf({ format: deriveBrief(draft).format, stanzas });
  return fitStanzas(draft.hum.tune, outlines)
    .slice(0, stanzas.length)
    .map(({ shares, next }, index) => ({
      next,
      lines: stanzas[index].lyrics.map(({ text, words }, at) => {
        const { notes, room } = shares[at];
        const excess = excessWarning(words, room);
        return {
          text,
          syllables: countSyllables(words),
          notes: Math.min(notes, room),
          warning: excess && describeError(excess),
        };
      }),
    }));
}

/** There are `fits` only for a draft with a tune, once its language has loaded. */
export function useTuneFit(
  draft: Draft,
  mode: LyricsMode,
): { stanzas: Stanza[]; fits?: StanzaFit[] } {
  const language = draft.hum && briefIn(draft, mode).language;
  const { data: pronouncer } = useQuery({
    queryKey: ['pronouncer', language],
    queryFn: language ? () => loadPronouncer(language) : skipToken,
  });
  const stanzas = stanzasOf(draft, mode, pronouncer);
  return { stanzas, fits: pronouncer && fitsOf(draft, stanzas, pronouncer) };
}
