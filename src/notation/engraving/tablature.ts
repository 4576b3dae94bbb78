/** Fret numbers on six strings, with the rhythm on stems below. Half and whole notes are ringed, and rap is crosses. */
import { TUNING } from '../../music/arranger/guitarShapes';
import type { Fret } from '../sheet/fingering';
import { WHOLE, type Value, type WrittenNote } from '../sheet/sheet';
import { drawCurves } from './curves';
import { across, glyph, GLYPHS, lettering, PEN, shape } from './marks';
import type { Mark, Point, Setting } from './marks';
import { runsOf, type PlacedNote, type Scribe, type Stretch } from './scribe';
import { drawStems, type Stemming } from './stems';

const STRING_PITCH = 1.5;
const HEIGHT = STRING_PITCH * (TUNING.length - 1);
const CLEF = { x: 0.7, scale: 1.15, after: 0.6 };
/** `drop` puts the middle of a figure on its string. */
const FIGURE = { size: 1.9, drop: 0.62, margin: 0.15 };
const RING = { margin: 0.45, height: 1.05 };
const STEM_TOP = HEIGHT + 1.1;
const STEMMING: Stemming = { direction: 1, length: 3.2, scale: 0.8, reach: 0 };
const DOT = { right: 0.5, pastFlag: 1.2, down: 0.7 };
const CURVE = { tie: 0.45, slur: 1.15 };

type Figure = { text: string; y: number; half: number };
type FigureOf = (value: Value, note: WrittenNote) => Figure;

/** An oval, and a smaller one drawn the other way round, which leaves a hole. */
function ring({ x, y }: Point, half: number): Mark {
  const oval = (wide: number, tall: number): Parameters<typeof shape> => {
    const at = (side: number, lift: number): Point => ({
      x: x + side * wide,
      y: y + (lift * 4 * tall) / 3,
    });
    return [
      ['M', at(-1, 0)],
      ['C', at(-1, -1), at(1, -1), at(1, 0)],
      ['C', at(1, 1), at(-1, 1), at(-1, 0)],
    ];
  };
  return shape(
    ...oval(half, RING.height),
    ...oval(half - PEN.staff, PEN.staff - RING.height),
  );
}

/** Each string is broken around its figures. */
function drawStrings({ notes, right }: Stretch, figureOf: FigureOf): Mark[] {
  const figures = notes.map(placed => ({
    ...figureOf(placed, placed.note),
    x: placed.x,
  }));
  return TUNING.flatMap((_, string) => {
    const y = string * STRING_PITCH;
    const gaps = figures.filter(figure => figure.y === y);
    return [0, ...gaps.map(({ x, half }) => x + half)].map((from, at) =>
      across(
        from,
        at in gaps ? gaps[at].x - gaps[at].half : right,
        y,
        PEN.staff,
      ),
    );
  });
}

function drawRhythm(notes: PlacedNote[]): Mark[] {
  const stemmed = notes.filter(({ plain }) => plain < WHOLE);
  return runsOf(stemmed, ({ note }) => note.beam).flatMap(group => [
    ...drawStems(
      group.map(placed => ({ ...placed, y: STEM_TOP })),
      STEMMING,
      0,
    ),
    ...group
      .filter(({ beats, plain }) => beats > plain)
      .map(({ x, plain }) => {
        const gap = group.length === 1 && plain < 1 ? DOT.pastFlag : DOT.right;
        return glyph('augmentationDot', x + gap, STEM_TOP + DOT.down);
      }),
  ]);
}

export function tablatureScribe(
  frets: Map<number, Fret>,
  setting: Setting,
): Scribe {
  const figureOf: FigureOf = ({ beat, plain }, { manner, tiedFrom }) => {
    const { string, fret } = frets.get(beat)!;
    const struck = manner === 'spoken' ? '×' : String(fret);
    const text = tiedFrom && plain <= 1 ? `(${struck})` : struck;
    const margin = plain > 1 ? RING.margin : FIGURE.margin;
    return {
      text,
      y: (string - 1) * STRING_PITCH,
      half: (setting.measure(text, 'bold') * FIGURE.size) / 2 + margin,
    };
  };

  function drawFigure(placed: PlacedNote): Mark[] {
    const { x, plain, note } = placed;
    const { text, y, half } = figureOf(placed, note);
    const figure = lettering(setting, text, {
      x,
      y: y + FIGURE.drop,
      size: FIGURE.size,
      face: note.tiedFrom ? 'text' : 'bold',
      align: 0.5,
    });
    return plain > 1 ? [figure, ring({ x, y }, half)] : [figure];
  }

  return {
    height: HEIGHT,
    restSpace: { top: 2 * STRING_PITCH, bottom: 3 * STRING_PITCH },
    opening: {
      marks: [glyph('6stringTabClef', CLEF.x, HEIGHT / 2, CLEF.scale)],
      width: CLEF.x + GLYPHS['6stringTabClef'].width * CLEF.scale + CLEF.after,
    },
    roomFor(value, note) {
      const { half } = figureOf(value, note);
      return {
        left: half,
        right: Math.max(half, value.beats > value.plain ? DOT.pastFlag : 0),
      };
    },
    write: stretch => [
      ...drawStrings(stretch, figureOf),
      ...stretch.notes.flatMap(drawFigure),
      ...drawRhythm(stretch.notes),
      ...drawCurves(stretch, {
        sideOf: () => -1,
        tie(placed, _, end) {
          const { y, half } = figureOf(placed, placed.note);
          return { x: placed.x + end * half, y: y - CURVE.tie };
        },
        slur: placed => ({
          x: placed.x,
          y: figureOf(placed, placed.note).y - CURVE.slur,
        }),
      }),
    ],
  };
}
