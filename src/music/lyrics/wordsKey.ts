const NOT_WORDS = /[^\p{L}\p{M}\p{N}]|\p{Variation_Selector}/gu;

/** What is left of a text without its capitals, spacing and punctuation. */
export function wordsKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(NOT_WORDS, '');
}
