/** Lays a Score out as a lead sheet. It is pure, and the screen and the PDF only draw what it returns. */
import type { Score } from '../../music/score/score';
import type { Work } from '../../music/work';
import { finger, type Fret } from '../sheet/fingering';
import type { Sheet, WrittenNote } from '../sheet/sheet';
import { writeSheet } from '../sheet/writeSheet';
import type { Staff } from '../staff';
import { chooseBreaks } from './breaks';
import { buildColumns, type Column } from './columns';
import type { Setting } from './marks';
import { notationScribe } from './notation';
import { METRE_WIDTH } from './signs';
import { fill, justify } from './spacing';
import { drawSystem, type System } from './system';
import { tablatureScribe } from './tablature';

/** The last system is left short if, at this stretch, it fills less than this share of the width. */
const LAST_SYSTEM = { stretch: 1.5, share: 0.6 };

export type Engraving = {
  sheet: Sheet;
  systems: System[];
  staffHeight: number;
  /** Of tablature, by each note's beat. */
  frets?: Map<number, Fret>;
};

function nearestNote(
  columns: Column[],
  from: number,
  step: -1 | 1,
): WrittenNote | undefined {
  let at = from;
  while (at in columns && !columns[at].entry?.note) {
    at += step;
  }
  return columns[at]?.entry?.note;
}

export function* engrave(
  score: Score,
  staff: Staff,
  setting: Setting,
): Work<Engraving> {
  const sheet = yield* writeSheet(score, { cues: true, cutAtChords: false });
  const frets = staff === 'tablature' ? yield* finger(sheet.bars) : undefined;
  const scribe = frets
    ? tablatureScribe(frets, setting)
    : notationScribe(sheet);
  const all = yield* buildColumns(sheet, scribe, setting);
  const startOf = (at: number): number =>
    scribe.opening.width + (at === 0 ? METRE_WIDTH : 0);
  const breaks = yield* chooseBreaks(all, startOf, setting.width);

  const systems: System[] = [];
  for (const [nth, to] of breaks.slice(1).entries()) {
    const from = breaks[nth];
    const [columns, next, left] = [all.slice(from, to), all[to], startOf(from)];
    const easy = fill(columns, left, LAST_SYSTEM.stretch).widthBefore(next);
    const short =
      next.line === 'final' && easy < LAST_SYSTEM.share * setting.width;
    const right = short ? easy : setting.width;
    const places = justify(columns, next, left, right);
    const line = {
      columns: columns.map((column, at) => ({ ...column, x: places[at] })),
      next,
      left,
      right,
      before: nearestNote(all, from - 1, -1),
      after: nearestNote(all, to, 1),
    };
    systems.push(drawSystem(line, { sheet, scribe, setting }));
    yield;
  }
  return { sheet, systems, staffHeight: scribe.height, frets };
}
