/** A swell through the last bar before the song lifts. */
import type { Riser } from '../../styles/band';
import type { Chart, Playing } from '../chart';

export function playRiser(
  { score, stretch }: Chart,
  { centre }: Riser,
): Playing {
  return ({ beat, end, exit }) => {
    const beats = Math.min(score.beatsPerBar * stretch, end - beat);
    return exit === 'bigFill' || exit === 'break'
      ? [{ beat: end - beats, beats, pitchMidi: centre, force: 1 }]
      : [];
  };
}
