/** Spelling rules, as every language writes them. */

/**
 * Letters and what is said for them. Lookarounds give the context, `^` and `$` are the word's ends,
 * and V and C stand for a vowel letter and any other. At each place the first rule that fits wins.
 */
export type Rule = readonly [letters: RegExp, said: string];

/** `at` is the place of the first of the letters. */
export type Piece = { said: string; at: number };

/** Letters that no rule fits are silent. */
export function rewriter(
  vowels: string,
  rules: readonly Rule[],
): (word: string) => Piece[] {
  const anyRule = new RegExp(
    rules
      .map(([{ source }]) => `(${source.replace(/\((?!\?)/g, '(?:')})`)
      .join('|')
      // Hermes never matches a ^ that is one of a lookbehind's alternatives.
      .replace(/(?<!\[)\^/g, '(?<!.)')
      // A bundler may write "é" as an escape, whose digits must stay.
      .replace(/\\u\w{4}|\\x\w\w|[VC]/g, found =>
        found.length > 1 ? found : `[${found === 'C' ? '^' : ''}${vowels}]`,
      ),
    'g',
  );
  return word =>
    [...word.matchAll(anyRule)].map(match => ({
      said: rules[match.indexOf(match[0], 1) - 1][1],
      at: match.index!,
    }));
}

export function wordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Reads "key value, key value", where a value may have spaces or be missing. */
export function wordTable(entries: string): Map<string, string> {
  return new Map(
    entries.split(',').map(entry => {
      const [key, ...value] = entry.trim().split(' ');
      return [key, value.join(' ')];
    }),
  );
}
