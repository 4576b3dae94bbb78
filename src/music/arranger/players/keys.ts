/** Keyboards, pads and sections: led chords, whole or broken. */
import type { Keyboardist } from '../../styles/band';
import type { Chart, Playing } from '../chart';
import { classOf, climb, OCTAVE, stackFrom } from '../pitches';
import { leadVoices } from '../voicing';
import { accompany, strike } from './comping';

/** A pedalled chord's notes land this far apart, and the last chord is rolled. */
const SPREAD_SEC = 0.003;
const LAST_ROLL_SEC = 0.03;

function voiceOf(hand: readonly number[], voice: number): number {
  if (voice < hand.length) {
    return hand[voice];
  }
  const above = stackFrom(
    [...new Set(hand.map(classOf))],
    hand[hand.length - 1] + 1,
  );
  return climb(above, voice - hand.length);
}

export function playKeys(chart: Chart, player: Keyboardist): Playing {
  let hand: number[] = [];
  return accompany(chart, player, (hit, { isEnding }) => {
    if (hit.arrives) {
      hand = leadVoices(hit.chord, player.voicing, player.centre, hand);
    }
    const voice = Number(hit.symbol);
    if (voice) {
      const pitch = voiceOf(hand, voice - 1);
      return strike(hit, player.inOctaves ? [pitch, pitch + OCTAVE] : [pitch]);
    }
    const gapSec = isEnding ? LAST_ROLL_SEC : SPREAD_SEC;
    return strike(hit, hand, player.touch === 'ring' ? gapSec : 0);
  });
}
