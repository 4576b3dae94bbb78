import fc from 'fast-check';
import { splitPoem, wordsKey } from '../passages';

const FIRST = [
  'The kettle hums at six,',
  '  the cat is on the stair;',
  'I count the garden bricks',
  'and find you aren’t there.',
];
const REFRAIN = [
  'Come home, come home,',
  'the lamp is lit.',
  'The road is long,',
  'but not a bit too long for it.',
];
const SECOND = [
  'The post arrives at ten,',
  'a bill, a magazine.',
  'I read them both again',
  'and wonder where you’ve been.',
];
const STANZAS = [FIRST, REFRAIN, SECOND, REFRAIN];
const POEM = STANZAS.map(lines => lines.join('\n')).join('\n\n');

const grouping = text =>
  splitPoem(text).map(({ kind, lines }) => [kind, ...lines.map(wordsKey)]);
const shape = text =>
  splitPoem(text).map(({ kind, lines }) => `${kind} ${lines.length}`);

test('a repeated stanza is the chorus, and no line changes', () => {
  expect(splitPoem(POEM)).toEqual([
    { kind: 'verse', lines: FIRST },
    { kind: 'chorus', lines: REFRAIN },
    { kind: 'verse', lines: SECOND },
    { kind: 'chorus', lines: REFRAIN },
  ]);
});

test.each([
  ['Windows line ends', POEM.replaceAll('\n', '\r\n')],
  ['old Mac line ends', POEM.replaceAll('\n', '\r')],
  ['a byte-order mark', `\uFEFF${POEM}`],
  ['extra blank lines', `\n\n${POEM.replace('\n\n', '\n\n\n\n')}\n\n`],
  ['double spacing', POEM.replaceAll('\n', '\n\n')],
  ['double spacing and no wider gaps', POEM.replace(/\n+/g, '\n\n')],
  ['no blank lines', POEM.replaceAll('\n\n', '\n')],
  ['rules between stanzas', POEM.replaceAll('\n\n', '\n* * *\n')],
  [
    'numbered stanzas',
    STANZAS.map((lines, at) => [`${at + 1}.`, ...lines].join('\n')).join(
      '\n\n',
    ),
  ],
  [
    'Roman numerals',
    ['I', 'II', 'III', 'IV']
      .map((number, at) => [number, ...STANZAS[at]].join('\n'))
      .join('\n\n'),
  ],
  [
    'directions to the band',
    `[Instrumental]\n${POEM.replace('\n\n', '\n\n[Guitar solo]\n\n')}\n[End]`,
  ],
])('a poem with %s gives the same passages', (_, text) => {
  expect(splitPoem(text)).toEqual(splitPoem(POEM));
});

test('stray spaces stay in their lines and change no grouping', () => {
  const text = POEM.replaceAll('\n', ' \u00A0\n');
  expect(grouping(text)).toEqual(grouping(POEM));
  expect(splitPoem(text)[0].lines[0]).toBe(`${FIRST[0]} \u00A0`);
});

test('a chorus is known with other capitals and punctuation, and keeps them', () => {
  const shouted = REFRAIN.map(line => line.toUpperCase().replace(/[,.]/g, '!'));
  const passages = splitPoem(
    [REFRAIN, FIRST, shouted].map(lines => lines.join('\n')).join('\n\n'),
  );
  expect(passages[0].kind).toBe('chorus');
  expect(passages[2]).toEqual({ kind: 'chorus', lines: shouted });
});

test('headings name passages, and a bare one repeats the chorus', () => {
  const text =
    '[Verse 1: Ann]\na\n[Chorus]\n\nb\nc\n\nVerse 2:\nd\n\nChorus\n\ne\n\n(Bridge)\nf\n\nRepeat chorus x2';
  expect(grouping(text).map(row => row.join(' '))).toEqual([
    'verse a',
    'chorus b c',
    'verse d',
    'chorus b c',
    'verse e',
    'bridge f',
    'chorus b c',
    'chorus b c',
  ]);
});

test('a chorus written out again below its heading and a gap is sung once', () => {
  expect(shape('Chorus\n\nb\nc\n\nVerse\n\nd\n\nChorus\n\nb\nc')).toEqual([
    'chorus 2',
    'verse 1',
    'chorus 2',
  ]);
});

test('lines that only mention a bridge or a chorus are sung', () => {
  expect(shape('Bridge of sighs\nThe dawn chorus\nbridge,\n❤️')).toEqual([
    'verse 4',
  ]);
});

test.each([
  'I walked across the\nBridge\nand hung my coat on the\nHook\nby the door',
  'Captain\nHook!\nHook!\nwhere is your hand',
  'Coda\nyou good dog\n\nCoda',
  'bridge',
  'I\nam not\nafraid\n\nyou\nare not\nalone',
  '1\n2\n3\n\n4\n5\n6',
])('no word of %j is taken for a label', text => {
  expect(splitPoem(text).flatMap(({ lines }) => lines)).toEqual(
    text.match(/.+/g),
  );
});

test('a long poem with no repeats falls into quatrains', () => {
  const lines = Array.from({ length: 13 }, (_, index) => `line ${index}`);
  expect(shape(lines.join('\n'))).toEqual(['verse 4', 'verse 4', 'verse 5']);
});

test('every line comes out once, in order and unchanged', () => {
  const line = fc.constantFrom(
    '',
    ' ',
    ' La la ',
    'la, la!',
    'cafe\u0301',
    '月',
    ...FIRST,
  );
  fc.assert(
    fc.property(
      fc.array(line, { maxLength: 60, size: 'max' }),
      fc.constantFrom('\n', '\r\n', '\r'),
      (lines, end) => {
        expect(
          splitPoem(lines.join(end)).flatMap(passage => passage.lines),
        ).toEqual(lines.filter(text => text.trim()));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
