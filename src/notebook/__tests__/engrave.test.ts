import fc from 'fast-check';
import { composeScore } from '../../../test/scores';
import { engrave } from '../engrave';
import { melodyLines, shapeOf } from '../melodyLines';
import { pagesOf } from '../spread';
import { placeAt, timeAt } from '../timeline';

const TEXTS = [
  '“Unbelievable,” she said — twice',
  '* * *',
  'Oh',
  'We walked along the river till the morning came around',
];
const score = composeScore({ passages: [{ kind: 'verse', lines: TEXTS }] });
const lines = melodyLines(score).slice(0, 3);

test('lines keep their numbers, and their syllables spell them', () => {
  expect(lines.map(({ index }) => index)).toEqual([0, 2, 3]);
  for (const { index, dots } of lines) {
    expect(
      dots
        .map(dot => dot.syllable)
        .join('')
        .replaceAll(' ', ''),
    ).toBe(TEXTS[index].replaceAll(' ', ''));
  }
});

test('on any window, every dot is placed in order, with no syllable on another or under the hinge', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...lines),
      fc.integer({ min: 640, max: 1400 }),
      fc.option(
        fc.record({
          left: fc.integer({ min: 300, max: 330 }),
          width: fc.nat(34),
        }),
        { nil: undefined },
      ),
      fc.integer({ min: 18, max: 52 }),
      ({ dots }, wide, fold, fontSize) => {
        const width = fold ? wide : wide / 2;
        const pages = pagesOf(width, 16, fold);
        const staves = engrave(dots, { pages, fontSize, pitchHeight: 48 });

        expect(staves.flatMap(stave => stave.dots)).toMatchObject(dots);
        for (const stave of staves) {
          let edge = 0;
          for (const { x, rise, textWidth, startSec } of stave.dots) {
            const [from, to] = [x - textWidth / 2, x + textWidth / 2];
            expect(from).toBeGreaterThan(edge);
            expect(to).toBeLessThan(width);
            expect(
              !fold || to < fold.left || from > fold.left + fold.width,
            ).toBe(true);
            expect(Math.abs(rise)).toBeLessThan(24.001);
            expect(placeAt(stave, startSec)).toBeCloseTo(x);
            expect(timeAt(stave, x)).toBeCloseTo(startSec);
            edge = to;
          }
        }
      },
    ),
    { seed: 3, numRuns: 60 },
  );
});

test.each([
  [[60], 'level'],
  [[60, 61, 60], 'level'],
  [[60, 62, 67], 'rises'],
  [[69, 71, 64, 60], 'falls'],
  [[60, 67, 62], 'arch'],
  [[67, 60, 65], 'dip'],
])('the shape of %j is %s', (pitches, shape) => {
  expect(shapeOf(pitches.map(pitchMidi => ({ pitchMidi })))).toBe(shape);
});
