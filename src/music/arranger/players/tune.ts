/** The lead instruments, which take the melody where nobody sings. */
import { mean } from '../../../arithmetic';
import type { Section } from '../../score/score';
import type { Band, Player, Soloist, Sound } from '../../styles/band';
import type { Chart, Playing, Stroke } from '../chart';
import { nearest, OCTAVE } from '../pitches';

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
  const shift = nearest(0, centre - mean(pitches));
  if (Math.max(...pitches) + shift > high) {
    return shift - OCTAVE;
  }
  return Math.min(...pitches) + shift < low ? shift + OCTAVE : shift;
}

/** The first lead opens and closes the song, and all of them take turns in between. */
function solosOf(
  sections: readonly Section[],
  band: Band,
  player: Player,
): Section[] {
  const leads = band.core.filter(({ role }) => role === 'tune');
  return sections
    .filter(({ tune }) => tune.length > 0)
    .filter(
      ({ kind }, turn) =>
        leads[kind === 'outro' ? 0 : turn % leads.length] === player,
    );
}

export function playTune(
  { score }: Chart,
  band: Band,
  player: Player & Soloist,
): Playing {
  const { centre, sound } = player;
  const strokes = solosOf(score.sections, band, player).flatMap(
    ({ tune }): Stroke[] => {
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
    },
  );
  return phrase =>
    strokes.filter(({ beat }) => beat >= phrase.beat && beat < phrase.end);
}
