/** "An idea": another line for a melody that already exists. */
import { loadPronouncer } from '../music/lyrics/pronouncer';
import { countSyllables } from '../music/lyrics/rhyme';
import { deriveSeed } from '../music/random';
import type { Language } from '../music/score/proposal';
import type { Score } from '../music/score/score';
import { linesOf, sungLine } from '../music/versions/lineEdit';
import { mostSyllables } from '../music/versions/room';
import type { LanguageModel } from '../platform/languageModel';
import { Problem } from '../problem';
import { linesRhyme, suggestLine, syllablesIn, type Desk } from './lines';
import { describeSong, inLanguage } from './prompts';

/** How far an idea's syllables may be from the number of notes. */
const LEEWAY = 2;
const MISSES = { noRhyme: 2, looseFit: 1 };
/** After each round, the length that is asked for is corrected by what came back. */
const ROUNDS = 3;
const TRIES_PER_ROUND = 3;
/** Where a line's rhyme may be, likeliest first. */
const NEIGHBOURS = [-1, 1, -2, 2];
const LINES_SHOWN_ABOVE = 3;

export type IdeaRequest = {
  score: Score;
  /** From `whatAbout`. May be empty. */
  about: string;
  /** As in `LineEdit`. */
  line: number;
  seed: number;
  /** Ideas that the user has already seen. */
  seen?: readonly string[];
  signal?: AbortSignal;
};

type Setting = { above: string[]; below?: string; rhyme?: string };

/** The line's place in its section. It keeps the rhyme that it has, or else takes its couplet's. */
function settingOf(desk: Desk, score: Score, index: number): Setting {
  const { lines, at } = score.sections.flatMap(section =>
    section.lines.map((_, place) => ({ lines: section.lines, at: place })),
  )[index];
  const near = (offset: number): (typeof lines)[number] | undefined =>
    lines[at + offset];
  const partner =
    NEIGHBOURS.map(near).find(
      other => other && linesRhyme(desk, other.text, lines[at].text),
    ) ??
    near(at % 2 ? -1 : 1) ??
    near(-1);
  return {
    above: lines
      .slice(Math.max(0, at - LINES_SHOWN_ABOVE), at)
      .map(({ text }) => text.trim()),
    // Shown the next line whole, a small model only copies it, so it gets that line's longest word.
    below: near(1)
      ?.words.map(({ text }) => text)
      .sort((a, b) => b.length - a.length)[0],
    rhyme: partner?.words.at(-1)?.text,
  };
}

function taskFor(
  { above, below, rhyme }: Setting,
  words: number,
  language: Language,
): string {
  const place = above.length + 1;
  // The answer starts with the lines above, so a model asked for one line would think it had finished.
  return [
    `Write ${place + 1} lines of ${words} words each${inLanguage(language)}.`,
    rhyme && `Line ${place} rhymes with ${JSON.stringify(rhyme)}.`,
    below && `Line ${place + 1} mentions ${JSON.stringify(below)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Throws a Problem when there is no model, or when nothing that it writes fits. */
export async function suggestIdea(
  model: LanguageModel,
  { score, about, line, seed, seen = [], signal }: IdeaRequest,
): Promise<string> {
  const { notes } = sungLine(score, line);
  const { language } = score;
  const availability = await model.availability(language);
  if (availability !== 'available') {
    throw new Problem(`notebook.noModel.${availability}`);
  }
  const desk: Desk = {
    model,
    signal,
    language,
    seed,
    pronouncer: await loadPronouncer(language),
    song: describeSong({ ...score, sentence: about, subject: score.title }),
  };
  const setting = settingOf(desk, score, line);
  const fewest = notes.length - LEEWAY;
  const most = Math.min(notes.length + LEEWAY, mostSyllables(score, notes));
  const known = [...linesOf(score).map(({ text }) => text), ...seen];
  // A model counts words far better than syllables.
  const sung = linesOf(score).flatMap(({ words }) => words);
  const wordsPerSyllable = sung.length / countSyllables(sung);

  let syllables = notes.length;
  for (let round = 0; round < ROUNDS; round++) {
    const counts: number[] = [];
    const words = Math.max(1, Math.round(syllables * wordsPerSyllable));
    const idea = await suggestLine(
      { ...desk, seed: deriveSeed(seed, round) },
      {
        task: taskFor(setting, words, language),
        above: setting.above,
        known,
        tries: TRIES_PER_ROUND,
        missOf(text) {
          const count = syllablesIn(desk, text);
          counts.push(count);
          if (count < fewest || count > most) {
            return Infinity;
          }
          const { rhyme } = setting;
          const loose = Math.abs(count - notes.length) === LEEWAY;
          return (
            (rhyme && !linesRhyme(desk, text, rhyme) ? MISSES.noRhyme : 0) +
            (loose ? MISSES.looseFit : 0)
          );
        },
      },
    );
    if (idea) {
      return idea;
    }
    for (const count of counts) {
      syllables += (notes.length - count) / counts.length;
    }
  }
  throw new Problem('notebook.noIdea');
}
