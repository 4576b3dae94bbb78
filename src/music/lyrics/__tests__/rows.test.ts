import fc from 'fast-check';
import { splitPoem } from '../passages';

const VERSE = ['The kettle sings at seven', 'The cat is on the chair'];
const CHORUS = ['Come in and close the door', 'There is plenty here'];
const CLEAN = [
  { kind: 'verse', lines: VERSE },
  { kind: 'chorus', lines: CHORUS },
];
const linesOf = text => splitPoem(text).flatMap(({ lines }) => lines);

test.each([
  [
    'chords over the words',
    `Intro: G  D  Em  C\n\n[Verse]\nG          D/F#\n${VERSE[0]}\n   Em7\n${VERSE[1]}\n\n[Chorus]\nCadd9\tG\n${CHORUS[0]}\nDsus4\n${CHORUS[1]}`,
  ],
  [
    'chords among the words',
    `[G]The kettle sings at se[D7]ven\nThe [Em]cat is on the chair [C]\n\nChorus:\n${CHORUS.join('\n')}`,
  ],
  [
    'headings on the first line of their words',
    `Verse 1: ${VERSE.join('\n')}\n[Chorus] ${CHORUS.join('\n')}`,
  ],
])('%s give the same passages as clean lyrics', (_, pasted) => {
  expect(splitPoem(pasted)).toEqual(CLEAN);
});

test('an LRC file gives its words', () => {
  expect(
    linesOf(
      `[ti:Kettle]\n[00:08.10]${VERSE[0]}\n[00:12.00]<00:12.00>The <00:12.40>cat is on the chair<00:15.00>\n[00:16.00]`,
    ),
  ).toEqual(VERSE);
});

test('a repeat mark repeats its line, or below a stanza, the stanza', () => {
  expect(linesOf(`${VERSE[0]} (x2)\n${VERSE[1]}`)).toEqual([
    VERSE[0],
    ...VERSE,
  ]);
  expect(linesOf(`${VERSE.join('\n')}\n[2×]`)).toEqual([...VERSE, ...VERSE]);
});

test.each([
  'A B C D E F G\nCome and sing along with me',
  'Am\nI the one',
  'She said: come in\nAt 10:30 (or so)',
  'A plank, a 2x4\n(Oh) and a nail',
])('%j is all words', text => {
  expect(linesOf(text)).toEqual(text.split('\n'));
});

test('any mixture of markings gives passages with lines, none of them blank', () => {
  const piece = fc.constantFrom(
    ...'[ ] ( ) < > : x2 Am G7 | 00:12 Chorus Verse ti la 海'.split(' '),
    ' ',
    '\n',
    '\r\n',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), pieces =>
      splitPoem(pieces.join('')).every(
        ({ lines }) => lines.length > 0 && lines.every(line => line.trim()),
      ),
    ),
    { seed: 1, numRuns: 2000 },
  );
});
