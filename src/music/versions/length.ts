/** A song's length after its bars or its tempo have changed, and the tempos that its format and its singer allow. */
import { clamp } from '../../arithmetic';
import { barsWithin, SHORTEST_RING_SEC } from '../composer/form';
import { toSeconds } from '../composer/metre';
import { LENGTHS, TEMPO } from '../score/limits';
import type { Score, SungNote } from '../score/score';
import { endOf, spanOf } from '../score/time';
import type { Work } from '../work';
import { blocksOf, endAt, composeBandBlock, withBlocks } from './blocks';
import { linesOf } from './lineEdit';
import { hasLines, songOf } from './songOf';

/** The mix fades out over the last moment, which a last word should be clear of. */
const AFTER_LAST_WORD_SEC = 1;
/** Below this, a syllable has no room for both its consonants and its vowel. */
const SHORTEST_SYLLABLE_SEC = 0.07;

const closingBeatOf = ({ chords }: Score): number => chords.at(-1)!.beat;

function lastSungBeatOf(score: Score): number {
  return Math.ceil(
    endOf(
      linesOf(score)
        .flatMap(({ notes }) => notes)
        .at(-1)!,
    ),
  );
}

/** With `extraBeats` more before its ending. */
export function secondsNeededBy(score: Score, extraBeats = 0): number {
  return Math.ceil(
    Math.max(
      toSeconds(score, closingBeatOf(score) + extraBeats) + SHORTEST_RING_SEC,
      toSeconds(score, lastSungBeatOf(score) + extraBeats),
    ),
  );
}

function syllableLengths(score: Score, notes: readonly SungNote[]): number[] {
  const lengths = new Map<string, number>();
  for (const note of notes) {
    const place = `${note.wordIndex}/${note.syllableIndex}`;
    lengths.set(place, (lengths.get(place) ?? 0) + spanOf(score, note).durSec);
  }
  return [...lengths.values()];
}

/** Slower would outlast the format, and faster could not be sung. */
export function tempoRange(score: Score): { min: number; max: number } {
  const longest = LENGTHS[score.format].max;
  const min = Math.ceil(
    Math.max(
      TEMPO.min,
      (60 * closingBeatOf(score)) / (longest - SHORTEST_RING_SEC),
      (60 * lastSungBeatOf(score)) / longest,
    ),
  );
  const shortestSec = Math.min(
    ...linesOf(score).flatMap(({ notes }) => syllableLengths(score, notes)),
  );
  const singable = Math.floor(
    (score.tempo * shortestSec) / SHORTEST_SYLLABLE_SEC,
  );
  return { min, max: clamp(singable, min, TEMPO.max) };
}

function* withLongerIntro(score: Score, extraBars: number): Work<Score> {
  const blocks = blocksOf(score);
  const body = hasLines(blocks[0]) ? blocks : blocks.slice(1);
  const bars =
    extraBars + (body === blocks ? 0 : blocks[0].beats / score.beatsPerBar);
  const intro = yield* composeBandBlock(
    songOf(score, score.seed),
    blocks,
    { kind: 'intro', plays: 'hook', bars },
    0,
  );
  return withBlocks(score, [intro, ...body]);
}

/** Ends the song soon after its closing chord. The band fills out one that is too short for its format. */
export function* fitLength(score: Score): Work<Score> {
  const { min, max } = LENGTHS[score.format];
  const wanted = Math.max(
    secondsNeededBy(score),
    Math.ceil(toSeconds(score, lastSungBeatOf(score)) + AFTER_LAST_WORD_SEC),
  );
  const lastBeat = Math.max(closingBeatOf(score), lastSungBeatOf(score));
  const spareBars =
    barsWithin(score, min) - Math.floor(lastBeat / score.beatsPerBar);
  const fits = secondsNeededBy(score, spareBars * score.beatsPerBar) <= min;
  const extraBars = fits ? spareBars : spareBars - 1;
  return endAt(
    extraBars > 0 ? yield* withLongerIntro(score, extraBars) : score,
    clamp(wanted, min, max),
  );
}
