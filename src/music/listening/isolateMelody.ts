/** Turns a stretch of a full mix into the pitch track of one voice, for `transcribeTune`. */
import { mean, median } from '../../arithmetic';
import { cutTrack, type MelodyTrack } from './melodyTrack';
import type { Frames, PitchTrack } from './pitchTrack';
import { SLOT, type Lead, type Stretch } from './stretches';
import { removeVibrato } from './vibrato';

/** A larger step between adjacent frames starts a new contour. */
const MAX_CONTOUR_STEP_SEMITONES = 1.5;
/** A contour is accompaniment if its mean vocal probability is below this ratio of the stretch's median. */
const MIN_VOCAL_PROBABILITY_RATIO = 0.6;

function splitContours(pitches: number[]): Frames[] {
  const contours: Frames[] = [];
  pitches.forEach((pitch, frame) => {
    if (
      frame > 0 &&
      Math.abs(pitch - pitches[frame - 1]) <= MAX_CONTOUR_STEP_SEMITONES
    ) {
      contours[contours.length - 1].to++;
    } else {
      contours.push({ from: frame, to: frame + 1 });
    }
  });
  return contours;
}

/** Zeroes the pitches between vocal lines, and the instrumental contours within them. `leads` starts at frame 0. */
function removeAccompaniment(track: MelodyTrack, leads: Lead[]): MelodyTrack {
  const isNearVocal = leads.map((_, slot) =>
    leads.slice(Math.max(0, slot - 1), slot + 2).includes('voice'),
  );
  const pitches = track.pitches.map((pitch, frame) =>
    isNearVocal[Math.floor(frame / SLOT)] ? pitch : 0,
  );
  const minProbability =
    MIN_VOCAL_PROBABILITY_RATIO *
    median(track.singing.filter((_, frame) => pitches[frame] > 0));
  for (const { from, to } of splitContours(pitches)) {
    if (mean(track.singing.slice(from, to)) < minProbability) {
      pitches.fill(0, from, to);
    }
  }
  return { ...track, pitches };
}

export function isolateMelody(
  track: MelodyTrack,
  leads: Lead[],
  stretch: Stretch,
): PitchTrack {
  const excerpt = cutTrack(track, stretch);
  return removeVibrato(
    stretch.sung
      ? removeAccompaniment(excerpt, leads.slice(stretch.from / SLOT))
      : excerpt,
  );
}
