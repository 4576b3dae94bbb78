/** What stands over the staff: chord symbols, section marks and the tempo. Each is set rightwards from a point on its baseline. */
import { chordName } from '../sheet/spelling';
import type { ChordSymbol, SectionMark, Sheet } from '../sheet/sheet';
import { sectionName, swingName } from '../wording';
import {
  accidentalFor,
  across,
  glyph,
  GLYPHS,
  lettering,
  PEN,
  upright,
} from './marks';
import type { GlyphName, Mark, Point, Setting } from './marks';

/** Sizes, against the lyrics'. */
const SIZES = { chord: 1.05, section: 0.9, tempo: 1 };
/** A heading is made smaller rather than take more than this share of a system. */
const WIDEST = { chord: 0.4, section: 0.8, tempo: 1 };
/** The rest are in ems. A sign's `scale` is the size of its staff space. */
const FLAT = { name: accidentalFor(-1), scale: 0.3, lift: 0.3 };
const SHARP = { name: accidentalFor(1), scale: 0.27, lift: 0.46 };
const QUARTER = { name: 'metNoteQuarterUp', scale: 0.3, lift: 0.15 } as const;
const SIGN_MARGIN = 0.05;
const BOX = { side: 0.4, above: 0.95, below: 0.35 };

type Piece = string | { name: GlyphName; scale: number; lift: number };
export type Heading = { marks: Mark[]; width: number; size: number };

function setRow(
  kind: keyof typeof SIZES,
  pieces: Piece[],
  { x, y }: Point,
  setting: Setting,
): Heading {
  const lefts = [0];
  for (const piece of pieces) {
    const ems =
      typeof piece === 'string'
        ? setting.measure(piece, 'bold')
        : GLYPHS[piece.name].width * piece.scale + 2 * SIGN_MARGIN;
    lefts.push(lefts[lefts.length - 1] + ems);
  }
  const ems = lefts[pieces.length];
  const size = Math.min(
    SIZES[kind] * setting.textSize,
    (WIDEST[kind] * setting.width) / ems,
  );
  const marks = pieces.flatMap((piece, at) => {
    const left = x + lefts[at] * size;
    if (typeof piece !== 'string') {
      const { name, scale, lift } = piece;
      return glyph(
        name,
        left + SIGN_MARGIN * size,
        y - lift * size,
        scale * size,
      );
    }
    return piece.trim()
      ? lettering(setting, piece, { x: left, y, size, face: 'bold' })
      : [];
  });
  return { marks, width: ems * size, size };
}

export function setChord(
  chord: ChordSymbol,
  at: Point,
  setting: Setting,
): Heading {
  const pieces = chordName(chord)
    .split(/([#b])/)
    .map(piece => (piece === '#' ? SHARP : piece === 'b' ? FLAT : piece));
  return setRow('chord', pieces, at, setting);
}

export function setTempo(sheet: Sheet, at: Point, setting: Setting): Heading {
  const swing = swingName(sheet);
  const pieces = [
    ...(swing ? [swing, '  '] : []),
    QUARTER,
    ' ',
    `= ${sheet.tempo}`,
  ];
  return setRow('tempo', pieces, at, setting);
}

export function setSection(
  section: SectionMark,
  { x, y }: Point,
  setting: Setting,
): Heading {
  const side = BOX.side * SIZES.section * setting.textSize;
  const { marks, width, size } = setRow(
    'section',
    [sectionName(section)],
    { x: x + side, y },
    setting,
  );
  const right = x + width + 2 * side;
  const [top, bottom] = [y - BOX.above * size, y + BOX.below * size];
  const box = [
    ...[top, bottom].map(edge => across(x, right, edge, PEN.stem)),
    upright(x + PEN.stem / 2, top, bottom, PEN.stem),
    upright(right - PEN.stem / 2, top, bottom, PEN.stem),
  ];
  return { marks: [...marks, ...box], width: right - x, size };
}
