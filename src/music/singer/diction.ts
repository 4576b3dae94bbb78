/** Spells syllables as the tokens that a voice reads, and says how a singer leans on each consonant. */
import type { Language } from '../score/proposal';
import type { Syllable } from '../score/score';
import type { Token } from './vocalClip';

/** Without a stress mark, these vowels are glides. */
const VOWEL_GLIDES = 'ɪʊiuyɐ';
/** Long, palatal and nasal: each is sung as the sound that it follows. */
const MODIFIERS = 'ːʲ\u0303';
/** Sung consonants against spoken ones. The symbols cover every language's. */
const CONSONANTS = [
  { symbols: 'sSzʃʒɕʂ', stretch: 1.25, gainDb: 3 },
  { symbols: 'fvθðhʰxçɸ', stretch: 1.25, gainDb: 9 },
  { symbols: 'mnŋɲɳɴ', stretch: 1.4, gainDb: 2 },
  { symbols: 'wjlɹɥʎʁʋɻʝ', stretch: 1.4, gainDb: 4 },
  // These are heard by the dip that they make, which a lift would fill.
  { symbols: 'ɾrβɣʔ', stretch: 1.1, gainDb: 0 },
  { symbols: VOWEL_GLIDES, stretch: 1.5, gainDb: 2 },
  { symbols: 'ptkbdɡʈɖcɟq', stretch: 1.05, gainDb: 8 },
  { symbols: 'ʧʤʦʣʨʥꭧ', stretch: 1.05, gainDb: 2 },
];
/** Speakers swallow a closing stop, where singers release it, a voiced one with a trace of a vowel. */
const RELEASES = [
  { symbols: 'ptk', soundsSec: 0 },
  { symbols: 'bdɡ', soundsSec: 0.025 },
];
const UNRELEASED: readonly Language[] = ['ko'];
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

function consonants(cluster: string): Token[] {
  let base = '';
  return [...cluster].map(symbol => {
    base = base && MODIFIERS.includes(symbol) ? base : symbol;
    const kind = CONSONANTS.find(({ symbols }) => symbols.includes(base));
    return kind
      ? { symbol, stretch: kind.stretch, gainDb: kind.gainDb }
      : { symbol };
  });
}

/** How much of a shadow vowel follows a phrase's last sound, if it takes one. */
export function shadowSecAfter(
  { symbol }: Token,
  language: Language,
): number | undefined {
  return UNRELEASED.includes(language)
    ? undefined
    : RELEASES.find(({ symbols }) => symbols.includes(symbol))?.soundsSec;
}

/** The voices learnt every vowel with a stress mark before it. */
export function spell({ onset, vowel, coda, stressed }: Syllable): Spelling {
  return {
    onset: consonants(onset),
    vowel: [stressed ? 'ˈ' : 'ˌ', ...vowel].map(symbol => ({ symbol })),
    coda: consonants(coda),
    glides:
      DIPHTHONGS.test(vowel) || (coda !== '' && VOWEL_GLIDES.includes(coda[0])),
  };
}
