import fc from 'fast-check';
import { scoreOfNotes, scoresIn } from '../../../test/anyScores';
import { composeScore } from '../../../test/scores';
import { runAtOnce } from '../../music/composer/runAtOnce';
import { secondsAt } from '../../music/score/time';
import { engrave } from '../engraving/engrave';
import { GLYPHS } from '../engraving/marks';
import { layOutScroll, rowAt } from '../rows';
import { STAVES } from '../staff';
import { textWidth } from '../textWidth';

const PAGE = { width: 100, textSize: 2.1, leastBar: 0 };
const PHONE = { width: 48.8, textSize: 2.15, leastBar: 6.9 };
const LARGEST_TEXT = { width: 28.8, textSize: 5.4, leastBar: 4.8 };
const HAIR = 0.01;

const engraved = (score, staff = 'notation', measures = PAGE) =>
  runAtOnce(engrave(score, staff, { ...measures, measure: textWidth }));
const glyphsOf = ({ systems }) =>
  systems.flatMap(({ marks }) => marks).filter(({ kind }) => kind === 'glyph');

/** Words, and the signs that must never touch. A fret's figure is only as tall as a capital. */
function boxesOf(marks, staffHeight) {
  return marks.flatMap(mark => {
    if (mark.kind === 'text') {
      const onStaff = mark.y > 0 && mark.y < staffHeight + 1;
      const figure = onStaff && {
        top: mark.y - 0.7 * mark.size,
        bottom: mark.y,
      };
      return { ...mark, ...figure, right: mark.x + mark.width };
    }
    return mark.kind === 'glyph' && !/^(flag|timeSig)/.test(mark.name)
      ? { ...mark, right: mark.x + GLYPHS[mark.name].width * mark.scale }
      : [];
  });
}

const overlap = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.x, b.x) > HAIR &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > HAIR;

test.each(['en', 'de', 'ko', 'hi'])(
  'any song in %s keeps all its words, inside the margins, with nothing touching',
  async language => {
    const sizes = fc.constantFrom(PAGE, PHONE, LARGEST_TEXT);
    fc.assert(
      fc.property(
        await scoresIn(language),
        fc.constantFrom(...STAVES),
        sizes,
        (score, staff, measures) => {
          const { systems, staffHeight } = engraved(score, staff, measures);
          const faults = systems.flatMap(({ marks, bars, stops }) => {
            const boxes = boxesOf(marks, staffHeight);
            return [
              ...boxes.flatMap((a, at) =>
                boxes
                  .slice(0, at)
                  .filter(b => overlap(a, b))
                  .map(b => [a, b]),
              ),
              ...boxes.filter(
                ({ x, right }) => !(x > -HAIR && right < measures.width + HAIR),
              ),
              ...marks.filter(
                ({ top, bottom, path }) => !(top <= bottom) || /NaN/.test(path),
              ),
              ...bars.filter(
                ({ left, right }) => right - left < measures.leastBar - HAIR,
              ),
              ...stops.filter(({ x }, at) => x <= stops[at - 1]?.x),
            ];
          });
          expect(faults.slice(0, 1)).toEqual([]);

          const lyrics = systems
            .flatMap(({ marks }) => marks)
            .filter(({ kind, top }) => kind === 'text' && top > staffHeight);
          const lines = score.sections
            .flatMap(section => section.lines)
            .filter(({ words }) => words.length > 0);
          const letters = items =>
            items
              .map(({ text }) => text.normalize())
              .join('')
              .replace(/[\s-]/g, '');
          expect(letters(lyrics)).toBe(letters(lines));
        },
      ),
      { seed: language.charCodeAt(0), numRuns: Number(process.env.RUNS ?? 10) },
    );
  },
);

test('notes stand on their lines, an octave higher for a lower singer', () => {
  const notes = [
    [0, 1, 60],
    [1, 1, 64],
    [2, 2, 59],
  ];
  const drawn = voiceId =>
    glyphsOf(engraved(scoreOfNotes(notes, { voiceId })))
      .filter(({ name }) => /^(notehead|gClef)/.test(name))
      .map(({ name, y }) => `${name} ${y}`)
      .join(', ');
  expect(drawn('wren')).toBe(
    'gClef 3, noteheadBlack 5, noteheadBlack 4, noteheadHalf 5.5',
  );
  expect(drawn('thrush')).toBe(
    'gClef8vb 3, noteheadBlack 1.5, noteheadBlack 0.5, noteheadHalf 2',
  );
});

test('silent bars on one chord become a numbered rest', () => {
  const engraving = engraved(
    scoreOfNotes(
      [
        [0, 4],
        [28, 4],
      ],
      { bars: 8 },
    ),
  );
  expect(
    engraving.systems[0].bars.map(({ bar }) => [bar.number, bar.count]),
  ).toEqual([
    [1, 1],
    [2, 6],
    [8, 1],
  ]);
  expect(glyphsOf(engraving).map(({ name }) => name)).toContain('timeSig6');
});

test('each moment of a swung song is found on the row that shows it', () => {
  const score = composeScore({ styleId: 'swing' });
  const measures = {
    left: 16,
    width: 288,
    space: 10,
    textSize: 54,
    leastBar: 48,
  };
  const scroll = runAtOnce(layOutScroll(score, 'notation', measures));
  for (const row of scroll.rows) {
    const { beat } = row.system.bars[0].bar;
    expect(rowAt(scroll, secondsAt(score, beat)).top).toBe(row.top);
  }
  expect(rowAt(scroll, score.durationSec + 9).top).toBe(scroll.rows.at(-1).top);
});
