/** Brings a given tune into the song's key and the singer's range, with its intervals unchanged. */
import { Note as Notes } from 'tonal';
import { cheapest, modulo } from '../../../arithmetic';
import type { Key } from '../../score/key';
import type { Tune } from '../../score/tune';
import type { Range } from '../scale';

/** Semitones that the chorus's answer would like above the tune. */
const ANSWER_ROOM = 4;
/** How far beyond the comfortable range a singer goes for the sake of a given tune. */
export const STRETCH_SEMITONES = 5;
/** Each for one semitone. */
const COSTS = { outOfRange: 4, noRoomToAnswer: 0.7, offCentre: 0.05 };

/** A major key and its relative minor have the same notes, so a tune fits both as it is. */
const majorTonic = ({ tonic, mode }: Key): number =>
  Notes.chroma(tonic) + (mode === 'minor' ? 3 : 0);

/** The semitones to add to the tune, and how badly it then lies for the singer. */
export function transpositionFor(
  tune: Tune,
  key: Key,
  { low, high }: Range,
): { semitones: number; strain: number } {
  const pitches = tune.notes.map(({ pitchMidi }) => pitchMidi);
  const [lowest, highest] = [Math.min(...pitches), Math.max(...pitches)];
  const centred = Math.round((low + high - lowest - highest) / 2);
  const above =
    centred + modulo(majorTonic(key) - majorTonic(tune.key) - centred, 12);
  return cheapest(
    [above - 12, above].map(semitones => {
      const over = highest + semitones - high;
      return {
        semitones,
        strain:
          COSTS.outOfRange * Math.max(0, over, low - lowest - semitones) +
          COSTS.noRoomToAnswer * Math.max(0, Math.min(0, over) + ANSWER_ROOM) +
          COSTS.offCentre * Math.abs(semitones - centred),
      };
    }),
    ({ strain }) => strain,
  );
}

/** A note that nobody could reach is sung in the nearest octave that they can. */
export function withinReach(pitch: number, { low, high }: Range): number {
  const under = Math.max(0, low - STRETCH_SEMITONES - pitch);
  const over = Math.max(0, pitch - high - STRETCH_SEMITONES);
  return pitch + 12 * (Math.ceil(under / 12) - Math.ceil(over / 12));
}
