/** Gives each of a song's tunes rhythmic habits of its own, so that its lines belong together and its sections differ. */
import { cheapest, mean } from '../../arithmetic';
import type { Random } from '../random';
import type { Work } from '../work';
import type { Brief } from './brief';
import { feltBeat, toSeconds, type Grid } from './metre';
import type { Role } from './parts';
import { fitRhythm } from './rhythm';
import { sungStresses, type Feel, type RhythmRequest } from './rhythmCosts';

/** Verses tend to come in after the downbeat and talk on; choruses start on it and dwell. Places are shares of a phrase. */
const HABITS: Record<
  Role | 'rap',
  { entries: number[]; landings: number[]; dwells: number }
> = {
  verse: {
    entries: [0, 1 / 8, 1 / 8],
    landings: [1 / 2, 5 / 8, 3 / 4],
    dwells: 0.25,
  },
  chorus: { entries: [0], landings: [1 / 2, 1 / 2, 5 / 8], dwells: 0.75 },
  bridge: { entries: [0, 1 / 8, 1 / 4], landings: [1 / 2, 3 / 4], dwells: 0.5 },
  rap: { entries: [0, 1 / 8, 1 / 8], landings: [3 / 4], dwells: 0 },
};
const HABIT_STRENGTH = 0.45;
const ANTICIPATION_COSTS = { liked: -1.1, other: 0.7, foreign: 2.5 };
/** An anticipation further ahead of its beat than this is heard as a mistake. */
const LONGEST_ANTICIPATION_SEC = 0.46;
/** In a memorable rhythm about this share of notes differ in length from the one before. */
const VARIETY = 0.55;
/** In syllables a second. */
const RAP_PACE = 7;
const HASTY_NOTE_SEC = 0.2;

function drawFeel(
  { metre, manner, format }: Brief,
  { step }: Grid,
  role: Role | 'rap',
  random: Random,
): Feel {
  const places = Array.from(
    { length: metre.beatsPerBar / step },
    (_, index) => index * step,
  );
  const spoken = role === 'rap';
  const lilts = !spoken && (metre.beatsPerBar === 3 || format === 'lullaby');
  const { entries, landings, dwells } = HABITS[role];
  return {
    starts: places.map(
      place =>
        random.between(-HABIT_STRENGTH, HABIT_STRENGTH) +
        (!spoken && place % (lilts ? 1 : 0.5) ? HABIT_STRENGTH : 0),
    ),
    anticipations: places.map(place => {
      const ahead = Math.ceil(place) - place;
      if (
        !manner.syncopation ||
        ahead > 0.5 ||
        toSeconds(metre, ahead) > LONGEST_ANTICIPATION_SEC
      ) {
        return ANTICIPATION_COSTS.foreign;
      }
      const beforeStrongBeat = Math.ceil(place) % 2 === 0;
      return ANTICIPATION_COSTS[
        random.chance(manner.syncopation * (beforeStrongBeat ? 1.5 : 0.7))
          ? 'liked'
          : 'other'
      ];
    }),
    entry: lilts ? 0 : random.pick(entries),
    landing: random.pick(landings),
    dwells: !lilts && random.chance(dwells),
    lilts,
    spoken,
    pace: spoken ? RAP_PACE : manner.pace,
  };
}

/** How far a phrase's rhythm is from being varied, unhurried and as syncopated as the style. */
function dullness(
  { metre, manner }: Brief,
  request: RhythmRequest,
  onsets: number[],
  spoken: boolean,
): number {
  const stresses = sungStresses(request.accents);
  const notes = onsets.map((beat, index) => ({
    beat,
    beats: (onsets[index + 1] ?? request.beats) - beat,
  }));
  const anticipated = notes
    .filter((_, index) => stresses[index])
    .map(note => Number(feltBeat(note) !== note.beat));
  const changes = notes
    .slice(1, -1)
    .map(({ beats }, index) => Number(beats !== notes[index].beats));
  const hasty = notes.map(({ beats }) =>
    Number(toSeconds(metre, beats) < HASTY_NOTE_SEC),
  );
  return (
    Math.abs(mean(anticipated) - manner.syncopation) +
    Math.abs(mean(changes) - VARIETY) +
    (spoken ? 0 : mean(hasty))
  );
}

/** Tries `count` feels on a section's opening phrases, and keeps the best. */
export function* chooseFeel(
  brief: Brief,
  {
    grid,
    role,
    phrases,
    spoken = false,
  }: {
    grid: Grid;
    role: Role;
    phrases: readonly Omit<RhythmRequest, 'model'>[];
    spoken?: boolean;
  },
  count: number,
  random: Random,
): Work<Feel> {
  const feels = Array.from({ length: count }, () =>
    drawFeel(brief, grid, spoken ? 'rap' : role, random),
  );
  const costs: number[] = [];
  for (const feel of feels) {
    costs.push(
      mean(
        phrases
          .slice(0, 2)
          .map(phrase =>
            dullness(
              brief,
              phrase,
              fitRhythm(brief.metre, grid, feel, phrase),
              spoken,
            ),
          ),
      ),
    );
    yield;
  }
  return cheapest(feels, (_, index) => costs[index]);
}
