/** Which stretch of a given tune each stanza sings. The song goes through the whole tune first, and later stanzas return to their kind's stretch. */
import { countSyllables } from '../../lyrics/rhyme';
import { wordsKey } from '../../lyrics/wordsKey';
import type { SectionKind } from '../../score/proposal';
import type { Note } from '../../score/score';
import type { Stanza } from '../brief';
import { roleOf, type Role } from '../parts';
import { allot, FEWEST_PHRASES, type Allotment, type Count } from './allot';

/** Stanzas of one kind and `text` are sung alike. */
export type Outline = { kind: SectionKind; text: string; counts: Count[] };

export type Course = Allotment & {
  /** The index of its first phrase. */
  start: number;
  /** The indices of the stanza's lines, then of those that are sung again. */
  lines: number[];
  /** It sings part of the tune for the first time, so its notes must stay as they are. */
  states: boolean;
};

/** What lines are repeated for. */
export type Repeats = { finishTune: boolean; fillSections: boolean };

const FULL_PHRASES: Record<SectionKind, number> = {
  verse: 2,
  chorus: 4,
  bridge: 0,
  intro: 0,
  outro: 0,
};

export function getStanzaOutline({ kind, lyrics }: Stanza): Outline {
  return {
    kind,
    text: lyrics
      .map(({ words }) => words.map(word => wordsKey(word.text)).join(' '))
      .join('\n'),
    counts: lyrics.map(({ words }) => countSyllables(words)),
  };
}

const idOf = ({ kind, text, counts }: Outline): string =>
  [kind, text, ...counts].join('/');

/** Sings the stanza again, or its last lines, until it has taken `goal` phrases. */
function repeatedTo(
  phrases: readonly Note[][],
  start: number,
  counts: readonly Count[],
  goal: number,
): Omit<Course, 'states'> {
  const written = counts.map((_, index) => index);
  const sung = written.filter(index => counts[index] !== 0);
  for (let extra = 0; ; extra++) {
    const lines = [
      ...written,
      ...Array.from({ length: extra / sung.length }, () => sung).flat(),
      ...sung.slice(sung.length - (extra % sung.length)),
    ];
    const allotment = allot(
      phrases,
      start,
      lines.map(index => counts[index]),
    );
    if (allotment.order.length >= goal || sung.length === 0) {
      return { ...allotment, start, lines };
    }
  }
}

/** Plans the written stanzas, and returns the course of one of them or of any that the form adds. */
export function planCourses(
  phrases: readonly Note[][],
  written: readonly Outline[],
  { finishTune, fillSections }: Repeats,
): (stanza: Outline) => Course {
  const courses = new Map<string, Course>();
  const starts: Partial<Record<Role, number>> = {};
  const fullLength = (kind: SectionKind): number =>
    fillSections ? FULL_PHRASES[kind] : 0;

  const stanzas = [
    ...new Map(written.map(stanza => [idOf(stanza), stanza])).values(),
  ];
  let reached = 0;
  for (const [index, stanza] of stanzas.entries()) {
    const { kind, counts } = stanza;
    const left = phrases.length - reached;
    if (left <= 0) {
      break;
    }
    const once = Math.max(1, allot(phrases, reached, counts).order.length);
    const rounds = Math.floor(left / (stanzas.length - index) / once);
    const due = Math.max(
      once * (kind === 'intro' ? 1 : Math.max(1, rounds)),
      fullLength(kind),
    );
    const finishes =
      index === stanzas.length - 1 || left - due < FEWEST_PHRASES;
    const goal = finishes ? Math.max(left, due) : due;
    const course = repeatedTo(phrases, reached, counts, finishTune ? goal : 0);
    courses.set(idOf(stanza), { ...course, states: true });
    // A sung intro only quotes the opening.
    if (kind !== 'intro') {
      starts[roleOf(kind)] ??= reached;
      reached += course.order.length;
    }
  }
  starts.bridge ??= Math.floor(phrases.length / 2);

  return stanza => {
    const { kind, counts } = stanza;
    const start = starts[roleOf(kind)] ?? 0;
    return (
      courses.get(idOf(stanza)) ?? {
        ...repeatedTo(phrases, start, counts, fullLength(kind)),
        states: false,
      }
    );
  };
}
