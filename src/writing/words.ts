/** Finds words and phrases in what people type, whatever its capitals and punctuation. */

const WORD = /[\p{L}\p{M}\p{N}]+/gu;

export function plainWords(text: string): string[] {
  return text.normalize('NFKC').toLowerCase().match(WORD) ?? [];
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
        words[at + index] === word || words[at + index] === word + ending,
    ),
  );
}

export function holdsPhrase(text: string, phrase: string): boolean {
  return findPhrase(plainWords(text), phrase) >= 0;
}

/** The pieces between spaces, with their punctuation. */
export function typedWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function unquote(text: string): string {
  return text
    .replace(/["“”«»]/g, '')
    .replace(/^['‘](.*)['’]$/, '$1')
    .trim();
}

/** Lines and titles are printed without a closing comma or full stop. */
export function trimPunctuation(text: string): string {
  return text.replace(/[\s,;:.…—–-]+$/, '');
}
