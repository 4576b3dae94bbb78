import fc from 'fast-check';
import {
  boxesOf,
  centred,
  PHOTO_SIZE,
  setRows,
} from '../../../../test/textBoxes';
import { widthInEms } from '../lettering';
import { pageText, readPage } from '../readPage';

const LINES = [
  'The kettle hums upon the stove,',
  'The cat has found the sun,',
  'And down along the apple grove',
  'The morning has begun.',
  'A heron stands beside the mill',
  'And watches for a trout,',
  'While over on the windy hill',
  'The lambs are coming out.',
];
const [FIRST, SECOND] = [LINES.slice(0, 4), LINES.slice(4)].map(lines =>
  lines.join('\n'),
);
const POEM = `${FIRST}\n\n${SECOND}`;

const between = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
const views = fc.record({
  tiltDegrees: fc
    .tuple(fc.constantFrom(0, 90, 180, 270), between(-15, 15))
    .map(([turn, tilt]) => turn + tilt),
  keystone: between(-0.2, 0.2),
  swing: between(-0.2, 0.2),
  seed: fc.nat(),
});
const poems = fc
  .array(fc.array(fc.constantFrom(...LINES), { minLength: 2, maxLength: 6 }), {
    minLength: 2,
    maxLength: 5,
  })
  .map(stanzas => stanzas.map(lines => lines.join('\n')).join('\n\n'));

const read = (rows, view = {}) => readPage(boxesOf(rows, view), PHOTO_SIZE);
const check = property => fc.assert(property, { seed: 7, numRuns: 25 });
const expectFromAnyView = (rows, text) =>
  check(
    fc.property(views, view => {
      expect(pageText(read(rows, view).lines)).toBe(text);
    }),
  );

describe('lines and stanzas', () => {
  test('any poem comes back whole, without what is printed around it', () => {
    check(
      fc.property(poems, views, fc.boolean(), (poem, view, centre) => {
        const foot = poem.split('\n').length + 7;
        const rows = [
          { text: 'COUNTRY VERSES', x: 3, y: 0, size: 0.75 },
          { text: 'Early Light', x: 2, y: 2.5, size: 1.4 },
          { text: 'Anonymous', x: 3, y: 3.8, size: 0.9 },
          ...setRows(poem, 0, 6),
          { text: '- 42 -', x: 5, y: foot + 1 },
          { text: 'www.example.com', x: 9, y: foot + 2, size: 0.7 },
        ];
        const page = read(centre ? centred(rows) : rows, view);
        expect(pageText(page.lines)).toBe(poem);
        expect(page).toMatchObject({ title: 'Early Light', language: 'en' });
        expect(page.lines.map(line => line.text)).toEqual(
          rows.map(row => row.text),
        );
      }),
    );
  });

  test('a poem with nothing around it loses no line to the title', () => {
    check(
      fc.property(poems, views, (poem, view) => {
        const page = read(setRows(poem), view);
        expect([page.title, pageText(page.lines)]).toEqual([undefined, poem]);
      }),
    );
  });

  test('two columns are read one after the other', () => {
    expectFromAnyView(
      [
        { text: 'Early Light', x: 12, y: 0, size: 1.5 },
        ...setRows(POEM, 0, 3),
        ...setRows(`${SECOND}\n\n${FIRST}`, 17, 3),
        { text: '7', x: 15, y: 14 },
      ],
      `${POEM}\n\n${SECOND}\n\n${FIRST}`,
    );
  });

  test('a stanza runs on into the next column', () => {
    const lines = `${POEM}\n\n${FIRST}`.split('\n');
    expectFromAnyView(
      [
        ...setRows(lines.slice(0, 7).join('\n')),
        ...setRows(lines.slice(7).join('\n'), 17),
      ],
      lines.join('\n'),
    );
  });

  test('lines that come word by word are put together', () => {
    const words = setRows(POEM).flatMap(row =>
      [...row.text.matchAll(/\S+/g)].map(word => ({
        ...row,
        text: word[0],
        x: widthInEms(row.text.slice(0, word.index)),
      })),
    );
    expectFromAnyView(words, POEM);
  });

  test('a last line on its own is verse', () => {
    const poem = `${POEM}\n\nAnd so the day goes by`;
    expectFromAnyView(setRows(poem), poem);
  });

  test('a first line on its own is verse when it is a sentence in the same type', () => {
    const poem = `I woke before the birds today.\n\n${POEM}`;
    expectFromAnyView(setRows(poem), poem);
  });
});

describe('turnovers', () => {
  test.each([
    [
      'a hanging indent',
      'The kettle hums upon the old\n    stove,',
      'The kettle hums upon the old stove,',
    ],
    [
      'no indent',
      'The kettle hums upon the old\nblack stove,',
      'The kettle hums upon the old black stove,',
    ],
    [
      'a hyphen',
      'The kettle hums upon the win-\n    dowsill,',
      'The kettle hums upon the windowsill,',
    ],
    [
      'a name',
      'The kettle hums for me and for\n    Mia,',
      'The kettle hums for me and for Mia,',
    ],
    [
      'a bracket',
      'The kettle hums upon the old\n                 [stove,',
      'The kettle hums upon the old stove,',
    ],
  ])('a line wrapped with %s is one line', (_, printed, line) => {
    const rows = setRows(POEM.replace(LINES[0], printed));
    expectFromAnyView(rows, POEM.replace(LINES[0], line));
    expect(read(rows).lines[0].outlines).toHaveLength(2);
  });

  test.each([
    [
      'with capitals',
      POEM.replace(/^(The cat|The morning|And watches|The lambs)/gm, '   $1'),
    ],
    [
      'without capitals',
      POEM.toLowerCase().replace(
        /^(the cat|the morning|and watches|the lambs)/gm,
        '   $1',
      ),
    ],
    [
      'and short',
      POEM.toLowerCase().replace(/^the (morning|lambs).*/gm, '      all day'),
    ],
  ])('indented lines %s stay lines', (_, printed) => {
    expectFromAnyView(setRows(printed), printed.replace(/^ +/gm, ''));
  });

  test('a sentence that runs over two lines of a card stays two lines', () => {
    const card =
      'I hope your day is full of cake\nand all the friends you love,\nI hope the candles never end\nand stars shine up above.';
    expectFromAnyView(centred(setRows(card)), card);
  });
});

describe('what is not sung', () => {
  test.each([
    ['a signature', { text: '— William Blake', x: 7, y: 9 }],
    ['a name and dates', { text: 'William Blake (1757–1827)', x: 0, y: 10 }],
    ['a byline', { text: 'by William Blake', x: 0, y: -2 }],
    ['a title in plain type', { text: 'Early light', x: 0, y: -2 }],
    ['a line number', { text: '5', x: -2, y: 5 }],
    ['a stanza number', { text: 'II', x: 5, y: 4 }],
    ['a sign behind the book', { text: 'FIRE EXIT', x: 24, y: 2, size: 2 }],
    ['a footer', { text: 'Country Verses 42', x: 3, y: 12 }],
    ['a copyright line', { text: '© 1990 The Publisher', x: 0, y: 10 }],
  ])('%s is listed but not kept', (_, extra) => {
    const rows = [...setRows(POEM), extra];
    expectFromAnyView(rows, POEM);
    expect(read(rows).lines).toContainEqual(
      expect.objectContaining({ text: extra.text, kept: false }),
    );
  });

  test.each([
    [
      'in plain type, with its author apart',
      [
        { text: 'Early light on the farm', x: 0, y: -4 },
        { text: 'William Blake', x: 0, y: -2 },
      ],
    ],
    [
      'over two rows',
      [
        { text: 'Early light', x: 0, y: -3.5, size: 1.6 },
        { text: 'on the farm', x: 0, y: -2, size: 1.6 },
      ],
    ],
  ])('a heading %s is the title', (_, heading) => {
    const page = read([...heading, ...setRows(LINES.join('\n'))]);
    expect([page.title, pageText(page.lines)]).toEqual([
      'Early light on the farm',
      LINES.join('\n'),
    ]);
  });

  test('the cut-off edge of the facing page is left out', () => {
    const edge = setRows(
      'the sea,\nof rain\nwith me\nagain.\n\nand go\nlight,',
      -7,
    );
    expectFromAnyView([...edge, ...setRows(POEM)], POEM);
  });

  test('a watermark across the page is left out', () => {
    const stamp = boxesOf([{ text: 'Sample copy', x: 2, y: 0, size: 2 }], {
      tiltDegrees: -40,
    });
    expect(
      pageText(
        readPage([...boxesOf(setRows(POEM)), ...stamp], PHOTO_SIZE).lines,
      ),
    ).toBe(POEM);
  });

  test('a heading that is ticked back joins the text', () => {
    const { lines } = read([
      { text: 'Early Light', x: 0, y: -2, size: 1.5 },
      ...setRows(FIRST),
    ]);
    expect(pageText(lines.map(line => ({ ...line, kept: true })))).toBe(
      `Early Light\n${FIRST}`,
    );
  });
});

describe('whether there are lyrics at all', () => {
  test.each([
    'Happy birthday Mia',
    'Happy\nbirthday\nMia',
    'I love you',
    '生日快乐',
  ])('a card saying %j is sung', text => {
    expect(pageText(read(centred(setRows(text)), { emPx: 170 }).lines)).toBe(
      text,
    );
  });

  test.each([
    ['nothing', []],
    ['one word', [{ text: 'STOP', x: 0, y: 0, size: 9 }]],
    ['a distant shop front', setRows('Corner Bakery\nOpen daily')],
    ['a number plate', [{ text: 'AB 1234 CD', x: 0, y: 0, size: 5 }]],
    [
      'misread scenery',
      [{ text: 'wvi lrnn eee', x: 0, y: 0, size: 5, confidence: 0.2 }],
    ],
  ])('a photo with %s offers none', (_, rows) => {
    const page = read(rows);
    expect([pageText(page.lines), page.title, page.language]).toEqual([
      '',
      undefined,
      undefined,
    ]);
  });

  test('any boxes at all give a page whose ranges lie in their lines', () => {
    const point = fc.record({ x: fc.nat(300), y: fc.nat(300) });
    const box = fc.record({
      text: fc.oneof(fc.string(), fc.constantFrom(...LINES)),
      confidence: between(0, 1),
      corners: fc.tuple(point, point, point, point),
    });
    check(
      fc.property(fc.array(box), boxes =>
        readPage(boxes, PHOTO_SIZE).lines.every(({ text, doubtful }) =>
          doubtful.every(
            ({ start, end }) => start >= 0 && start < end && end <= text.length,
          ),
        ),
      ),
    );
  });
});

test('a doubtful word is located in its rejoined line', () => {
  const rows = setRows(POEM.replace('the stove,', 'the old\n    black stave,'));
  rows[1].words = [
    { text: 'black', confidence: 0.9 },
    { text: 'stave,', confidence: 0.4 },
  ];
  const marked = read(rows).lines.flatMap(({ text, doubtful }) =>
    doubtful.map(({ start, end }) => text.slice(start, end)),
  );
  expect(marked).toEqual(['stave,']);
});

test('the barely read words of a handwritten line are offered as one line, all marked', () => {
  const { lines } = read(
    [
      ['Hapy', 0],
      ['birtday', 3.5],
      ['+', 8],
      ['mony', 10],
      ['retuns', 14],
    ].map(([text, x]) => ({ text, x, y: 0, confidence: 0.3 })),
    { emPx: 90 },
  );
  expect(pageText(lines)).toBe('Hapy birtday + mony retuns');
  expect(lines[0].doubtful).toHaveLength(5);
});
