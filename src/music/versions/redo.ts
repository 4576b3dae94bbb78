/** The song up to a moment, and new music after it. A line that is under way is sung to its end. */
import { isEqual } from 'ohash';
import { roundUp } from '../../arithmetic';
import { Problem } from '../../problem';
import { chordAt, cutAt } from '../composer/harmony';
import { beatsBetweenAccents, gridFor, toBeats } from '../composer/metre';
import { roleOf } from '../composer/parts';
import { deriveSeed } from '../random';
import type { Line, Score } from '../score/score';
import { endOf, secondsAt } from '../score/time';
import type { Work } from '../work';
import { cutFrom } from './blocks';
import { linesOf } from './lineEdit';
import { hasNotes } from './songOf';
import { recompose, rework } from './take';

/** A line is under way from its breath, this long before its first note. */
const BREATH_SEC = 0.35;
const SHORTEST_NOTE_SEC = 0.12;

const sungLines = (score: Score): Line[] => linesOf(score).filter(hasNotes);

const entryOf = (line?: Line): number => line?.notes[0].beat ?? Infinity;

function isToCome(score: Score, line: Line | undefined, sec: number): boolean {
  return !line || secondsAt(score, entryOf(line)) - BREATH_SEC >= sec;
}

/** `after` takes over at the beat `join`, if that falls between two lines in both Scores and cuts none short. */
function spliceAt(
  before: Score,
  after: Score,
  join: number,
  fromSec: number,
): Score | undefined {
  const { step, pickup } = gridFor(before, SHORTEST_NOTE_SEC);
  const [olds, news] = [before, after].map(sungLines);
  const count = olds.filter(({ notes }) => notes.at(-1)!.beat < join).length;
  const entry = entryOf(news[count]);
  const held = olds[count - 1]?.notes.at(-1);
  const release = held ? Math.min(endOf(held), entry - step) : 0;
  if (
    ![olds[count], news[count]].every(line =>
      isToCome(before, line, fromSec),
    ) ||
    entry < join - pickup ||
    (release > join && entry >= join + beatsBetweenAccents(before)) ||
    (held && release < held.beat + Math.min(step, held.beats))
  ) {
    return undefined;
  }
  const kept = new Set(olds.slice(0, count));
  return {
    ...after,
    chords: [...cutAt(before.chords, join), ...cutFrom(after.chords, join)],
    sections: after.sections.map((section, index) => {
      const { lines, tune } = before.sections[index];
      return {
        ...section,
        lines: lines.map((line, at) =>
          kept.has(line)
            ? { ...line, notes: cutAt(line.notes, release) }
            : section.lines[at],
        ),
        tune: [
          ...cutAt(tune, Math.min(join, entry)),
          ...section.tune.filter(({ beat }) => beat >= Math.max(join, release)),
        ],
      };
    }),
  };
}

/** On the first strong beat from `earliest` that will do. */
function* splice(
  before: Score,
  after: Score,
  earliest: number,
  fromSec: number,
): Work<Score> {
  const unit = beatsBetweenAccents(before);
  const closing = Math.min(
    before.chords.at(-1)!.beat,
    after.chords.at(-1)!.beat,
  );
  for (
    let join = Math.max(0, roundUp(earliest, unit));
    join < closing;
    join += unit
  ) {
    const spliced = spliceAt(before, after, join, fromSec);
    if (spliced) {
      return spliced;
    }
    yield;
  }
  return before;
}

/** For each line, a whole second from which it is the first to be redone. */
export function redoMoments(score: Score): { sec: number; text: string }[] {
  const { beatsPerBar } = score;
  const { pickup } = gridFor(score, SHORTEST_NOTE_SEC);
  return sungLines(score)
    .map(line => {
      const bar = Math.floor((entryOf(line) + pickup) / beatsPerBar);
      const earliestSec = secondsAt(score, bar * beatsPerBar - pickup);
      const sec = Math.max(0, Math.floor(earliestSec - BREATH_SEC));
      return { sec, text: line.text };
    })
    .filter(({ sec }, at, moments) => sec !== moments[at - 1]?.sec);
}

/** A chorus that has been heard comes back as it was, unless it is the chorus that is being redone. */
function keepsChorus(score: Score, fromSec: number): boolean {
  const redone = score.sections.findIndex(({ lines }) =>
    lines.filter(hasNotes).some(line => isToCome(score, line, fromSec)),
  );
  return (
    redone >= 0 &&
    roleOf(score.sections[redone].kind) !== 'chorus' &&
    score.sections.slice(0, redone).some(({ kind }) => kind === 'chorus')
  );
}

/** Takes the music after `fromSec` from `recomposed`, except for the choruses that `keepsChorus` retains. */
function* mergeScores(
  score: Score,
  recomposed: Score,
  fromSec: number,
): Work<Score> {
  const fromBeat = toBeats(score, fromSec);
  const spliced = yield* splice(score, recomposed, fromBeat, fromSec);
  if (!keepsChorus(score, fromSec)) {
    return spliced;
  }
  let merged = spliced;
  let currentSource = recomposed;
  for (const { kind, beat } of score.sections) {
    const source = roleOf(kind) === 'chorus' ? score : recomposed;
    if (beat > fromBeat && source !== currentSource) {
      merged = yield* splice(merged, source, beat, fromSec);
      currentSource = source;
    }
  }
  // A rap verse often has only one good rhythm, so the chorus may be all that can change.
  return isEqual(sungLines(merged), sungLines(score)) ? spliced : merged;
}

function hasDifferentMusic(first: Score, second: Score): boolean {
  const hasDifferentChord = [...first.chords, ...second.chords].some(
    ({ beat }) =>
      chordAt(first.chords, beat).symbol !==
      chordAt(second.chords, beat).symbol,
  );
  return hasDifferentChord || !isEqual(first.sections, second.sections);
}

/**
 * A recomposed line may have no valid splice point, so this tries again until the first line after
 * `fromSec` has changed. The result keeps `score.seed`, so the performance before the splice is the same.
 */
export function* redoScoreFrom(
  score: Score,
  fromSec: number,
  seed: number,
): Work<Score> {
  const outOfRange = new Problem('versions.badMoment', {
    max: redoMoments(score).at(-1)!.sec,
  });
  if (!(fromSec >= 0 && fromSec < score.durationSec)) {
    throw outOfRange;
  }
  const lines = sungLines(score);
  const lineIndex = lines.findIndex(line => isToCome(score, line, fromSec));
  // `rework` keeps the rhythm, which a hummed tune requires and which is the easiest to splice.
  const strategies = score.tune
    ? [rework, rework]
    : [recompose, recompose, rework];

  const candidates: Score[] = [];
  for (const [attempt, composeScore] of strategies.entries()) {
    const recomposed = yield* composeScore(score, deriveSeed(seed, attempt));
    const candidate = yield* mergeScores(score, recomposed, fromSec);
    if (
      lineIndex >= 0 &&
      !isEqual(sungLines(candidate)[lineIndex], lines[lineIndex])
    ) {
      return candidate;
    }
    candidates.push(candidate);
  }
  const fallback = candidates.find(candidate =>
    hasDifferentMusic(score, candidate),
  );
  if (!fallback) {
    throw outOfRange;
  }
  return fallback;
}
