/** Voice leading: each chord takes the inversion that moves the hand least. */
import { cheapest, mean, sum } from '../../arithmetic';
import type { Voicing } from '../styles/band';
import type { Tones } from './changes';
import { classOf, climb, OCTAVE, stackFrom } from './pitches';

const VOICES: Record<Voicing, number> = { triad: 3, close: 4, open: 4 };

/** Costs, against one voice moving by one semitone. */
const OFF_CENTRE_COST = 2;
const SEMITONE_COST = 5;
const SEMITONE_ON_TOP_COST = 20;
const DOUBLED_THIRD_COST = 6;
const MUD_COST = 12;
/** Below this pitch, voices closer than a fourth blur. */
const MUD_BELOW_MIDI = 52;
const FOURTH = 5;

function spacingCost(pitches: readonly number[]): number {
  return pitches.slice(1).reduce((cost, pitch, below) => {
    const gap = pitch - pitches[below];
    const rub =
      below === pitches.length - 2 ? SEMITONE_ON_TOP_COST : SEMITONE_COST;
    return (
      cost +
      (gap === 1 ? rub : 0) +
      (gap < FOURTH && pitches[below] < MUD_BELOW_MIDI ? MUD_COST : 0)
    );
  }, 0);
}

/** An open voicing is a close one with its second voice from the top dropped an octave. */
function spread([first, second, third, top]: number[]): number[] {
  return [third - OCTAVE, first, second, top].sort((a, b) => a - b);
}

/** Rising pitches for a chord near `centre`, led from the `previous` ones. */
export function leadVoices(
  chord: Tones,
  voicing: Voicing,
  centre: number,
  previous: readonly number[],
): number[] {
  const voices = VOICES[voicing];
  const tones = stackFrom(chord.classes.slice(0, voices), centre - OCTAVE);
  const inversions = Array.from({ length: 2 * tones.length }, (_, lowest) =>
    Array.from({ length: voices }, (__, voice) => climb(tones, lowest + voice)),
  );
  return cheapest(
    voicing === 'open' ? inversions.map(spread) : inversions,
    pitches =>
      sum(previous.map((pitch, voice) => Math.abs(pitches[voice] - pitch))) +
      OFF_CENTRE_COST * Math.abs(mean(pitches) - centre) ** 1.5 +
      DOUBLED_THIRD_COST *
        pitches.filter(pitch => classOf(pitch) === chord.third).length +
      spacingCost(pitches),
  );
}
