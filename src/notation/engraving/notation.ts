/** Notes on five lines, under a treble clef. Rap is crosses on the middle line. */
import {
  WHOLE,
  type Sheet,
  type Value,
  type WrittenNote,
} from '../sheet/sheet';
import { LETTERS } from '../sheet/spelling';
import { drawCurves } from './curves';
import { accidentalFor, across, glyph, GLYPHS, PEN } from './marks';
import type { GlyphName, Mark, Point } from './marks';
import { runsOf } from './scribe';
import type { PlacedNote, Room, Scribe, Stretch } from './scribe';
import { drawStems, tipsOf, type Direction } from './stems';

const LINES = [0, 1, 2, 3, 4];
const MIDDLE = 2;
/** F5, on the top line. */
const TOP_STEP = 38;
const CLEF = { x: 0.7, y: 3, after: 0.8 };
/** The heights of a key signature's signs, in order. */
const SHARPS = [0, 1.5, -0.5, 1, 2.5, 0.5, 2];
const FLATS = [2, 0.5, 2.5, 1, 3, 1.5, 3.5];
const SIGN_PITCH = 1.05;
const CUE_SCALE = 0.75;
const STEM = { length: 3.5, inset: 0.17, insetOnCross: 0.44 };
const GAP = { accidental: 0.25, dot: 0.4, ledger: 0.35, tie: 0.12 };
const FLAG_WIDTH = 1;
/** How far from the middle of a head, or from a stem's tip, curves start. */
const CURVE = { tie: 0.4, slur: 0.9, slurOverTie: 1.3, slurOverStem: 0.5 };

type Height = (note: WrittenNote) => number;

const scaleOf = ({ manner }: WrittenNote): number =>
  manner === 'cue' ? CUE_SCALE : 1;

function headOf({ plain }: Value, { manner }: WrittenNote): GlyphName {
  const fill = plain === WHOLE ? 'Whole' : plain > 1 ? 'Half' : 'Black';
  return `notehead${manner === 'spoken' ? 'X' : ''}${fill}`;
}

function halfHead(value: Value, note: WrittenNote): number {
  return (GLYPHS[headOf(value, note)].width * scaleOf(note)) / 2;
}

function accidentalWidth(note: WrittenNote): number {
  const { width } = GLYPHS[accidentalFor(note.alter)];
  return note.accidental && note.manner !== 'spoken'
    ? (width + GAP.accidental + GAP.ledger / 2) * scaleOf(note)
    : 0;
}

function dotWidth({ beats, plain }: Value): number {
  return beats > plain ? GAP.dot + GLYPHS.augmentationDot.width : 0;
}

function drawHead(placed: PlacedNote, y: number, flagged: boolean): Mark[] {
  const { x, note } = placed;
  const [scale, half] = [scaleOf(note), halfHead(placed, note)];
  const marks = [glyph(headOf(placed, note), x - half, y, scale)];
  const ledger = half + GAP.ledger * scale;
  for (let far = MIDDLE + 1; far <= Math.abs(y - MIDDLE); far++) {
    marks.push(
      across(
        x - ledger,
        x + ledger,
        MIDDLE + far * Math.sign(y - MIDDLE),
        PEN.thin,
      ),
    );
  }
  if (accidentalWidth(note) > 0) {
    marks.push(
      glyph(
        accidentalFor(note.alter),
        x - half - accidentalWidth(note),
        y,
        scale,
      ),
    );
  }
  if (dotWidth(placed) > 0) {
    const onLine = Number.isInteger(y);
    const gap = GAP.dot + (flagged && onLine ? FLAG_WIDTH - GAP.tie : 0);
    marks.push(
      glyph(
        'augmentationDot',
        x + half + gap * scale,
        onLine ? y - 0.5 : y,
        scale,
      ),
    );
  }
  return marks;
}

/** Stems point away from the note that lies furthest from the middle line. */
function directionOf(heights: number[]): Direction {
  return Math.max(...heights) - MIDDLE > MIDDLE - Math.min(...heights) ? -1 : 1;
}

function write(stretch: Stretch, heightOf: Height): Mark[] {
  const marks = LINES.map(y => across(0, stretch.right, y, PEN.staff));
  const stemmed = new Map<PlacedNote, { direction: Direction; tip?: Point }>();

  for (const group of runsOf(stretch.notes, ({ note }) => note.beam)) {
    const [{ note, plain }] = group;
    const direction = directionOf(group.map(placed => heightOf(placed.note)));
    const stemming = {
      direction,
      length: STEM.length,
      scale: scaleOf(note),
      reach: MIDDLE,
    };
    const stems = group.map(placed => ({
      ...placed,
      x: placed.x - direction * (halfHead(placed, placed.note) - PEN.stem / 2),
      y: heightOf(placed.note),
    }));
    const tipAt = tipsOf(stems, stemming);
    stems.forEach(({ x, y }, at) => {
      const tip = plain < WHOLE ? { x, y: tipAt(x) } : undefined;
      stemmed.set(group[at], { direction, tip });
      marks.push(
        ...drawHead(
          group[at],
          y,
          group.length === 1 && plain < 1 && direction < 0,
        ),
      );
    });
    if (plain < WHOLE) {
      const inset = note.manner === 'spoken' ? STEM.insetOnCross : STEM.inset;
      marks.push(...drawStems(stems, stemming, inset));
    }
  }

  const curves = drawCurves(stretch, {
    sideOf: notes =>
      notes.every(placed => stemmed.get(placed)!.direction < 0) ? 1 : -1,
    tie: (placed, side, end) => ({
      x:
        placed.x +
        end * (halfHead(placed, placed.note) + GAP.tie) +
        (end > 0 ? dotWidth(placed) : 0),
      y: heightOf(placed.note) + side * CURVE.tie,
    }),
    slur(placed, side) {
      const { direction, tip } = stemmed.get(placed)!;
      const { tiedFrom, tiedTo } = placed.note;
      const away = tiedFrom || tiedTo ? CURVE.slurOverTie : CURVE.slur;
      return tip && direction === side
        ? { x: tip.x, y: tip.y + side * CURVE.slurOverStem }
        : { x: placed.x, y: heightOf(placed.note) + side * away };
    },
  });
  return [...marks, ...curves];
}

function openingOf({ key: { fifths }, octaveClef }: Sheet): Scribe['opening'] {
  const left = CLEF.x + GLYPHS.gClef.width + CLEF.after;
  const signs = (fifths > 0 ? SHARPS : FLATS)
    .slice(0, Math.abs(fifths))
    .map((y, at) =>
      glyph(accidentalFor(Math.sign(fifths)), left + at * SIGN_PITCH, y),
    );
  return {
    marks: [glyph(octaveClef ? 'gClef8vb' : 'gClef', CLEF.x, CLEF.y), ...signs],
    width: left + signs.length * SIGN_PITCH + (fifths ? GAP.accidental : 0),
  };
}

export function notationScribe(sheet: Sheet): Scribe {
  const top = TOP_STEP - (sheet.octaveClef ? LETTERS.length : 0);
  const heightOf: Height = ({ step, manner }) =>
    manner === 'spoken' ? MIDDLE : (top - step) / 2;
  return {
    height: LINES.length - 1,
    restSpace: { top: MIDDLE - 1, bottom: MIDDLE },
    opening: openingOf(sheet),
    roomFor(value, note): Room {
      const flagged =
        value.plain < 1 && note.beam === undefined && heightOf(note) > MIDDLE;
      const half = halfHead(value, note);
      return {
        left: half + accidentalWidth(note),
        right: half + dotWidth(value) + (flagged ? FLAG_WIDTH : 0),
      };
    },
    write: stretch => write(stretch, heightOf),
  };
}
