/** What the user asks for, and our first guess at it from their sentence. */
import { normalizeLyrics } from '../music/lyrics/normalize';
import { MAX_SENTENCE_LENGTH } from '../music/score/limits';
import type { Format, Language, Mood } from '../music/score/proposal';
import type { Tune } from '../music/score/tune';
import { MOOD_MANNERS } from '../music/styles/moods';
import { askedLength } from './askedLength';
import { askedStyles } from './askedStyles';
import type { Cues } from './cues/cues';
import { ENGLISH } from './cues/en';
import { cuesOf, languageForSentence } from './language';
import { findBrand, findName, findQuoted, findRelation } from './names';
import { inLonghand } from './shorthand';
import { findPhrase, plainWords } from './words';

export type Brief = {
  sentence: string;
  /** What a photo shows. */
  subject?: string;
  /** A melody that the user brought, which the words must fit. */
  tune?: Tune;
  format: Format;
  /** The reply to the format's question. May be empty. */
  answer: string;
  styleId: string;
  /** Set while the user has not picked a style, so that a proposal may try another that suits. */
  styleIsOpen?: boolean;
  mood: Mood;
  language: Language;
  voiceId?: string;
  /** Without it, the length is fitted to the words. */
  durationSec?: number;
  title?: string;
};

/** How far a word may stand from the cue whose meaning it changes. */
const REACH_WORDS = 2;
/** A mood that is named outright counts as this many hints. */
const NAMED_MOOD_WEIGHT = 3;

const USUAL_MOODS: Record<Format, Mood> = {
  jingle15: 'happy',
  shortVideo: 'playful',
  striking: 'energetic',
  full: 'happy',
  forSomeone: 'warm',
  lullaby: 'calm',
};
const MINOR_TUNE_MOOD = 'nostalgic';
const USUAL_STYLES: Partial<Record<Format, readonly string[]>> = {
  lullaby: ['music-box'],
};

function mentions(
  words: string[],
  phrases: readonly string[],
  cues: Cues,
): boolean {
  return phrases.some(phrase => {
    const at = findPhrase(words, phrase, 's');
    return (
      at >= 0 &&
      !words
        .slice(Math.max(0, at - REACH_WORDS), at)
        .some(word => cues.negations.includes(word))
    );
  });
}

function tidied(typed: string, cues: Cues): string {
  return cues === ENGLISH ? inLonghand(typed) : typed;
}

function guessFormat(typed: string, cues: Cues): Format {
  const sentence = tidied(typed, cues);
  const words = plainWords(sentence);
  const named = cues.formats.find(([, phrases]) =>
    mentions(words, phrases, cues),
  );
  if (named) {
    return named[0];
  }
  return findName(sentence, cues) || findRelation(sentence, cues)
    ? 'forSomeone'
    : 'full';
}

/** The mood with the most cues in a text, if it has any. */
export function guessMood(
  text: string,
  language: Language = 'en',
): Mood | undefined {
  const words = plainWords(text);
  const cues = cuesOf(text, language);
  const moods = Object.keys(cues.moods) as Mood[];
  const weights = moods.map(mood => {
    const [name, ...hints] = cues.moods[mood].map(cue =>
      mentions(words, [cue], cues),
    );
    return (name ? NAMED_MOOD_WEIGHT : 0) + hints.filter(Boolean).length;
  });
  return moods[weights.indexOf(Math.max(1, ...weights))];
}

/** Reads only the first `MAX_SENTENCE_LENGTH` characters of the sung words. */
export function guessLyricsMood(
  lyrics: string,
  language?: Language,
): Mood | undefined {
  const opening = normalizeLyrics(lyrics).slice(0, MAX_SENTENCE_LENGTH);
  return guessMood(opening, language);
}

/** What the sentence already says in reply to a format's question. */
export function guessAnswer(
  sentence: string,
  format: Format,
  language: Language = 'en',
): string {
  const cues = cuesOf(sentence, language);
  switch (format) {
    case 'jingle15':
      return [findBrand(tidied(sentence, cues), cues), findQuoted(sentence)]
        .filter(Boolean)
        .join(', ');
    case 'striking':
      return findQuoted(sentence);
    case 'forSomeone':
    case 'lullaby':
      return findName(tidied(sentence, cues), cues);
    default:
      return '';
  }
}

/** Ids of the styles that suit a brief, best first: the one that its sentence names, or else its format's or its mood's. */
export function suitedStyles({
  sentence,
  format,
  mood,
  language,
}: Pick<
  Brief,
  'sentence' | 'format' | 'mood' | 'language'
>): readonly string[] {
  const words = plainWords(sentence);
  const cues = cuesOf(sentence, language);
  const asksFor = (phrase: string): boolean => {
    const after = findPhrase(words, phrase) + 1;
    const isAboutMusic =
      !cues.everydayWords.includes(phrase.toLowerCase()) ||
      words
        .slice(after, after + REACH_WORDS)
        .some(word => cues.musicWords.includes(word));
    return after > 0 && isAboutMusic && mentions(words, [phrase], cues);
  };
  const { named, hinted } = askedStyles(asksFor, cues.styles);
  if (named) {
    return [named.id];
  }
  return (
    USUAL_STYLES[format] ?? (hinted ? [hinted.id] : MOOD_MANNERS[mood].styles)
  );
}

/** Whatever is `chosen` is kept, and steers the guesses that depend on it. */
export function guessBrief(
  sentence: string,
  chosen: Partial<Brief> = {},
): Brief {
  const text = sentence.slice(0, MAX_SENTENCE_LENGTH);
  const language = languageForSentence(text, chosen);
  const cues = cuesOf(text, language);
  const format = chosen.format ?? guessFormat(text, cues);
  const mood =
    chosen.mood ??
    guessMood(text, language) ??
    (chosen.tune?.key.mode === 'minor' ? MINOR_TUNE_MOOD : USUAL_MOODS[format]);
  return {
    ...chosen,
    sentence,
    format,
    answer: chosen.answer ?? guessAnswer(text, format, language),
    styleId:
      chosen.styleId ??
      suitedStyles({ sentence: text, format, mood, language })[0],
    mood,
    language,
    durationSec: chosen.durationSec ?? askedLength(text, format, cues),
  };
}
