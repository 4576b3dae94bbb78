/** Writes a Score into bars. */
import { chordAt } from '../../music/composer/harmony';
import { feltBeat } from '../../music/composer/metre';
import { withVoice } from '../../music/score/instrumental';
import type { Score } from '../../music/score/score';
import { findVoice } from '../../music/singer/voices';
import type { Work } from '../../music/work';
import { markAccidentals } from './accidentals';
import { markBeams } from './beams';
import { melodyOf, type MelodyNote } from './melody';
import type { Bar, Entry, Sheet, Value, WrittenKey } from './sheet';
import { spellChord, spellNote, writeKey } from './spelling';
import { valuesOf } from './values';

/** Where the off-beat falls, at the least, for each feel to be worth a word. */
const SWING = { light: 0.53, full: 0.61 };

export type Choices = {
  /** Whether the instrument's tune fills the singer's rests. */
  cues: boolean;
  /** Whether a chord that changes during a note or a rest divides it. */
  cutAtChords: boolean;
};

/** Creates bars with section marks and chord symbols. A chord is labelled when it changes, and at each section's start. */
function createEmptyBars(
  score: Score,
  key: WrittenKey,
  endBeat: number,
): Bar[] {
  const { beatsPerBar, sections, chords } = withVoice(score);
  const bars = Array.from(
    { length: Math.ceil(endBeat / beatsPerBar) },
    (_, index): Bar => ({
      number: index + 1,
      beat: index * beatsPerBar,
      count: 1,
      entries: [],
      chords: [],
    }),
  );
  const verses = sections.filter(({ kind }) => kind === 'verse');
  // A sung outro and the instrumental one after it share one mark.
  const markedSections = sections
    .filter(({ beats }) => beats > 0)
    .filter(
      ({ kind }, index, all) =>
        kind !== 'outro' || all[index - 1]?.kind !== 'outro',
    );
  for (const section of markedSections) {
    const isNumbered = section.kind === 'verse' && verses.length > 1;
    bars[section.beat / beatsPerBar].opens = {
      kind:
        section.kind === 'bridge' && section.lines.length === 0
          ? 'interlude'
          : section.kind,
      number: isNumbered ? verses.indexOf(section) + 1 : undefined,
    };
  }
  chords.forEach((chord, index) => {
    const bar = bars[Math.floor(chord.beat / beatsPerBar)];
    const startsSection = bar.opens && chord.beat === bar.beat;
    if (startsSection || chord.symbol !== chords[index - 1]?.symbol) {
      bar.chords.push(spellChord(key, chord));
    }
  });
  return bars;
}

export function* writeSheet(score: Score, choices: Choices): Work<Sheet> {
  const { beatsPerBar, tempo, swing } = score;
  const key = writeKey(score.key);
  const melody = yield* melodyOf(score, choices.cues);
  const ends = [...score.sections, ...melody.slice(-1)].map(
    ({ beat, beats }) => beat + beats,
  );
  const bars = createEmptyBars(score, key, Math.max(...ends));
  const barAt = (beat: number): Bar => bars[Math.floor(beat / beatsPerBar)];
  const enter = (entry: Entry): number => barAt(entry.beat).entries.push(entry);

  function cut(kind: 'note' | 'rest', from: number, to: number): Value[] {
    if (from >= to) {
      return [];
    }
    const bar = barAt(from);
    const change = bar.chords.find(
      ({ beat }) => choices.cutAtChords && beat > from,
    );
    const stop = Math.min(to, change?.beat ?? bar.beat + beatsPerBar);
    return [...valuesOf(kind, from, stop, beatsPerBar), ...cut(kind, stop, to)];
  }

  function write({
    beat,
    beats,
    pitchMidi,
    manner,
    lyric,
    slur,
  }: MelodyNote): void {
    const chord = spellChord(
      key,
      chordAt(score.chords, feltBeat({ beat, beats })),
    );
    const pitch = spellNote(key, chord, pitchMidi);
    cut('note', beat, beat + beats).forEach((value, at, { length }) => {
      const ties = { tiedFrom: at > 0, tiedTo: at < length - 1 };
      enter({
        ...value,
        note: { ...pitch, ...ties, manner, lyric, slur, accidental: false },
      });
      if (lyric) {
        lyric.lastBeat = value.beat;
      }
    });
  }

  let written = 0;
  for (const note of melody) {
    cut('rest', written, note.beat).forEach(enter);
    write(note);
    written = note.beat + note.beats;
    yield;
  }
  cut('rest', written, bars.length * beatsPerBar).forEach(enter);
  for (const [at, bar] of bars.entries()) {
    markAccidentals(key, bar, bars[at - 1]);
    markBeams(bar, beatsPerBar);
    yield;
  }

  return {
    key,
    octaveClef: findVoice(score.voiceId)?.register === 'lower',
    beatsPerBar,
    tempo,
    swing: (['full', 'light'] as const).find(feel => swing >= SWING[feel]),
    bars,
  };
}
