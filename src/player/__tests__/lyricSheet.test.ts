import fc from 'fast-check';
import {
  lineAt,
  lyricSheet,
  nextCue,
  previousCue,
  wordAt,
} from '../lyricSheet';

/** One word a second from second 2, with a new line every ten seconds. */
function sheetOf(...texts) {
  const lines = texts.map((text, row) => {
    const words = [...text.matchAll(/\p{L}+/gu)].map(match => ({
      text: match[0],
      from: match.index,
      to: match.index + match[0].length,
    }));
    const notes = words.map((_, wordIndex) => ({
      beat: 2 + 10 * row + wordIndex,
      beats: 1,
      wordIndex,
    }));
    return { text, words, notes };
  });
  return lyricSheet({
    tempo: 60,
    swing: 0.5,
    sections: [{ kind: 'verse', lines }],
  });
}

test('the pieces of a line join up to its text', () => {
  const line = fc
    .string({ unit: fc.constantFrom(...'ab  “”,—-(🙂') })
    .filter(text => /[ab]/.test(text));
  fc.assert(
    fc.property(line, text => {
      const [{ pieces }] = sheetOf(text);
      expect(
        pieces.map(({ before, word, after }) => before + word + after).join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});

test('an opening quotation mark stays with its word', () => {
  expect(sheetOf('she said, “sleep”')[0].pieces.slice(1)).toMatchObject([
    { before: '', word: 'said', after: ', ' },
    { before: '“', word: 'sleep', after: '”' },
  ]);
});

test('a word is marked while it is sung, and not in the rests', () => {
  const sheet = sheetOf('one two', 'three four');
  expect([1, 2, 3.5, 8, 12.1].map(seconds => wordAt(sheet, seconds))).toEqual([
    undefined,
    { line: 0, word: 0 },
    { line: 0, word: 1 },
    undefined,
    { line: 1, word: 0 },
  ]);
  expect([0, 8].map(seconds => lineAt(sheet, seconds))).toEqual([-1, 0]);
});

test('previous restarts a line that is under way, and otherwise goes back one', () => {
  const sheet = sheetOf('one two', 'three four');
  expect(previousCue(sheet, 15)).toBe(sheet[1].cueSec);
  expect(previousCue(sheet, 12)).toBe(sheet[0].cueSec);
  expect(previousCue(sheet, 2)).toBe(0);
  expect(nextCue(sheet, sheet[0].cueSec)).toBe(sheet[1].cueSec);
  expect(nextCue(sheet, 15)).toBeUndefined();
});
