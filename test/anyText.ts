/** fast-check arbitraries for fuzzing parsers. */
import fc from 'fast-check';

/** Fragments that the parsers give a meaning to, and some that commonly break text handling. */
const FRAGMENTS = [
  ...['\n', '\r\n', '\n\n', ' ', '\t', '\u00A0', '\uFEFF', '\u200B', '\0'],
  ...['\uD83D', '\u0301', '\u202E', '👨‍👩‍👧', 'ß', 'İ', 'ﷺ', '１２'],
  ...['[', ']', '(', ')', ':', '"', "'", '\\', '$&', '%', '*', '?', '#', '-'],
  ...['[Chorus]', 'Verse 2:', '(x2)', '[00:12.30]', 'Am', 'F#', 'minor'],
  ...['constructor', '__proto__', 'toString', '{{max}}', '$t(common.back)'],
  ...['a lullaby for', 'birthday', 'jingle', 'in Spanish', 'seconds', 'bpm'],
  ...['0', '90', '1:30', '1e9', '99999999999999999999999', '3.14', '$5'],
  ...['love', 'night', 'Anna', 'corazón', '夜空', 'きらきら', '사랑', 'प्यार'],
  ...['<think>', '</think>', '```', 'Title:', 'linnet://create', '/hum'],
];

export const anyText = fc
  .tuple(
    fc.array(
      fc.oneof(
        { weight: 5, arbitrary: fc.constantFrom(...FRAGMENTS) },
        { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 3 }) },
      ),
      { maxLength: 16, size: 'max' },
    ),
    fc.constantFrom('', ' '),
  )
  .map(([fragments, separator]) => fragments.join(separator));

function listKeyPaths(value: unknown, parent: string[] = []): string[][] {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [...parent, key],
        ...listKeyPaths(child, [...parent, key]),
      ])
    : [];
}

/** The JSON of `document` with one value, at any depth, removed or replaced. */
export function anyMutatedJson(document: object) {
  const replacements = [undefined, null, '', 'x', -1, 0, 0.5, 99, 1e9, [], {}];
  return fc
    .record({
      keyPath: fc.constantFrom(...listKeyPaths(document)),
      replacement: fc.constantFrom(...replacements),
    })
    .map(({ keyPath, replacement }) => ({
      keyPath,
      replacement,
      // A function, so that a failure's report shows only the mutation.
      getJson() {
        const copy = JSON.parse(JSON.stringify(document));
        const parent = keyPath
          .slice(0, -1)
          .reduce((node, key) => node[key], copy);
        parent[keyPath.at(-1)] = replacement;
        return JSON.stringify(copy);
      },
    }));
}
