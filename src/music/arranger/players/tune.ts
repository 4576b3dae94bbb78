/** The lead instrument, which takes the melody where nobody sings. */
import type { Sound, Soloist } from '../../styles/band';
import type { Chart, Playing, Stroke } from '../chart';
import { meanOf, nearest, OCTAVE } from '../pitches';

/** A soloist leans on higher notes, and eases off between the beats. */
const FORCE = 1.1;
const FORCE_PER_SEMITONE = 0.01;
const OFF_BEAT_EASE = 0.06;
const GATE = 0.96;

/** The octaves that bring a whole tune nearest the centre, short of pushing it out of range. */
function shiftFor(
  pitches: number[],
  centre: number,
  [low, high]: Sound['range'],
): number {
  const shift = nearest(0, centre - meanOf(pitches));
  if (Math.max(...pitches) + shift > high) {
    return shift - OCTAVE;
  }
  return Math.min(...pitches) + shift < low ? shift + OCTAVE : shift;
}

export function playTune(
  { score }: Chart,
  { centre, sound }: Soloist & { sound: Sound },
): Playing {
  const strokes = score.sections.flatMap(({ tune }): Stroke[] => {
    const shift = shiftFor(
      tune.map(note => note.pitchMidi),
      centre,
      sound.range,
    );
    return tune.map(({ beat, beats, pitchMidi }) => ({
      beat,
      beats: beats * GATE,
      pitchMidi: pitchMidi + shift,
      force:
        FORCE +
        FORCE_PER_SEMITONE * (pitchMidi + shift - centre) -
        (Number.isInteger(beat) ? 0 : OFF_BEAT_EASE),
    }));
  });
  return phrase =>
    strokes.filter(({ beat }) => beat >= phrase.beat && beat < phrase.end);
}
