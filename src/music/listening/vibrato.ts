/** Flattens a wide vibrato, which note segmentation would otherwise read as a trill. */
import { mean } from '../../arithmetic';
import { framesIn, type Frames, type PitchTrack } from './pitchTrack';

/** Vibrato rates of about 4 to 10 Hz. */
const HALF_CYCLE_FRAMES = { min: framesIn(0.05), max: framesIn(0.12) };
/** Peak to peak. */
const EXTENT_SEMITONES = { min: 0.7, max: 4.5 };
const MIN_HALF_CYCLE_COUNT = 3;
/** A smaller change of direction is jitter. */
const HYSTERESIS_SEMITONES = 0.3;

/** Returns the frame indices of alternating maxima and minima. */
function findExtrema(pitches: number[]): number[] {
  const extrema: number[] = [];
  let direction = 1;
  let candidate = 0;
  pitches.forEach((pitch, frame) => {
    const delta = direction * (pitch - pitches[candidate]);
    if (delta > 0) {
      candidate = frame;
    } else if (delta < -HYSTERESIS_SEMITONES) {
      extrema.push(candidate);
      direction = -direction;
      candidate = frame;
    }
  });
  return extrema;
}

function isHalfCycle(pitches: number[], { from, to }: Frames): boolean {
  const extent = Math.abs(pitches[to] - pitches[from]);
  return (
    to - from >= HALF_CYCLE_FRAMES.min &&
    to - from <= HALF_CYCLE_FRAMES.max &&
    extent >= EXTENT_SEMITONES.min &&
    extent <= EXTENT_SEMITONES.max
  );
}

function findVibratoHalfCycles(pitches: number[]): Frames[] {
  const extrema = findExtrema(pitches);
  const runs: Frames[][] = [[]];
  for (let index = 1; index < extrema.length; index++) {
    const range = { from: extrema[index - 1], to: extrema[index] };
    if (isHalfCycle(pitches, range)) {
      runs[runs.length - 1].push(range);
    } else {
      runs.push([]);
    }
  }
  return runs.filter(run => run.length >= MIN_HALF_CYCLE_COUNT).flat();
}

function averageRanges(values: number[], ranges: Frames[]): number[] {
  const averaged = [...values];
  for (const { from, to } of ranges) {
    averaged.fill(mean(values.slice(from, to + 1)), from, to + 1);
  }
  return averaged;
}

/** The levels are averaged too, since they oscillate in step with the pitch. */
export function removeVibrato(track: PitchTrack): PitchTrack {
  const halfCycles = findVibratoHalfCycles(track.pitches);
  return {
    pitches: averageRanges(track.pitches, halfCycles),
    levelsDb: averageRanges(track.levelsDb, halfCycles),
    vowelsDb: averageRanges(track.vowelsDb, halfCycles),
  };
}
