/** A song's melody, chords and lyrics in ABC notation, version 2.1. */
import { runAtOnce } from '../music/composer/runAtOnce';
import type { Score } from '../music/score/score';
import { oneLine } from '../notation/oneLine';
import { lyricOn } from '../notation/sheet/sheet';
import type { Bar, Entry, Sheet, WrittenNote } from '../notation/sheet/sheet';
import { chordName, LETTERS, signedAlter } from '../notation/sheet/spelling';
import { writeSheet } from '../notation/sheet/writeSheet';
import { sectionName, swingName } from '../notation/wording';
import { AI_COMMENT } from './marker';

/** The unit length is an eighth note. */
const UNITS_PER_BEAT = 2;
const LINE = { bars: 4, crowded: 18 };
const ACCIDENTALS = ['__', '_', '=', '^', '^^'];
/** Capitals are the octave from middle C, and small letters the one above. */
const CAPITALS_OCTAVE = 4;

const SPECIAL_IN_TEXT = /[\\%&]/g;
const SPECIAL_IN_LYRICS = /[\\%&_*~|+[\]]/g;

function escaped(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

function lengthOf(beats: number): string {
  let below = 1;
  while (!Number.isInteger(beats * UNITS_PER_BEAT * below)) {
    below *= 2;
  }
  const above = beats * UNITS_PER_BEAT * below;
  return (above > 1 ? above : '') + (below > 1 ? `/${below}` : '');
}

function pitchOf(note: WrittenNote, { key, octaveClef }: Sheet): string {
  const { step, alter, accidental, tiedFrom } = note;
  const signed = accidental || (tiedFrom && alter !== signedAlter(key, step));
  const letter = LETTERS[step % LETTERS.length];
  const octave =
    Math.floor(step / LETTERS.length) + Number(octaveClef) - CAPITALS_OCTAVE;
  return (
    (signed ? ACCIDENTALS[alter + 2] : '') +
    (octave > 0
      ? letter.toLowerCase() + "'".repeat(octave - 1)
      : letter + ','.repeat(-octave))
  );
}

/** A space between two notes breaks their beam. */
function musicOf(bar: Bar, sheet: Sheet): string {
  const next: Bar | undefined = sheet.bars[bar.number];
  const around = [
    sheet.bars[bar.number - 2]?.entries.at(-1),
    ...bar.entries,
    next?.entries[0],
  ];
  const written = bar.entries.map(({ beat, beats, note }, at) => {
    const [before, after] = [around[at]?.note, around[at + 2]?.note];
    const shares = (
      other: WrittenNote | undefined,
      what: 'slur' | 'beam',
    ): boolean => note?.[what] !== undefined && note[what] === other?.[what];
    const chord = bar.chords.find(each => each.beat === beat);
    return [
      chord && `"${chordName(chord)}"`,
      shares(after, 'slur') && !shares(before, 'slur') && '(',
      note ? pitchOf(note, sheet) : 'z',
      lengthOf(beats),
      note?.tiedTo && '-',
      shares(before, 'slur') && !shares(after, 'slur') && ')',
      !shares(after, 'beam') && ' ',
    ];
  });
  const barLine = !next ? '|]' : next.opens ? '||' : '|';
  return written.flat().filter(Boolean).join('') + barLine;
}

/** One sign for each written note: its syllable, a hyphen or a low line while that is held, or a star for none. */
function lyricsOf(notes: Entry[]): string {
  return notes
    .map((entry, at) => {
      const lyric = entry.note?.lyric;
      if (!lyric || (!lyricOn(entry) && lyric.beat < notes[0].beat)) {
        return '* ';
      }
      if (!lyricOn(entry)) {
        return lyric.hyphen ? '-' : '_ ';
      }
      const text = lyric.text
        .replace(SPECIAL_IN_LYRICS, escaped)
        .replace(/-/g, '\\-')
        .replace(/ /g, '~');
      return text + (lyric.hyphen ? '-' : ' ');
    })
    .join('')
    .trim();
}

/** A section starts a new line. */
function linesOf(bars: Bar[]): Bar[][] {
  const lines: Bar[][] = [];
  for (const bar of bars) {
    const line = lines.at(-1) ?? [];
    const crowded =
      line.length % 2 === 0 &&
      line.flatMap(({ entries }) => entries).length >= LINE.crowded;
    if (bar.opens || crowded || line.length === LINE.bars) {
      lines.push([bar]);
    } else {
      line.push(bar);
    }
  }
  return lines;
}

export function writeAbc(score: Score): string {
  const sheet = runAtOnce(
    writeSheet(score, { cues: false, cutAtChords: true }),
  );
  const { key, octaveClef, beatsPerBar, tempo, bars } = sheet;
  const swing = swingName(sheet);
  const header = [
    '%abc-2.1',
    'X:1',
    `T:${oneLine(score.title).replace(SPECIAL_IN_TEXT, escaped)}`,
    `% ${AI_COMMENT}`,
    `M:${beatsPerBar}/4`,
    'L:1/8',
    `Q:${swing ? `"${swing}" ` : ''}1/4=${tempo}`,
    // A player's stock accompaniment is not the song's band.
    `K:${key.tonic}${key.mode === 'minor' ? 'm' : ''}${octaveClef ? ' clef=treble-8' : ''}`,
    '%%MIDI gchordoff',
  ];
  const body = linesOf(bars).flatMap(line => {
    const [{ opens }] = line;
    const notes = line.flatMap(({ entries }) =>
      entries.filter(({ note }) => note),
    );
    return [
      (opens ? `"^${sectionName(opens)}"` : '') +
        line.map(bar => musicOf(bar, sheet)).join(' '),
      ...(notes.some(lyricOn) ? [`w:${lyricsOf(notes)}`] : []),
    ];
  });
  return [...header, ...body, ''].join('\n');
}
