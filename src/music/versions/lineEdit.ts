/** New words on one line's melody. The line keeps its span, and nothing else in the Score changes. */
import { Problem } from '../../problem';
import { excessWarning } from '../composer/excess';
import type { Metre } from '../composer/metre';
import type { Pronouncer } from '../lyrics/pronouncer';
import { countSyllables } from '../lyrics/rhyme';
import { isInstrumental } from '../score/instrumental';
import { MAX_LYRICS_LENGTH } from '../score/limits';
import type { Line, Score, SungNote, Word } from '../score/score';
import { mostSyllables } from './room';
import { respell, respellingsIn, type Respelling } from './soundsLike';
import { underlay } from './underlay';

export type LineEdit = {
  kind: 'lineEdit';
  /** Its place in `linesOf`, from 0. */
  line: number;
  text: string;
  /** Added to the spellings that the line already has. */
  soundsLike: Respelling[];
};

export function linesOf({ sections }: Score): Line[] {
  return sections.flatMap(section => section.lines);
}

/** Throws a Problem unless the line exists and has a melody. */
export function sungLine(score: Score, index: number): Line {
  if (isInstrumental(score)) {
    throw new Problem('versions.noLines');
  }
  const lines = linesOf(score);
  const number = index + 1;
  if (!lines[index]) {
    throw new Problem('notebook.noSuchLine', { number, last: lines.length });
  }
  if (lines[index].notes.length === 0) {
    throw new Problem('notebook.noMelody', { number });
  }
  return lines[index];
}

/** The edited line as it would be sung, whether or not it fits. */
export function readEdit(
  score: Score,
  edit: LineEdit,
  pronouncer: Pronouncer,
): Omit<Line, 'notes'> {
  if (edit.text.length > MAX_LYRICS_LENGTH) {
    throw new Problem('music.lyricsTooLong', { max: MAX_LYRICS_LENGTH });
  }
  const text = edit.text
    .split(/[\r\n]+/)
    .filter(Boolean)
    .join(' ');
  const respellings = [
    ...respellingsIn(sungLine(score, edit.line).words),
    ...edit.soundsLike,
  ];
  const words = pronouncer
    .words(text)
    .map(word => respell(word, respellings, pronouncer));
  return { text, words };
}

/** Each new syllable takes the notes of the one that it replaces. */
function syllableForSyllable(old: Line, words: readonly Word[]): SungNote[] {
  const syllables = words.flatMap((word, wordIndex) =>
    word.syllables.map((_, syllableIndex) => ({ wordIndex, syllableIndex })),
  );
  return old.notes.map(note => {
    const before = countSyllables(old.words.slice(0, note.wordIndex));
    return { ...note, ...syllables[before + note.syllableIndex] };
  });
}

/** The words must fit. */
export function withWords(
  metre: Metre,
  old: Line,
  lyric: Parameters<typeof underlay>[2],
): Line {
  const { text, words } = lyric;
  const notes =
    countSyllables(words) === countSyllables(old.words)
      ? syllableForSyllable(old, words)
      : underlay(metre, old.notes, lyric);
  return { ...old, text, words, notes };
}

export function editLine(
  score: Score,
  edit: LineEdit,
  pronouncer: Pronouncer,
): Score {
  const old = sungLine(score, edit.line);
  const { text, words } = readEdit(score, edit, pronouncer);
  if (words.length === 0) {
    throw new Problem('notebook.emptyLine');
  }
  const excess = excessWarning(words, mostSyllables(score, old.notes));
  if (excess) {
    throw excess;
  }
  const edited = withWords(score, old, { text, words });

  let index = 0;
  return {
    ...score,
    sections: score.sections.map(section => ({
      ...section,
      lines: section.lines.map(line => (index++ === edit.line ? edited : line)),
    })),
  };
}
