/** The words that give away what kind of song a sentence asks for. Adding a language takes a table like English's. */
import type { Format, Language, Mood } from '../../music/score/proposal';
import { GERMAN } from './de';
import { ENGLISH } from './en';
import { SPANISH } from './es';
import { FRENCH } from './fr';
import { HINDI } from './hi';
import { ITALIAN } from './it';
import { JAPANESE } from './ja';
import { KOREAN } from './ko';
import { PORTUGUESE } from './pt';
import { CHINESE } from './zh';

/** Every entry is a word or a phrase, in lower case. */
export type Cues = {
  /** Tried in order, so a birthday lullaby is a lullaby. */
  formats: readonly (readonly [Format, readonly string[]])[];
  /** A mood's first cue is its name. In a tie the earlier mood wins. */
  moods: Record<Mood, readonly string[]>;
  /** By a style's id, what it is called besides its English name. */
  styles?: Record<string, readonly string[]>;
  /** They cancel a cue that follows closely: "not too sad". */
  negations: readonly string[];
  /** A name that follows one of these is whom the song is for. */
  dedications: readonly string[];
  /** They introduce a name however it is written: "called luna". */
  namings: readonly string[];
  relations: readonly string[];
  /** Relations that serve as a name. */
  familiarNames: readonly string[];
  /** Common first names that are no other word, so they are known without a capital. */
  firstNames: readonly string[];
  /** With a name or a relation, they make a song for someone. */
  occasions: readonly string[];
  /** Words with a capital that name nobody. */
  notNames: readonly string[];
  /** Words that mean a style only just before one of the `musicWords`: "a house track", but not "our house". */
  everydayWords: readonly string[];
  musicWords: readonly string[];
  /** Small words that lean on the next one, so that no line or title ends on them. */
  leaningWords: readonly string[];
  /** Small words that lean on the one before, so that no line starts on them. */
  trailingWords?: readonly string[];
  /** With all the others, they tell which language a text in Latin letters is in. */
  commonWords?: readonly string[];
  /** A script with no capitals shows a name only by what stands around it. Each captures the name. */
  patterns?: { names: readonly RegExp[]; brands: readonly RegExp[] };
};

const CUES: Record<Language, Cues> = {
  en: ENGLISH,
  es: SPANISH,
  fr: FRENCH,
  de: GERMAN,
  it: ITALIAN,
  pt: PORTUGUESE,
  ja: JAPANESE,
  zh: CHINESE,
  ko: KOREAN,
  hi: HINDI,
};

export function cuesFor(language: Language): Cues {
  return CUES[language];
}
