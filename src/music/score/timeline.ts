import type { Score } from './score';

type BeatSpan = { beat: number; beats: number };

const getEndBeat = ({ beat, beats }: BeatSpan): number => beat + beats;

function isContiguousFromZero(spans: BeatSpan[]): boolean {
  return spans.every(
    ({ beat }, index) =>
      beat === (index === 0 ? 0 : getEndBeat(spans[index - 1])),
  );
}

/** Checks that sections and chords have no gaps, that sections start on bar lines, and that nothing starts after them. */
export function hasValidTimeline({
  sections,
  chords,
  beatsPerBar,
}: Score): boolean {
  const endBeat = Math.max(...sections.map(getEndBeat));
  const notes = sections.flatMap(({ lines, tune }) => [
    ...tune,
    ...lines.flatMap(line => line.notes),
  ]);
  return (
    isContiguousFromZero(sections) &&
    isContiguousFromZero(chords) &&
    sections.every(({ beat }) => beat % beatsPerBar === 0) &&
    [...chords, ...notes].every(({ beat }) => beat < endBeat)
  );
}
