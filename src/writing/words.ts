/** Finds words and phrases in what people type, whatever its capitals and punctuation. */
import { withoutAccents } from '../music/lyrics/alphabetic';
import { simplified } from '../music/lyrics/chinese/words';

/** Chinese, Japanese and Korean join their words to what follows, so each of their characters counts as one. */
const WORD =
  /[ぁ-ゖァ-ヺー々\u3400-\u9fff가-힣]|(?:(?![々-鿿가-힣])[\p{L}\p{M}\p{N}])+/gu;

export function plainWords(text: string): string[] {
  return simplified(text.normalize('NFKC').toLowerCase()).match(WORD) ?? [];
}

/** People often leave out accents. */
function sameWord(typed: string | undefined, wanted: string): boolean {
  return (
    typed === wanted ||
    (typed?.length === wanted.length &&
      /[à-ÿ]/.test(wanted) &&
      typed === withoutAccents(wanted))
  );
}

/** Where a phrase starts among plain words, or -1. Its words may have `ending` added. */
export function findPhrase(
  words: string[],
  phrase: string,
  ending = '',
): number {
  const wanted = plainWords(phrase);
  return words.findIndex((_, at) =>
    wanted.every(
      (word, index) =>
        sameWord(words[at + index], word) ||
        sameWord(words[at + index], word + ending),
    ),
  );
}

/** `phrase` is plain words with spaces between. */
export function endsWithPhrase(words: string[], phrase: string): boolean {
  return phrase
    .split(' ')
    .every((word, index, all) => sameWord(words.at(index - all.length), word));
}

export function holdsPhrase(text: string, phrase: string): boolean {
  return findPhrase(plainWords(text), phrase) >= 0;
}

/** The pieces between spaces, with their punctuation. */
export function typedWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

export function capitalise(text: string): string {
  return text.replace(/^[¿¡]?./, opening => opening.toUpperCase());
}

export function unquote(text: string): string {
  return text
    .replace(/«\s*|\s*»|["“”„「」『』《》]/g, '')
    .replace(/^['‘](.*)['’]$/, '$1')
    .trim();
}

/** Lines and titles are printed without a closing comma or full stop. */
export function trimPunctuation(text: string): string {
  return text.replace(/[\s,;:.…—–，、；：。।॥-]+$/, '');
}
