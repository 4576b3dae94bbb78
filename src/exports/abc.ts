/** A song's melody, chords and lyrics in ABC notation, version 2.1. */
import { Chord as Chords, Interval as Intervals } from 'tonal';
import type { Score } from '../music/score/score';
import type { Work } from '../music/work';
import { oneLine } from '../notation/oneLine';
import { lyricOn } from '../notation/sheet/sheet';
import type { Bar, Entry, Sheet, WrittenNote } from '../notation/sheet/sheet';
import { chordName, LETTERS, signedAlter } from '../notation/sheet/spelling';
import { writeSheet } from '../notation/sheet/writeSheet';
import { sectionName, swingName } from '../notation/wording';
import { AI_COMMENT } from './marker';

/** The unit length is an eighth note. */
const UNITS_PER_BEAT = 2;
const SYSTEM = { bars: 4, crowded: 18 };
const ACCIDENTALS = ['__', '_', '=', '^', '^^'];
/** Capitals are the octave from middle C, and small letters the one above. */
const CAPITALS_OCTAVE = 4;

const SPECIAL_IN_TEXT = /[\\%]|&(?=\S)|^[|:]/g;
const SPECIAL_IN_LYRICS = /[\\%&_*~|]|^[+:]/g;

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
  const signs = notes.map(entry => {
    const lyric = entry.note?.lyric;
    if (!lyric || (lyric.hyphen && lyric.beat < notes[0].beat)) {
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
  });
  // abc2midi takes UTF-8 for Big5 and may swallow the byte after it, so that byte is one to spare.
  return signs
    .join('')
    .trim()
    .replace(/[^ -~] /g, '$& ')
    .replace(/[^ -~]$/, '$& |');
}

/** A section starts a new system. */
function systemsOf(bars: Bar[]): Bar[][] {
  const systems: Bar[][] = [];
  for (const bar of bars) {
    const system = systems.at(-1) ?? [];
    const crowded =
      system.length % 2 === 0 &&
      system.flatMap(({ entries }) => entries).length >= SYSTEM.crowded;
    if (bar.opens || crowded || system.length === SYSTEM.bars) {
      systems.push([bar]);
    } else {
      system.push(bar);
    }
  }
  return systems;
}

/** abc2midi wants lyrics under every line of text, so a wordless system joins the line before it, after a $. */
function bodyOf(sheet: Sheet): string[] {
  const sung = sheet.bars.some(({ entries }) => entries.some(lyricOn));
  const lines: { music: string; notes: Entry[] }[] = [];
  for (const bars of systemsOf(sheet.bars)) {
    const [{ opens }] = bars;
    const mark = opens ? `"^${sectionName(opens)}"` : '';
    const music = `${mark}${bars.map(bar => musicOf(bar, sheet)).join(' ')}`;
    const notes = bars.flatMap(({ entries }) =>
      entries.filter(({ note }) => note),
    );
    const last = lines.at(-1);
    if (!last || notes.some(lyricOn) || (!sung && notes.length > 0)) {
      lines.push({ music, notes });
    } else {
      last.music += `$ ${music}`;
      last.notes.push(...notes);
    }
  }
  return lines.flatMap(({ music, notes }) =>
    notes.some(lyricOn) ? [music, `w:${lyricsOf(notes)}`] : music,
  );
}

/** Players are told each kind of chord, and not to strum them: their stock accompaniment is not the song's band. */
function playingOf({ bars }: Sheet): string[] {
  const qualities = bars.flatMap(({ chords }) =>
    chords.map(({ quality }) => quality),
  );
  const definitions = [...new Set(qualities)].filter(Boolean).map(quality => {
    const semitones = Chords.get(`C${quality}`).intervals.map(
      Intervals.semitones,
    );
    return `%%MIDI chordname ${quality} ${semitones.join(' ')}`;
  });
  return [...definitions, '%%MIDI gchordoff'];
}

export function* writeAbc(score: Score): Work<string> {
  const sheet = yield* writeSheet(score, { cues: false, cutAtChords: true });
  const { key, octaveClef, beatsPerBar, tempo } = sheet;
  const swing = swingName(sheet);
  return [
    '%abc-2.1',
    'X:1',
    `T:${oneLine(score.title).replace(SPECIAL_IN_TEXT, escaped)}`,
    `% ${AI_COMMENT}`,
    `M:${beatsPerBar}/4`,
    'L:1/8',
    `Q:${swing ? `"${swing}" ` : ''}1/4=${tempo}`,
    `K:${key.tonic}${key.mode === 'minor' ? 'm' : ''}${octaveClef ? ' clef=treble-8' : ''}`,
    ...playingOf(sheet),
    ...bodyOf(sheet),
    '',
  ].join('\n');
}
