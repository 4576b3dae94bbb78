/** A sheet as a row of columns: one for each bar line, and one for each moment at which something starts. */
import type { Work } from '../../music/work';
import { isSilent, lyricOn } from '../sheet/sheet';
import type { Bar, ChordSymbol, Entry, Sheet } from '../sheet/sheet';
import { setChord, setSection } from './headings';
import { roomForLyric } from './lyrics';
import type { Setting } from './marks';
import type { Room, Scribe } from './scribe';
import {
  BAR_LINE_WIDTH,
  halfRest,
  REST_DOT_WIDTH,
  type BarLine,
} from './signs';

/** A quarter note would like this much room, and a note twice as long about half as much again. */
const SPRING = { quarter: 3.7, power: 0.55 };
const PADDING = { note: 0.65, tie: 1.7, beforeBarLine: 0.3, afterBarLine: 1.2 };
const LONG_REST_WIDTH = 13;
const CHORD_GAP_EMS = 0.6;
/** A chord symbol starts this far left of the middle of its note. */
export const CHORD_INSET = 0.7;
const ORIGIN = { x: 0, y: 0 };

/** Things in one lane must not overlap, but may pass over and under those in the others. */
export const LANES = ['music', 'lyrics', 'chords', 'sections', 'bars'] as const;
export type Lane = (typeof LANES)[number];

export type Column = {
  beat: number;
  /** A bar line belongs to the bar that it opens. */
  bar: Bar;
  line?: BarLine;
  entry?: Entry;
  chord?: ChordSymbol;
  rooms: Partial<Record<Lane, Room>>;
  /** The room that it would like before the next column. */
  spring: number;
};

/** Silent bars become one, as far as the next chord or section. */
function joinSilences(bars: Bar[]): Bar[] {
  const joined: Bar[] = [];
  for (const bar of bars) {
    const last = joined.at(-1);
    const adds = bar.opens || bar.chords.length > 0 || !isSilent(bar);
    if (
      !adds &&
      last &&
      isSilent(last) &&
      last.chords.every(({ beat }) => beat === last.beat)
    ) {
      last.count++;
    } else {
      joined.push({ ...bar });
    }
  }
  return joined;
}

function lineColumn(
  line: BarLine,
  beat: number,
  bar: Bar,
  setting: Setting,
): Column {
  const section = bar.opens && setSection(bar.opens, ORIGIN, setting);
  const least = Math.max(setting.leastBar, bar.count > 1 ? LONG_REST_WIDTH : 0);
  return {
    beat,
    bar,
    line,
    spring: 0,
    rooms: {
      music: {
        left: BAR_LINE_WIDTH[line] + PADDING.beforeBarLine,
        right: PADDING.afterBarLine,
      },
      sections: section && { left: 0, right: section.width + PADDING.note },
      bars: { left: 0, right: least },
    },
  };
}

function roomForEntry(entry: Entry, scribe: Scribe): Room {
  const dot = entry.beats > entry.plain ? REST_DOT_WIDTH : 0;
  const { left, right } = entry.note
    ? scribe.roomFor(entry, entry.note)
    : { left: halfRest(entry), right: halfRest(entry) + dot };
  return {
    left,
    right: right + (entry.note?.tiedTo ? PADDING.tie : PADDING.note),
  };
}

function roomForChord(chord: ChordSymbol, setting: Setting): Room {
  const { width, size } = setChord(chord, ORIGIN, setting);
  return {
    left: CHORD_INSET,
    right: width - CHORD_INSET + CHORD_GAP_EMS * size,
  };
}

/** An entry, and each chord that changes while it lasts. They share its room by their lengths. */
function entryColumns(
  whole: Entry,
  bar: Bar,
  scribe: Scribe,
  setting: Setting,
): Column[] {
  const end = whole.beat + whole.beats;
  const changes = bar.chords
    .map(({ beat }) => beat)
    .filter(beat => beat > whole.beat && beat < end);
  const perBeat = SPRING.quarter * whole.beats ** (SPRING.power - 1);
  return [whole.beat, ...changes].map((beat, at) => {
    const entry = at === 0 ? whole : undefined;
    const chord = bar.chords.find(each => each.beat === beat);
    const lyric = entry && lyricOn(entry);
    return {
      beat,
      bar,
      entry,
      chord,
      spring: perBeat * ((changes[at] ?? end) - beat),
      rooms: {
        music: entry && roomForEntry(entry, scribe),
        lyrics: lyric && roomForLyric(lyric, setting),
        chords: chord && roomForChord(chord, setting),
      },
    };
  });
}

/** The last column is the final bar line. Yields after each entry, because measuring a syllable may shape it. */
export function* buildColumns(
  sheet: Sheet,
  scribe: Scribe,
  setting: Setting,
): Work<Column[]> {
  const bars = joinSilences(sheet.bars);
  const columns: Column[] = [];
  for (const bar of bars) {
    columns.push(
      lineColumn(bar.opens ? 'double' : 'single', bar.beat, bar, setting),
    );
    for (const entry of bar.entries) {
      columns.push(...entryColumns(entry, bar, scribe, setting));
      yield;
    }
  }
  const endBeat = sheet.bars.length * sheet.beatsPerBar;
  return [
    ...columns,
    lineColumn('final', endBeat, bars[bars.length - 1], setting),
  ];
}
