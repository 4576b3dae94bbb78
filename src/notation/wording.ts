/** The words that a sheet carries besides its lyrics, and those that a screen reader hears for it. */
import { Chord as Chords, Note as Notes } from 'tonal';
import { i18n } from '../i18n';
import type { Fret } from './sheet/fingering';
import {
  lyricOn,
  WHOLE,
  type Bar,
  type ChordSymbol,
  type Entry,
  type SectionMark,
  type Sheet,
} from './sheet/sheet';
import { chordName, LETTERS } from './sheet/spelling';

const ALTERS = [
  'doubleFlat',
  'flat',
  'natural',
  'sharp',
  'doubleSharp',
] as const;
const VALUES = [
  'whole',
  'half',
  'quarter',
  'eighth',
  'sixteenth',
  'thirtySecond',
  'sixtyFourth',
] as const;

export function sectionName({ kind, number }: SectionMark): string {
  const name = i18n.t(
    kind === 'interlude' ? 'notation.interlude' : `common.sections.${kind}`,
  );
  return number ? i18n.t('notation.numbered', { name, number }) : name;
}

export function swingName({ swing }: Sheet): string | undefined {
  return swing && i18n.t(`notation.swing.${swing}`);
}

function sayPitch(step: number, alter: number): string {
  return i18n.t(`notation.pitches.${ALTERS[alter + 2]}`, {
    letter: LETTERS[step % LETTERS.length],
  });
}

function sayName(name: string): string {
  const { step, alt } = Notes.get(name);
  return sayPitch(step, alt);
}

function sayChord(chord: ChordSymbol): string {
  const kind = Chords.get(chordName(chord)).type || chord.quality;
  const name = `${sayName(chord.root)} ${kind}`;
  return chord.bass
    ? i18n.t('notation.said.over', { name, bass: sayName(chord.bass) })
    : name;
}

function sayEntry({ beats, plain, note }: Entry, fret?: Fret): string {
  const name = i18n.t(`notation.values.${VALUES[Math.log2(WHOLE / plain)]}`);
  const value = beats > plain ? i18n.t('notation.said.dotted', { name }) : name;
  if (!note || note.tiedFrom || note.manner === 'spoken') {
    const kind = !note ? 'rest' : note.tiedFrom ? 'tied' : 'spoken';
    return i18n.t(`notation.said.${kind}`, { value });
  }
  return fret
    ? i18n.t('notation.said.fret', {
        string: fret.string,
        fret: fret.fret,
        value,
      })
    : i18n.t('notation.said.note', {
        pitch: sayPitch(note.step, note.alter),
        value,
      });
}

/** The words come first, so that a listener can move on as soon as they know the place. */
export function sayBar(bar: Bar, frets?: Map<number, Fret>): string {
  const { number, count, opens, entries, chords } = bar;
  return [
    count > 1
      ? i18n.t('notation.said.restingBars', {
          number,
          last: number + count - 1,
        })
      : i18n.t('notation.said.bar', { number }),
    opens && sectionName(opens),
    entries.flatMap(entry => lyricOn(entry)?.word ?? []).join(' '),
    chords.length > 0 &&
      i18n.t('notation.said.chords', {
        count: chords.length,
        names: chords.map(sayChord).join(', '),
      }),
    count === 1 &&
      entries.map(entry => sayEntry(entry, frets?.get(entry.beat))).join(', '),
  ]
    .filter(Boolean)
    .join('. ');
}

export function saySheet(sheet: Sheet): string {
  const { key, beatsPerBar, tempo, bars } = sheet;
  const summary = i18n.t('notation.said.sheet', {
    key: i18n.t(`notation.modes.${key.mode}`, { tonic: sayName(key.tonic) }),
    beatsPerBar,
    tempo,
    count: bars.length,
  });
  return [summary, swingName(sheet)].filter(Boolean).join(', ');
}
