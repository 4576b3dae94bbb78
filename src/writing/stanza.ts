/** Writes one stanza: a free draft, which reads best, and then repairs to the lines that miss. */
import { askFor } from './ask';
import { cleanLines, isRefusal } from './clean';
import {
  linesRhyme,
  questionFor,
  suggestLines,
  syllablesIn,
  type Desk,
} from './lines';
import { stanzaTask, type StanzaRequest } from './prompts';
import { holdsPhrase } from './words';

/** How far a line may be from the syllable count that was asked for. */
const SYLLABLE_LEEWAY = 4;
/** A line that is longer than this is prose. */
const PROSE_SYLLABLES = 20;
const MOST_REPAIRS = 1;

function draft(desk: Desk, request: StanzaRequest): Promise<string[]> {
  const { lineCount, written, opening } = request;
  const given = opening ? [opening] : [];
  const known = [...given, ...written.flatMap(({ lines }) => lines)];
  return askFor<string[]>(
    desk,
    questionFor(desk, stanzaTask(request), lineCount),
    answer => {
      if (isRefusal(answer)) {
        return 'refused';
      }
      const singable = cleanLines(answer, known).filter(line => {
        const syllables = syllablesIn(desk, line);
        return syllables > 0 && syllables <= PROSE_SYLLABLES;
      });
      return singable.length >= lineCount / 2
        ? [...given, ...singable].slice(0, lineCount)
        : 'malformed';
    },
  );
}

async function repair(
  desk: Desk,
  drafted: string[],
  request: StanzaRequest,
): Promise<string[]> {
  const lines = [...drafted];
  const last = lines.length - 1;
  const syllables = {
    min: request.syllables - SYLLABLE_LEEWAY,
    max: request.syllables + SYLLABLE_LEEWAY,
  };
  const fits = (line: string): boolean =>
    line === request.opening ||
    Math.abs(syllablesIn(desk, line) - request.syllables) <= SYLLABLE_LEEWAY;
  const partnerOf = (index: number): string | undefined =>
    lines.find(line => linesRhyme(desk, line, lines[index]));

  // The ear forgives much if the last line rhymes, so that one comes first.
  const misses = lines
    .map((_, index) => last - index)
    .filter(
      index =>
        !fits(lines[index]) || (index === last && last > 0 && !partnerOf(last)),
    );
  for (const index of misses.slice(0, MOST_REPAIRS)) {
    const inCouplets = last < 3 || linesRhyme(desk, lines[0], lines[1]);
    const partner =
      partnerOf(index) ??
      (index === last ? lines[last - (inCouplets ? 1 : 2)] : undefined);
    const [best] = await suggestLines(desk, {
      lines,
      index,
      syllables,
      partner,
    });
    if (best && (!partner || linesRhyme(desk, best, partner))) {
      lines[index] = best;
    }
  }
  return lines;
}

/** A name that the model left out opens the shortest line, where it disturbs no rhyme. */
function withName(desk: Desk, lines: string[], name: string): string[] {
  if (lines.some(line => holdsPhrase(line, name))) {
    return lines;
  }
  const counts = lines.map(line => syllablesIn(desk, line));
  const shortest = counts.indexOf(Math.min(...counts));
  return lines.map((line, index) =>
    index === shortest
      ? `${name}, ${line.replace(/^(?!I\b)./, letter => letter.toLowerCase())}`
      : line,
  );
}

export async function writeStanza(
  desk: Desk,
  request: StanzaRequest,
): Promise<string[]> {
  const lines = await repair(desk, await draft(desk, request), request);
  return request.name ? withName(desk, lines, request.name) : lines;
}
