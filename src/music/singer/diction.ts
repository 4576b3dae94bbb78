/** Spells syllables as the tokens that a voice reads, and says how a singer leans on each consonant. */
import type { Syllable } from '../score/score';
import type { Token } from './vocalClip';

/** Sung consonants against spoken ones. The symbols cover every language's. */
const CONSONANTS = [
  { symbols: 'szʃʒɕʂ', stretch: 1.25, gainDb: 3 },
  { symbols: 'fvθðhxçχɸβɣ', stretch: 1.25, gainDb: 9 },
  { symbols: 'mnŋɲɳɴ', stretch: 1.4, gainDb: 2 },
  { symbols: 'wjlɹɥʎʁʋɻ', stretch: 1.4, gainDb: 4 },
  { symbols: 'ptkbdɡʈɖcɟq', stretch: 1.05, gainDb: 8 },
  { symbols: 'ʧʤʦʣʨʥ', stretch: 1.05, gainDb: 2 },
];
/** Speakers swallow a closing stop, where singers release it, a voiced one with a trace of a vowel. */
const RELEASES = [
  { symbols: 'ptk', soundsSec: 0 },
  { symbols: 'bdɡ', soundsSec: 0.025 },
];
const DIPHTHONGS = /^[WIAOY]/;

export const PHRASE_START: readonly Token[] = [{ symbol: '$' }];
export const PHRASE_END: readonly Token[] = [{ symbol: '!' }, { symbol: '$' }];
export const SHADOW_VOWEL: readonly Token[] = [
  { symbol: 'ˈ' },
  { symbol: 'ɪ' },
];
/** The consonants on either side spread into a break. */
export const WORD_BREAK: Token = { symbol: ' ', gainDb: 5 };

export type Spelling = {
  onset: Token[];
  vowel: Token[];
  coda: Token[];
  glides: boolean;
};

function consonant(symbol: string): Token {
  const kind = CONSONANTS.find(({ symbols }) => symbols.includes(symbol));
  return kind
    ? { symbol, stretch: kind.stretch, gainDb: kind.gainDb }
    : { symbol };
}

/** How much of a shadow vowel follows a phrase's last sound, if it takes one. */
export function shadowSecAfter({ symbol }: Token): number | undefined {
  return RELEASES.find(({ symbols }) => symbols.includes(symbol))?.soundsSec;
}

/** The voices learnt every vowel with a stress mark before it. */
export function spell({ onset, vowel, coda, stressed }: Syllable): Spelling {
  return {
    onset: [...onset].map(consonant),
    vowel: [stressed ? 'ˈ' : 'ˌ', ...vowel].map(symbol => ({ symbol })),
    coda: [...coda].map(consonant),
    glides: DIPHTHONGS.test(vowel),
  };
}
