/** Gives each of a song's tunes rhythmic habits of its own, so that its lines belong together and its sections differ. */
import type { Random } from '../random';
import type { MelodyManner } from '../styles/style';
import { cheapest, mean } from './arithmetic';
import { feltBeat, toSeconds, type Grid, type Metre } from './metre';
import type { Role } from './parts';
import {
  fitRhythm,
  sungStresses,
  type Feel,
  type RhythmRequest,
} from './rhythm';

const CANDIDATES = 6;
/** Verses tend to come in after the downbeat, and choruses on it. Shares of a phrase. */
const ENTRIES: Record<Role, number[]> = {
  verse: [0, 1 / 8, 1 / 8],
  chorus: [0],
  bridge: [0, 1 / 8, 1 / 4],
};
const HABIT_STRENGTH = 0.45;
const ANTICIPATION_COSTS = { liked: -0.7, other: 0.7, foreign: 2.5 };
/** An anticipation further ahead of its beat than this is heard as a mistake. */
const LONGEST_ANTICIPATION_SEC = 0.46;
/** In a memorable rhythm about this share of notes differ in length from the one before. */
const VARIETY = 0.5;

function drawFeel(
  metre: Metre,
  { step }: Grid,
  manner: MelodyManner,
  role: Role,
  random: Random,
): Feel {
  const places = Array.from(
    { length: metre.beatsPerBar / step },
    (_, index) => index * step,
  );
  const lilts = metre.beatsPerBar === 3;
  return {
    starts: places.map(
      place =>
        random.between(-HABIT_STRENGTH, HABIT_STRENGTH) +
        (place % (lilts ? 1 : 0.5) ? HABIT_STRENGTH : 0),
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
        random.chance(manner.syncopation * (beforeStrongBeat ? 1.4 : 0.7))
          ? 'liked'
          : 'other'
      ];
    }),
    entry: lilts ? 0 : random.pick(ENTRIES[role]),
    pace: manner.pace,
  };
}

/** Tries several on the opening phrase, and keeps the one that is varied and as syncopated as the style. */
export function chooseFeel(
  metre: Metre,
  grid: Grid,
  manner: MelodyManner,
  role: Role,
  opening: RhythmRequest,
  random: Random,
): Feel {
  const stresses = sungStresses(opening.accents);
  const feels = Array.from({ length: CANDIDATES }, () =>
    drawFeel(metre, grid, manner, role, random),
  );
  return cheapest(feels, feel => {
    const notes = fitRhythm(metre, grid, feel, opening).map(
      (beat, index, onsets) => ({
        beat,
        beats: (onsets[index + 1] ?? opening.beats) - beat,
      }),
    );
    const anticipated = notes
      .filter((_, index) => stresses[index])
      .map(note => Number(feltBeat(note) !== note.beat));
    const changes = notes
      .slice(1, -1)
      .map(({ beats }, index) => Number(beats !== notes[index].beats));
    return (
      Math.abs(mean(anticipated) - manner.syncopation) +
      Math.abs(mean(changes) - VARIETY)
    );
  });
}
