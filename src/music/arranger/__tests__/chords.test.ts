import fc from 'fast-check';
import { mean } from '../../../arithmetic';
import { tonesOf } from '../changes';
import { pitchesOf, shapeFor } from '../guitarShapes';
import { classOf } from '../pitches';
import { leadVoices } from '../voicing';

const ROOTS = 'C Db D Eb E F F# G Ab A Bb B'.split(' ');
const TYPES = [
  '',
  'm',
  '7',
  'm7',
  'maj7',
  '6',
  '9',
  'm9',
  'maj9',
  'add9',
  'sus4',
  'm7b5',
  'dim',
];
const SYMBOLS = ROOTS.flatMap(root => TYPES.map(type => root + type));

test('a slash chord keeps its root and takes another bass', () => {
  expect(tonesOf('G/B')).toMatchObject({
    root: 7,
    bass: 11,
    third: 11,
    fifth: 2,
  });
});

test.each([
  ['C', 'x32010'],
  ['G', '320003'],
  ['D', 'xx0232'],
  ['A', 'x02220'],
  ['E', '022100'],
  ['Am', 'x02210'],
  ['Em', '022000'],
  ['Dm', 'xx0231'],
  ['F', '133211'],
  ['Bm', 'x24432'],
  ['G7', '320001'],
  ['Am7', 'x02010'],
])('a guitarist plays %s as the chord books do', (symbol, written) => {
  const { lowString, frets } = shapeFor(tonesOf(symbol), 'open');
  expect('x'.repeat(lowString) + frets.join('')).toBe(written);
});

test.each(['open', 'high', 'power'])(
  'every chord has a %s shape within reach',
  grip => {
    for (const chord of SYMBOLS.map(tonesOf)) {
      const shape = shapeFor(chord, grip);
      const sounded = pitchesOf(shape).map(classOf);
      const stopped = shape.frets.filter(fret => fret !== 0);
      expect(chord.classes).toEqual(expect.arrayContaining(sounded));
      expect(sounded).toContain(grip === 'power' ? chord.root : chord.third);
      expect(Math.min(...stopped)).toBeGreaterThan(0);
      expect(Math.max(...stopped) - Math.min(...stopped)).toBeLessThanOrEqual(
        3,
      );
    }
  },
);

test('voices keep common tones and move the others by step', () => {
  const first = leadVoices(tonesOf('C'), 'triad', 64, []);
  const second = leadVoices(tonesOf('F'), 'triad', 64, first);
  expect([first, second]).toEqual([
    [60, 64, 67],
    [60, 65, 69],
  ]);
});

test('led voices spell their chord and never wander from their register', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...SYMBOLS), { maxLength: 24 }),
      fc.constantFrom('triad', 'close', 'open'),
      fc.integer({ min: 56, max: 78 }),
      (symbols, voicing, centre) => {
        let hand = [];
        for (const chord of symbols.map(tonesOf)) {
          hand = leadVoices(chord, voicing, centre, hand);
          expect(chord.classes).toEqual(
            expect.arrayContaining(hand.map(classOf)),
          );
          expect(hand.map(classOf)).toContain(chord.third);
          expect(Math.abs(mean(hand) - centre)).toBeLessThan(8);
        }
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
