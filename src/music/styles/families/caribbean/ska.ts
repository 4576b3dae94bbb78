/** Quick upstrokes on every off-beat, a walking bass and a horn line. */
import { FILLS } from '../../library/fills';
import { ROOTS_HARMONY } from '../../library/harmonies/roots';
import { answers, lead } from '../../library/players';
import { BACKBEAT, OFF_BEATS } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const SKA: Style = {
  id: 'ska',
  name: 'Ska',
  about: 'Jumping off-beats and horns',
  keywords: ['two-tone', 'rocksteady', 'ska punk'],
  tempo: { min: 116, max: 144 },
  beatsPerBar: 4,
  swing: 0.54,
  harmony: ROOTS_HARMONY,
  melody: { syncopation: 0.4, pace: 3.4, pentatonic: 0.55, melisma: 0.1 },
  vocal: {
    register: 'lower',
    vibrato: 0.15,
    scoop: 0.35,
    breathiness: 0.1,
    reverb: 0.22,
    echo: 0.15,
  },
  band: {
    roomSec: 1.1,
    openers: ['drums', 'guitar'],
    tag: 'XX .X .X X.',
    core: [
      {
        role: 'drums',
        sound: KITS.jazz,
        channel: { gainDb: -3.5 },
        plays: {
          1: { kick: '. X . X', rim: BACKBEAT, hat: 'ox' },
          3: {
            kick: 'x X x X',
            snare: BACKBEAT,
            hat: 'o.',
            openHat: OFF_BEATS,
          },
        },
        fills: FILLS.timbales,
      },
      {
        role: 'bass',
        sound: SOUNDS.pickedBass,
        channel: { gainDb: 1.5, lowPassHz: 1200 },
        centre: 37,
        plays: { 0: 'X . 5 .', 1: 'X 3 5 3', 3: 'X 3 5 6 | 8 5 3 a' },
      },
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -4.5, pan: 0.45, highPassHz: 350 },
        grip: 'high',
        plays: { 0: '..U.' },
      },
      lead(SOUNDS.trombone, 60),
      lead(SOUNDS.trumpet, 72, { gainDb: 3.5 }),
    ],
    extras: [
      {
        role: 'keys',
        sound: SOUNDS.tenorSax,
        channel: { gainDb: -4, pan: -0.45 },
        voicing: 'triad',
        centre: 60,
        plays: { 2: '..x.' },
      },
      answers(SOUNDS.trumpet, 72, { gainDb: -1 }),
      {
        role: 'keys',
        sound: SOUNDS.jazzOrgan,
        channel: { gainDb: -5.5, pan: -0.25 },
        voicing: 'triad',
        centre: 70,
        plays: { 3: '..x.' },
      },
      {
        role: 'keys',
        sound: SOUNDS.brass,
        channel: { gainDb: -9.5, pan: 0.25 },
        voicing: 'triad',
        centre: 69,
        plays: { 4: 'X- -. . . | . .x X. X.' },
      },
    ],
  },
};
