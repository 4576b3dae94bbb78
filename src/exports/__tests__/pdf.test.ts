import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { ASSETS } from '../../../desktop/folders';
import { scoreOfNotes } from '../../../test/anyScores';
import { SAMPLE_WORDS } from '../../../test/sampleWords';
import { composeScore } from '../../../test/scores';
import { AI_SOURCE_TYPE } from '../marker';
import { PAGE, paginate } from '../pdf/pages';
import { writePdf } from '../pdf/writePdf';

async function print(score, staff = 'notation') {
  const read = [];
  const pdf = await writePdf(score, staff, path => {
    read.push(path);
    return readFile(join(ASSETS, path));
  });
  function ask(program, ...options) {
    const { stdout, stderr, status } = spawnSync(program, options, {
      input: pdf,
    });
    expect([status, String(stderr)]).toEqual([0, '']);
    return stdout;
  }
  return {
    read,
    info: (...options) => String(ask('pdfinfo', ...options, '-')),
    text: (option = '-raw') => String(ask('pdftotext', option, '-', '-')),
    picture: () => ask('pdftoppm', '-gray', '-r', '40', '-l', '1', '-'),
  };
}

const sung = (words, changes) =>
  scoreOfNotes(
    words.map((word, at) => [2 * at, 2, 67, word]),
    { bars: words.length, ...changes },
  );

test.each(['notation', 'tablature'])(
  'a song’s %s has the AI marker, and its words on numbered pages',
  async staff => {
    const { info, text, read } = await print(composeScore(), staff);
    expect(info()).toMatch(/Title: +Lantern\n/);
    expect(/Keywords: +(.*)/.exec(info())[1]).toBe(AI_SOURCE_TYPE);
    expect(info('-meta')).toContain(`DigitalSourceType>${AI_SOURCE_TYPE}<`);
    expect(text()).toMatch(
      /^Lantern.*= 108.*Verse 1.*train.*Chorus.*door.*(\d) \/ \1\s*$/s,
    );
    expect(text().includes('standard tuning')).toBe(staff === 'tablature');
    expect(read).toHaveLength(3);
  },
);

test.each(Object.entries(SAMPLE_WORDS))(
  'words in %s are drawn, and can be read back',
  async (language, words) => {
    const { text, picture } = await print(
      sung(words, { language, title: words[2] }),
    );
    expect(text().replace(/\s/g, '')).toMatch(
      new RegExp(
        [words[2], ...words].join('.*').normalize().replace('?', '\\?'),
      ),
    );
    expect(picture().some(grey => grey < 64)).toBe(true);
  },
);

test.each([
  ['ja', '働', '峠'],
  ['zh', '们', '喆'],
  ['ko', '꽃', '똠'],
  ['hi', 'क', 'ख'],
  ['en', '🎉', '🐦'],
])(
  'in %s, %s and %s each have a shape of their own',
  async (language, ...titles) => {
    const pictures = new Set();
    for (const title of [...titles, '\u{10fffd}', ' ']) {
      pictures.add(
        (await print(sung(['la'], { language, title })))
          .picture()
          .toString('base64'),
      );
    }
    expect(pictures.size).toBe(4);
  },
);

test('a character that Chinese and Japanese share takes the song’s own form', async () => {
  for (const language of ['ja', 'zh']) {
    const { read } = await print(sung(['直'], { language }));
    expect(read.slice(3)).toEqual([expect.stringContaining(`/${language}-`)]);
  }
});

test('signs that mean something in a PDF stay text, and so does a script that no font has', async () => {
  const words = ['100%', 'a\\n)', '(Tj', '../x', 'ᚠᚢᚦ'];
  const { info, text } = await print(
    sung(words, { title: '50%\n\\ ) ../ <b>&' }),
  );
  expect(info()).toContain(' 50% \\ ) ../ <b>&\n');
  [...words, '<b>&'].forEach(word => expect(text()).toContain(word));
});

test('any characters at all print inside the margins', async () => {
  const devanagari = fc
    .integer({ min: 0x900, max: 0x97f })
    .map(code => String.fromCharCode(code));
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(...'W \u200d\u200c\ufe0f\u0301👩🏽🇫🇷', '\ud83d'),
    { arbitrary: devanagari, weight: 4 },
  );
  const texts = fc.string({ unit, minLength: 1, maxLength: 120, size: 'max' });
  await fc.assert(
    fc.asyncProperty(texts, texts, async (title, word) => {
      const { text, picture } = await print(sung([word, 'end'], { title }));
      picture();
      expect(text()).toContain('end');
      const edges = [...text('-bbox').matchAll(/xM(?:in|ax)="(.*?)"/g)].map(
        ([, x]) => Number(x),
      );
      expect(Math.min(...edges)).toBeGreaterThan(PAGE.side / 2);
      expect(Math.max(...edges)).toBeLessThan(PAGE.width - PAGE.side / 2);
    }),
    { seed: 1, numRuns: 3 * Number(process.env.RUNS ?? 4) },
  );
});

test('systems never overlap or run off their page', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 40, max: 150 }), {
        minLength: 1,
        maxLength: 60,
        size: 'max',
      }),
      heights => {
        const left = [...heights];
        for (const tops of paginate(heights, 200)) {
          tops.forEach((top, at) =>
            expect(top + left.shift()).toBeLessThan(
              tops[at + 1] ?? PAGE.bottom + 0.01,
            ),
          );
        }
        expect(left).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});
