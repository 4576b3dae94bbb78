/** A style's own ways of starting and stopping: who opens the song, and the band's closing figure. */
import type { Score } from '../score/score';
import type { Band, Energy } from '../styles/band';
import type { Phrase } from './plan';
import { readSteps } from './steps';

/** Below this, so few are playing that the band needs no thinning out. */
const GROOVING: Energy = 2;

/** The openers have the first half of the intro's first phrase to themselves, in whole bars. */
function opened(
  first: Phrase,
  { sections: [intro], beatsPerBar }: Score,
  { openers }: Band,
  stretch: number,
): Phrase[] {
  const barBeats = beatsPerBar * stretch;
  const entry = Math.floor(first.end / barBeats / 2) * barBeats;
  if (
    !openers ||
    intro.kind !== 'intro' ||
    first.energy !== GROOVING ||
    first.isEnding ||
    entry === 0
  ) {
    return [first];
  }
  return [
    { ...first, end: entry, exit: 'smallFill', roles: [...openers, 'tune'] },
    { ...first, beat: entry },
  ];
}

function tagged(last: Phrase, { tag }: Band, stretch: number): Phrase[] {
  const beat = tag ? last.end - readSteps(tag).beats * stretch : last.beat;
  if (beat <= last.beat) {
    return [last];
  }
  return [
    { ...last, end: beat, exit: 'plain' },
    { ...last, beat, exit: 'plain', lands: false, tag },
  ];
}

export function addBookends(
  phrases: readonly Phrase[],
  score: Score,
  band: Band,
  stretch: number,
): Phrase[] {
  const [first, ...rest] = phrases.flatMap((phrase, index) =>
    phrases[index + 1]?.isEnding ? tagged(phrase, band, stretch) : phrase,
  );
  return [...opened(first, score, band, stretch), ...rest];
}
