/** `song.json`: the Score on the clock, for other programs to read. */
import { Chord, Note } from 'tonal';
import { keyName } from '../music/score/key';
import type { Quality, SectionKind } from '../music/score/proposal';
import type { Score } from '../music/score/score';
import {
  spanOf,
  timeWords,
  type Span,
  type TimedWord,
} from '../music/score/time';
import type { Gains } from '../platform/engine';

export type TimedNote = Span & { pitchMidi: number; wordIndex?: number };
export type TimedLine = {
  text: string;
  words: TimedWord[];
  notes: TimedNote[];
};

/** What a new version of the song is made from. */
export type Makings = {
  /** The same song in beats, with its syllables. */
  score: Score;
  quality: Quality;
  gains: Gains;
  /** The user's sentence and the photo's subject. */
  about: string;
};

export type SongJson = Omit<Score, 'key' | 'sections' | 'chords'> &
  Makings & {
    key: string;
    chords: (Span & { symbol: string; pitchClasses: number[] })[];
    sections: (Span & { kind: SectionKind; lines: TimedLine[] })[];
  };

export function toSongJson(makings: Makings): SongJson {
  const { score } = makings;
  return {
    ...score,
    key: keyName(score.key),
    chords: score.chords.map(chord => ({
      ...spanOf(score, chord),
      symbol: chord.symbol,
      pitchClasses: Chord.get(chord.symbol).notes.map(Note.chroma),
    })),
    sections: score.sections.map(section => ({
      kind: section.kind,
      ...spanOf(score, section),
      lines: section.lines.map(line => ({
        text: line.text,
        words: timeWords(score, line),
        notes: line.notes.map(note => ({
          ...spanOf(score, note),
          pitchMidi: note.pitchMidi,
          wordIndex: note.wordIndex,
        })),
      })),
    })),
    ...makings,
  };
}
