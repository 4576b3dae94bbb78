/** Draws one system: the staff first, and then each row of words clear of what is already there. */
import { isSilent, type Bar, type Sheet } from '../sheet/sheet';
import { CHORD_INSET, type Column } from './columns';
import { setChord, setSection, setTempo } from './headings';
import { drawLyrics } from './lyrics';
import { bottomOf, lettering, topOf, type Mark, type Setting } from './marks';
import { runsOf, type Scribe, type Stretch } from './scribe';
import { drawBarLine, drawLongRest, drawMetre, drawRest } from './signs';

const BAR_NUMBER = { x: 0, y: -2, size: 1.5 };
/** Words keep at least this far from the staff, and this far from its notes. */
const FROM_STAFF = 0.9;
const FROM_NOTES = 0.4;
/** From a row's baseline down to the row below it, in ems of the lyrics. */
const ROW_GAP = { chords: 0.35, sections: 0.5, tempo: 0.6 };

export type PlacedColumn = Column & { x: number };

/** A bar, or as much of one as lies on a system. */
export type PlacedBar = { bar: Bar; left: number; right: number };

export type System = {
  marks: Mark[];
  /** How far the marks reach, from the staff's top line. */
  top: number;
  bottom: number;
  bars: PlacedBar[];
  /** Where each moment lies, from the first note to the system's end. */
  stops: { beat: number; x: number }[];
};

export type Desk = { sheet: Sheet; scribe: Scribe; setting: Setting };

/** `next` opens the following system. */
export type Line = Omit<Stretch, 'notes'> & {
  columns: PlacedColumn[];
  next: Column;
};

function barsOf({ columns, right }: Line): PlacedBar[] {
  return runsOf(columns, ({ bar }) => bar).map((run, at, runs) => {
    const [{ bar, beat, line, x }] = run;
    return {
      bar: {
        ...bar,
        beat,
        opens: line && bar.opens,
        entries: run.flatMap(({ entry }) => entry ?? []),
        chords: run.flatMap(({ chord }) => chord ?? []),
      },
      left: at === 0 ? 0 : x,
      right: runs[at + 1]?.[0].x ?? right,
    };
  });
}

/** A bar's rest stands in its middle. */
function drawRests(line: Line, bars: PlacedBar[], scribe: Scribe): Mark[] {
  return line.columns.flatMap(({ entry, bar, x }) => {
    if (!entry || entry.note) {
      return [];
    }
    const placed = bars.find(each => each.bar.number === bar.number)!;
    const [left, right] = [Math.max(placed.left, line.left), placed.right];
    return bar.count > 1
      ? drawLongRest(bar.count, left, right, scribe)
      : drawRest(entry, isSilent(bar) ? (left + right) / 2 : x, scribe);
  });
}

function drawBarLines({ columns, next, right }: Line, scribe: Scribe): Mark[] {
  return [...columns.slice(1), { ...next, x: right }].flatMap(({ line, x }) =>
    line ? drawBarLine(line, x, scribe) : [],
  );
}

/** The clef and key, with the metre on the first system and the bar's number on the others. */
function drawOpening(
  { beat, line, bar }: Column,
  { sheet, scribe, setting }: Desk,
): Mark[] {
  if (beat === 0) {
    return [...scribe.opening.marks, ...drawMetre(sheet.beatsPerBar, scribe)];
  }
  const number = lettering(setting, String(bar.number), BAR_NUMBER);
  return line ? [...scribe.opening.marks, number] : scribe.opening.marks;
}

export function drawSystem(line: Line, desk: Desk): System {
  const { sheet, scribe, setting } = desk;
  const { columns, next, right } = line;
  const bars = barsOf(line);
  const notes = columns.flatMap(({ entry, x }) =>
    entry?.note ? [{ ...entry, note: entry.note, x }] : [],
  );
  const stretch = { ...line, notes };
  const over = (row: keyof typeof ROW_GAP, ...below: Mark[][]): number =>
    topOf(below.flat(), -FROM_STAFF) - ROW_GAP[row] * setting.textSize;

  const opening = drawOpening(columns[0], desk);
  const music = [
    ...scribe.write(stretch),
    ...drawRests(line, bars, scribe),
    ...drawBarLines(line, scribe),
  ];
  const lyricsTop = bottomOf(music, scribe.height + FROM_STAFF) + FROM_NOTES;
  let lyrics = drawLyrics(stretch, lyricsTop, setting);
  if (lyrics.some(mark => mark.kind === 'text' && mark.x < line.left)) {
    lyrics = drawLyrics(stretch, bottomOf(opening, lyricsTop), setting);
  }

  const chordsY = over('chords', music);
  const chords = columns.flatMap(({ chord, x }) =>
    chord
      ? setChord(chord, { x: x - CHORD_INSET, y: chordsY }, setting).marks
      : [],
  );
  const sections = bars.flatMap(({ bar: { opens }, left: x }) =>
    opens
      ? setSection(
          opens,
          { x, y: over('sections', opening, music, chords) },
          setting,
        ).marks
      : [],
  );
  const tempo =
    columns[0].beat === 0
      ? setTempo(sheet, { x: 0, y: over('tempo', sections) }, setting).marks
      : [];

  const marks = [tempo, sections, opening, chords, music, lyrics].flat();
  return {
    marks,
    top: topOf(marks, 0),
    bottom: bottomOf(marks, 0),
    bars,
    stops: [
      ...columns
        .filter(column => !column.line)
        .map(({ beat, x }) => ({ beat, x })),
      { beat: next.beat, x: right },
    ],
  };
}
