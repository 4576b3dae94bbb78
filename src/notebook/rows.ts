/** Every line's place in the Notebook. It is worked out, not measured, so that any line can be scrolled to or drawn at once. */
import { sum } from '../arithmetic';
import { SIZE, SPACE } from '../theme/measures';
import { TYPE } from '../theme/type';
import { engrave, type Stave } from './engrave';
import type { MelodyLine } from './melodyLines';
import { scaledType, type Paper } from './usePaper';

const MONO_EMS = 0.61;
/** The letters of a line's number. */
const NUMBER_LETTERS = 3;

/** From the top: the section's heading if the line opens one, its number and actions, and its staves. */
export type Row = {
  line: MelodyLine;
  staves: Stave[];
  top: number;
  height: number;
  headingHeight: number;
  /** The actions are one under another, since they don't fit side by side. */
  stacked: boolean;
  actionsHeight: number;
};

export function heightOf(staves: Stave[], paper: Paper): number {
  return (staves[staves.length - 1].system + 1) * paper.systemHeight;
}

function fitSideBySide(labels: string[], paper: Paper): boolean {
  const letter =
    MONO_EMS * scaledType('caps', paper.fontScale).fontSize +
    TYPE.caps.style.letterSpacing!;
  const letters = NUMBER_LETTERS + sum(labels.map(label => label.length));
  const trimmings = labels.length * (SIZE.smallIcon + SPACE.xs + SPACE.md);
  return (
    letters * letter + trimmings - SPACE.md <=
    paper.pages[paper.pages.length - 1].width
  );
}

export function layOutRows(
  lines: MelodyLine[],
  paper: Paper,
  actionLabels: string[],
): Row[] {
  const stacked = !fitSideBySide(actionLabels, paper);
  const actionsHeight = SIZE.target * (stacked ? actionLabels.length : 1);
  const heading = SPACE.sm + scaledType('heading', paper.fontScale).lineHeight;
  let bottom = 0;
  return lines.map(line => {
    const staves = engrave(line.dots, paper);
    const headingHeight = line.opens ? heading : 0;
    const height =
      headingHeight + actionsHeight + heightOf(staves, paper) + SPACE.sm;
    const top = bottom;
    bottom += height;
    return { line, staves, top, height, headingHeight, stacked, actionsHeight };
  });
}
