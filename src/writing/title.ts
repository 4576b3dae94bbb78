/** A title taken from the song's own words. */
import { MAX_TITLE_LENGTH } from '../music/score/limits';
import type { Language, Passage } from '../music/score/proposal';
import { cuesFor } from './cues/cues';
import { breakIntoLines } from './lineBreaks';
import {
  capitalise,
  plainWords,
  trimPunctuation,
  typedWords,
  unquote,
} from './words';

/** As in "# Home" or "- Home". */
const LIST_MARK = /^\s*[#>*•–-]+\s+/;
/** Soft hyphens and zero-width spaces, which text copied from web pages carries. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u2060]/g;

export function extractTitle(line: string, language: Language): string {
  const [firstPart = ''] = breakIntoLines(
    unquote(line.replace(INVISIBLE_CHARACTERS, '').replace(LIST_MARK, '')),
    language,
  );
  const words = typedWords(firstPart);
  const isTruncated = plainWords(firstPart).length < plainWords(line).length;
  while (
    isTruncated &&
    words.length > 1 &&
    cuesFor(language).leaningWords.includes(words[words.length - 1])
  ) {
    words.pop();
  }
  return trimPunctuation(
    capitalise(words.join(' ')).slice(0, MAX_TITLE_LENGTH),
  );
}

/** The chorus's first line, or else the song's. */
export function titleFromLyrics(
  passages: Passage[],
  language: Language,
): string {
  const hook = [
    ...passages.filter(({ kind }) => kind === 'chorus'),
    ...passages,
  ]
    .flatMap(({ lines }) => lines)
    .find(line => plainWords(line).length > 0);
  return extractTitle(hook ?? '', language);
}
