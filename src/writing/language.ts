/** Which language the user is writing in, and so which one to sing. In doubt it is English. */
import { common } from '../i18n/en/common';
import { withoutAccents } from '../music/lyrics/alphabetic';
import {
  languageOf,
  LATIN_LANGUAGES,
  letterCount,
} from '../music/lyrics/language';
import { normalizeLyrics } from '../music/lyrics/normalize';
import { LANGUAGES, type Language } from '../music/score/proposal';
import { findVoice } from '../music/singer/voices';
import { cuesFor, type Cues } from './cues/cues';
import { plainWords } from './words';

const LETTERS_READ = 1500;
/** English can't sing another script, though that script's language can sing English, so a share of it is enough. */
const OTHER_SCRIPT = { share: 0.2, letters: 12 };
/** So many different words of a language must turn up: one or two may be a name or a borrowed phrase. */
const FEWEST_KNOWN_WORDS = 3;
/** A word that asks for a kind of song, such as "berceuse", is enough by itself. */
const FORMAT_WORD_LETTERS = 8;

/** Words of other languages that an English song might hold. */
const ALSO_ENGLISH =
  plainWords(`a al am an ana as at been bin chef chat come con da den die do e el era
  es fest gym hat her in la le ma mama man me mi na nana no o on papa par pas per pour pro promo propaganda sans se sin
  so sob sol sole son sous sport sur ta te ton tu video vie war was party training winter secret`);
const ASKED_LANGUAGE =
  /\bin (\w+)(?=\s*(?:$|[,.;:!?]|(?:for|about|please|with|that|to)\b))/gi;

const vocabularies = new Map<Language, Set<string>>();

function wordsOf(phrases: readonly string[]): string[] {
  return plainWords(withoutAccents(phrases.join(' ')));
}

function vocabularyOf(language: Language): Set<string> {
  if (!vocabularies.has(language)) {
    const cues = cuesFor(language);
    const words = wordsOf(
      [
        ...cues.formats.map(([, phrases]) => phrases),
        ...Object.values(cues.moods),
        cues.negations,
        cues.dedications,
        cues.relations,
        cues.familiarNames,
        cues.occasions,
        cues.notNames,
        cues.musicWords,
        cues.leaningWords,
        cues.commonWords ?? [],
      ].flat(),
    );
    const isOwn = (word: string): boolean =>
      !ALSO_ENGLISH.includes(word) &&
      (language === 'en' || !vocabularyOf('en').has(word));
    vocabularies.set(language, new Set(words.filter(isOwn)));
  }
  return vocabularies.get(language)!;
}

function latinLanguage(text: string): Language | undefined {
  const words = [...new Set(wordsOf([text]))];
  const known = (language: Language): string[] =>
    words.filter(word => vocabularyOf(language).has(word));
  const detected = languageOf(text);
  const evidence = (language: Language): number =>
    known(language).length + Number(language === detected);
  const [best] = LATIN_LANGUAGES.filter(each => each !== 'en').sort(
    (a, b) =>
      evidence(b) - evidence(a) ||
      Number(b === detected) - Number(a === detected),
  );
  const formatWords = wordsOf(
    cuesFor(best).formats.flatMap(([, each]) => each),
  );
  const isSure =
    known(best).length + Number(best === detected && /[à-ÿ]/i.test(text)) >=
      FEWEST_KNOWN_WORDS ||
    known(best).some(
      word => word.length >= FORMAT_WORD_LETTERS && formatWords.includes(word),
    );
  const english = known('en').length;
  if (isSure && known(best).length > 2 * english) {
    return best;
  }
  return english > known(best).length ? 'en' : undefined;
}

/** The language that a text is written in, if it says enough to tell. */
export function writtenIn(written: string): Language | undefined {
  const text = written.slice(0, LETTERS_READ).normalize('NFKC');
  const other = text.replace(/\p{Script=Latin}/gu, '');
  const share = letterCount(other) / letterCount(text);
  const isMostlyOther =
    letterCount(other) >= OTHER_SCRIPT.letters
      ? share >= OTHER_SCRIPT.share
      : share > 0.5;
  return isMostlyOther ? languageOf(other) : latinLanguage(text);
}

/** A sentence may be in one language and ask for a song in another. */
export function cuesOf(text: string, songLanguage: Language): Cues {
  const isLatin = LATIN_LANGUAGES.includes(songLanguage);
  return cuesFor(writtenIn(text) ?? (isLatin ? songLanguage : 'en'));
}

type Chosen = { language?: Language; voiceId?: string };

function unlessChosen(
  { language, voiceId = '' }: Chosen,
  guess?: Language,
): Language {
  return language ?? findVoice(voiceId)?.language ?? guess ?? 'en';
}

/** `fallback` applies to lyrics that are too short to identify. */
export function detectLyricsLanguage(
  lyrics: string,
  chosen: Chosen = {},
  fallback?: Language,
): Language {
  return unlessChosen(chosen, writtenIn(normalizeLyrics(lyrics)) ?? fallback);
}

/** The one that the sentence asks for, as in "a lullaby in Spanish", or else its own. */
export function languageForSentence(
  sentence: string,
  chosen: Chosen = {},
): Language {
  const named = [...sentence.matchAll(ASKED_LANGUAGE)].map(([, name]) =>
    name.toLowerCase(),
  );
  const asked = LANGUAGES.find(each =>
    named.includes(common.languages[each].toLowerCase()),
  );
  return unlessChosen(chosen, asked ?? writtenIn(sentence));
}
