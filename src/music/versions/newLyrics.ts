/** Other words on the whole melody, line for line. */
import { Problem } from '../../problem';
import { hasWords, readStanzas, type Lyric } from '../composer/brief';
import { excessInLine } from '../composer/excess';
import { splitPoem } from '../lyrics/passages';
import type { Pronouncer } from '../lyrics/pronouncer';
import { countSyllables } from '../lyrics/rhyme';
import { MAX_LYRICS_LENGTH } from '../score/limits';
import type { Line, Score } from '../score/score';
import type { Work } from '../work';
import { linesOf, withWords } from './lineEdit';
import { placeLines, type Row } from './placeLines';
import { mostSyllables } from './room';
import { hasNotes, writtenSections } from './songOf';
import { respell, respellingsIn } from './soundsLike';

/** The song's words without their repeats, as `setLyrics` reads them back. */
export function lyricsOf(score: Score): string {
  return writtenSections(score)
    .map(({ kind, lines }) => {
      const heading = `[${kind[0].toUpperCase()}${kind.slice(1)}]`;
      return [heading, ...lines.map(({ text }) => text)].join('\n');
    })
    .join('\n\n');
}

function oldRows(score: Score): (Row & { line: Line })[] {
  const written = writtenSections(score).flatMap(({ lines }) => lines);
  const firsts = new Map(written.reverse().map(line => [line.text, line]));
  return score.sections.flatMap(({ kind, lines }) =>
    lines.filter(hasNotes).map((line, index) => ({
      line,
      kind,
      text: line.text,
      opensStanza: index === 0,
      syllables: mostSyllables(score, line.notes),
      repeats: firsts.get(line.text) !== line,
    })),
  );
}

/** A word that the song already sings by another spelling keeps it. */
function* newRows(
  score: Score,
  lyrics: string,
  pronouncer: Pronouncer,
): Work<(Row & Lyric)[]> {
  if (lyrics.length > MAX_LYRICS_LENGTH) {
    throw new Problem('music.lyricsTooLong', { max: MAX_LYRICS_LENGTH });
  }
  const spellings = respellingsIn(linesOf(score).flatMap(line => line.words));
  const passages = splitPoem(lyrics);
  const seen = new Set<string>();
  const rows: (Row & Lyric)[] = [];
  for (const stanza of yield* readStanzas({ ...score, passages }, pronouncer)) {
    for (const [index, lyric] of stanza.lyrics.filter(hasWords).entries()) {
      const words = lyric.words.map(word =>
        respell(word, spellings, pronouncer),
      );
      rows.push({
        ...lyric,
        words,
        kind: stanza.kind,
        opensStanza: index === 0,
        syllables: countSyllables(words),
        repeats: seen.has(lyric.text),
      });
      seen.add(lyric.text);
      yield;
    }
  }
  return rows;
}

/** The new words of each line that changes, and a warning for each new line that has too many. */
export function* fitLines(
  score: Score,
  lyrics: string,
  pronouncer: Pronouncer,
): Work<{ changes: Map<Line, Lyric>; misfits: Problem[] }> {
  const rows = yield* newRows(score, lyrics, pronouncer);
  const olds = oldRows(score);
  if (rows.length === 0) {
    throw new Problem('music.emptyLyrics');
  }
  if (rows.length > olds.length) {
    throw new Problem('versions.tooManyLines', {
      given: rows.length,
      max: olds.length,
    });
  }
  const places = yield* placeLines(rows, olds);
  const misfits: Problem[] = [];
  const changes = new Map<Line, Lyric>();
  olds.forEach(({ line, syllables }, at) => {
    const index = places[at];
    if (rows[index].text !== line.text) {
      changes.set(line, rows[index]);
      const excess = excessInLine(rows[index], syllables, index);
      if (excess) {
        misfits[index] ??= excess;
      }
    }
  });
  return { changes, misfits: misfits.filter(Boolean) };
}

export function* setLyrics(
  score: Score,
  lyrics: string,
  pronouncer: Pronouncer,
): Work<Score> {
  const { changes, misfits } = yield* fitLines(score, lyrics, pronouncer);
  if (misfits.length > 0) {
    throw misfits[0];
  }
  const rewritten = new Map<Line, Line>();
  for (const [line, lyric] of changes) {
    rewritten.set(line, withWords(score, line, lyric));
    yield;
  }
  const sections = score.sections.map(section => ({
    ...section,
    lines: section.lines.map(line => rewritten.get(line) ?? line),
  }));
  return { ...score, sections };
}
