/** Writes one stanza: a free draft, which reads best, and then repairs to the lines that miss. */
import { askFor } from './ask';
import { isRefusal } from './clean';
import { breakIntoLines } from './lineBreaks';
import {
  linesRhyme,
  questionFor,
  singableLines,
  suggestLine,
  syllablesIn,
  type Desk,
} from './lines';
import { stanzaTask, type StanzaRequest } from './prompts';
import { syllablesFor } from './verseHabits';
import { holdsPhrase, trimPunctuation } from './words';

/** How far a line may be from the syllable count that was asked for. */
const SYLLABLE_LEEWAY = 4;
/** A missing rhyme is as bad as this many syllables beyond the leeway. */
const RHYME_WORTH_SYLLABLES = 3;
/** A line that is still longer than this is sung as two. */
const BREATH_SYLLABLES = 14;
const TRIES_PER_REPAIR = 2;
/** On a given tune a line may have this many spare notes, and one syllable too many is worse than no rhyme. */
const ON_TUNE = { spareNotes: 2, overrun: RHYME_WORTH_SYLLABLES };

function draft(desk: Desk, request: StanzaRequest): Promise<string[]> {
  const { lineCount, known, opening } = request;
  const given = opening ? [opening] : [];
  const question = {
    ...questionFor(
      desk,
      stanzaTask(request, desk.language),
      lineCount - given.length,
    ),
    answerSoFar: opening && `${opening}\n`,
  };
  return askFor<string[]>(desk, question, answer => {
    if (isRefusal(answer)) {
      return 'refused';
    }
    const lines = singableLines(desk, answer, [...given, ...known]);
    return lines.length >= lineCount / 2
      ? [...given, ...lines].slice(0, lineCount)
      : 'malformed';
  });
}

function lengthMiss(
  { syllables, notes }: StanzaRequest,
  index: number,
  count: number,
): number {
  if (!notes) {
    return Math.max(0, Math.abs(count - syllables) - SYLLABLE_LEEWAY);
  }
  const spare = notes[index] - count;
  return spare < 0
    ? ON_TUNE.overrun - spare
    : Math.max(0, spare - ON_TUNE.spareNotes);
}

/** Judges lines for one place. A rhyme that the place has must be kept, and the last line needs one. */
function judgeFor(
  desk: Desk,
  lines: string[],
  index: number,
  request: StanzaRequest,
): (line: string) => number {
  const others = lines.filter((_, at) => at !== index);
  const hasRhyme = (line: string): boolean =>
    others.some(other => linesRhyme(desk, line, other));
  const needsRhyme = index === lines.length - 1 || hasRhyme(lines[index]);
  return line =>
    line === request.opening
      ? 0
      : lengthMiss(request, index, syllablesIn(desk, line)) +
        (needsRhyme && !hasRhyme(line) ? RHYME_WORTH_SYLLABLES : 0);
}

async function repairLine(
  desk: Desk,
  lines: string[],
  index: number,
  request: StanzaRequest,
): Promise<string[]> {
  const missOf = judgeFor(desk, lines, index, request);
  const other = await suggestLine(desk, {
    task: stanzaTask(request, desk.language),
    above: lines.slice(0, index),
    known: [...request.known, ...lines],
    tries: TRIES_PER_REPAIR,
    missOf,
  });
  return other && missOf(other) < missOf(lines[index])
    ? lines.map((line, at) => (at === index ? other : line))
    : lines;
}

/** Asks again for the worst line, and for any that overruns its notes. */
async function repair(
  desk: Desk,
  drafted: string[],
  request: StanzaRequest,
): Promise<string[]> {
  const misses = drafted.map((line, index) =>
    judgeFor(desk, drafted, index, request)(line),
  );
  const worst = misses.lastIndexOf(Math.max(1, ...misses));
  let lines = drafted;
  for (const [index, line] of drafted.entries()) {
    const overruns =
      syllablesIn(desk, line) > (request.notes?.[index] ?? Infinity);
    if (index === worst || overruns) {
      lines = await repairLine(desk, lines, index, request);
    }
  }
  return lines;
}

function inBreaths(desk: Desk, line: string): string[] {
  return syllablesIn(desk, line) > syllablesFor(desk.language, BREATH_SYLLABLES)
    ? breakIntoLines(line, desk.language)
    : [line];
}

/** A name that the model left out opens the shortest line, where it disturbs no rhyme. */
function withName(desk: Desk, lines: string[], name: string): string[] {
  if (lines.some(line => holdsPhrase(line, name))) {
    return lines;
  }
  const counts = lines.map(line => syllablesIn(desk, line));
  const shortest = counts.indexOf(Math.min(...counts));
  // A German line may open on a noun, which keeps its capital.
  const rest =
    desk.language === 'de'
      ? lines[shortest]
      : lines[shortest].replace(/^(?!I\b)./, letter => letter.toLowerCase());
  return lines.map((line, index) =>
    index === shortest ? `${name}, ${rest}` : line,
  );
}

export async function writeStanza(
  desk: Desk,
  asked: StanzaRequest,
): Promise<string[]> {
  const request = {
    ...asked,
    syllables: syllablesFor(desk.language, asked.syllables),
  };
  const repaired = await repair(desk, await draft(desk, request), request);
  const lines = repaired.flatMap(line =>
    line === request.opening
      ? line
      : inBreaths(desk, line).map(trimPunctuation),
  );
  return request.name ? withName(desk, lines, request.name) : lines;
}
