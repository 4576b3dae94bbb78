/** From a pitch track to a tune, or to a Problem that says why it holds none. */
import { sum } from '../../arithmetic';
import { Problem } from '../../problem';
import { spanOf } from '../score/time';
import {
  MIN_TUNE_NOTES,
  type TimedNote,
  type Tune,
  type TuneReading,
} from '../score/tune';
import type { Work } from '../work';
import { findNotes } from './notes';
import { FRAMES_PER_SEC, framesIn, type PitchTrack } from './pitchTrack';
import { findPlateaus, type Plateau } from './plateaus';
import { findRhythm } from './pulse';
import { mendedPitches } from './slips';
import { findTuning } from './tuning';

const SILENT_DB = -60;
/** Of the frames within this of the loudest, a tune gives a pitch to at least this share. */
const NOISE = { withinDb: 15, pitchedShare: 0.2 };
/** The tracker needs a few periods to find a pitch, so a note is a little longer than its frames. */
const FRINGE = framesIn(0.03);

export function isSilent({ levelsDb }: PitchTrack): boolean {
  return levelsDb.every(level => level < SILENT_DB);
}

function refuseUnlessTune(track: PitchTrack, notes: Plateau[]): void {
  if (isSilent(track)) {
    throw new Problem('hum.silent');
  }
  const { levelsDb } = track;
  const loudest = Math.max(...levelsDb);
  const loud = levelsDb.filter(level => level > loudest - NOISE.withinDb);
  const pitched = sum(notes.map(({ from, to }) => to - from));
  if (pitched < NOISE.pitchedShare * loud.length) {
    throw new Problem('hum.noise');
  }
  if (notes.length < MIN_TUNE_NOTES) {
    throw new Problem('hum.tooFewNotes', {
      count: notes.length,
      min: MIN_TUNE_NOTES,
    });
  }
}

function asHeard(plateaus: Plateau[], frames: number): TimedNote[] {
  return plateaus.map(({ from, to, pitch }, index) => {
    const before = from - (plateaus[index - 1]?.to ?? 0);
    const after = (plateaus[index + 1]?.from ?? frames) - to;
    const start = from - Math.min(FRINGE, before / 2);
    const end = to + Math.min(FRINGE, after / 2);
    return {
      startSec: start / FRAMES_PER_SEC,
      durSec: (end - start) / FRAMES_PER_SEC,
      pitchMidi: Math.round(pitch),
    };
  });
}

export function onTheClock({ tempo, notes }: Tune): TimedNote[] {
  return notes.map(note => ({
    ...spanOf({ tempo, swing: 0.5 }, note),
    pitchMidi: note.pitchMidi,
  }));
}

/** Every level stretch of pitch, in a track of any length. */
export function* hearNotes(track: PitchTrack): Work<TimedNote[]> {
  return asHeard(yield* findPlateaus(track), track.pitches.length);
}

export function* transcribeTune(track: PitchTrack): Work<TuneReading> {
  const plateaus = yield* findPlateaus(track);
  const notes = yield* findNotes(track, plateaus);
  refuseUnlessTune(track, notes);
  const { key, pitches } = yield* findTuning(mendedPitches(notes));
  const { tempo, places: beatSpans } = yield* findRhythm(notes);
  const tune = {
    tempo,
    key,
    notes: beatSpans.map((beatSpan, index) => ({
      ...beatSpan,
      pitchMidi: pitches[index],
    })),
  };
  return {
    tune,
    heard: asHeard(plateaus, track.pitches.length),
    sung: onTheClock(tune),
  };
}
