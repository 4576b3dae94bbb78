/** The outlines of the signs that a lead sheet needs, from Bravura, in staff spaces with y downwards. */
import { openFace, packaged } from './places';

/** SMuFL's em is as tall as the staff. */
const SPACES_PER_EM = 4;

/** By their SMuFL names. */
const CODE_POINTS: Record<string, number> = {
  gClef: 0xe050,
  gClef8vb: 0xe052,
  '6stringTabClef': 0xe06d,
  noteheadWhole: 0xe0a2,
  noteheadHalf: 0xe0a3,
  noteheadBlack: 0xe0a4,
  noteheadXWhole: 0xe0a7,
  noteheadXHalf: 0xe0a8,
  noteheadXBlack: 0xe0a9,
  augmentationDot: 0xe1e7,
  flag8thUp: 0xe240,
  flag8thDown: 0xe241,
  flag16thUp: 0xe242,
  flag16thDown: 0xe243,
  flag32ndUp: 0xe244,
  flag32ndDown: 0xe245,
  flag64thUp: 0xe246,
  flag64thDown: 0xe247,
  accidentalFlat: 0xe260,
  accidentalNatural: 0xe261,
  accidentalSharp: 0xe262,
  accidentalDoubleSharp: 0xe263,
  accidentalDoubleFlat: 0xe264,
  restWhole: 0xe4e3,
  restHalf: 0xe4e4,
  restQuarter: 0xe4e5,
  rest8th: 0xe4e6,
  rest16th: 0xe4e7,
  rest32nd: 0xe4e8,
  rest64th: 0xe4e9,
  metNoteQuarterUp: 0xeca5,
  ...Object.fromEntries(
    Array.from({ length: 10 }, (_, digit) => [
      `timeSig${digit}`,
      0xe080 + digit,
    ]),
  ),
};

const LETTERS = {
  moveTo: 'M',
  lineTo: 'L',
  quadraticCurveTo: 'Q',
  bezierCurveTo: 'C',
  closePath: 'Z',
};

const rounded = (value: number): number => Number(value.toFixed(3));

export function musicGlyphs(): object {
  const font = openFace({
    file: packaged('@vexflow-fonts/bravura/bravura.otf'),
  });
  const scale = SPACES_PER_EM / font.unitsPerEm;
  return Object.fromEntries(
    Object.entries(CODE_POINTS).map(([name, codePoint]) => {
      const glyph = font.glyphForCodePoint(codePoint)!;
      const { commands, bbox } = glyph.path.scale(scale, -scale);
      const path = commands
        .map(({ command, args }) => LETTERS[command] + args.map(rounded))
        .join('');
      return [
        name,
        {
          width: rounded(glyph.advanceWidth * scale),
          top: rounded(bbox.minY),
          bottom: rounded(bbox.maxY),
          path,
        },
      ];
    }),
  );
}
