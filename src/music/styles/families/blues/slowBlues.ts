/** Twelve-eight time, with an organ underneath and a guitar that answers every line. */
import { FILLS } from '../../library/fills';
import { BLUES_HARMONY } from '../../library/harmonies/blues';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT, SOFT_BACKBEAT } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const SLOW_BLUES: Style = {
  id: 'slow-blues',
  name: 'Slow blues',
  about: 'Organ and a crying guitar',
  keywords: ['blues ballad', 'delta blues', 'soul blues'],
  tempo: { min: 54, max: 70 },
  beatsPerBar: 4,
  swing: 0.667,
  harmony: BLUES_HARMONY,
  melody: { syncopation: 0.45, pace: 2.2, pentatonic: 1, melisma: 0.75 },
  vocal: {
    register: 'lower',
    vibrato: 0.55,
    scoop: 0.9,
    breathiness: 0.3,
    reverb: 0.35,
    echo: 0.1,
  },
  band: {
    roomSec: 1.7,
    isGentle: true,
    tag: 'xxx xxx',
    core: [
      {
        role: 'drums',
        sound: KITS.jazz,
        channel: { gainDb: -2 },
        plays: {
          1: { kick: 'x ..o x ..o', rim: SOFT_BACKBEAT, hat: 'ooo' },
          3: {
            kick: 'X ..x X ..x',
            snare: BACKBEAT,
            ride: 'xoo x-ooo- xoo xoo',
          },
        },
        fills: FILLS.shuffle,
      },
      {
        role: 'bass',
        sound: SOUNDS.fingeredBass,
        channel: { gainDb: 0, lowPassHz: 900 },
        centre: 35,
        plays: { 0: 'x - - -', 1: 'X-o 3 5 6-5', 3: 'X-x 3-3 5-5 65c' },
      },
      {
        ...PLAYERS.pad,
        sound: SOUNDS.jazzOrgan,
        channel: { gainDb: -6, pan: 0.35 },
        voicing: 'close',
      },
      lead(SOUNDS.drivenGuitar, 70, { reverb: 0.35 }),
      lead(SOUNDS.piano, 74),
    ],
    extras: [
      answers(SOUNDS.drivenGuitar, 70),
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -11.5, pan: -0.55 },
        grip: 'high',
        plays: { 1: '. x.. . x..', 3: '. X.. ..u X..' },
      },
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -12.5, pan: -0.3 },
        voicing: 'close',
        centre: 70,
        plays: { 2: '. . . 432', 3: 'ooo' },
      },
      {
        role: 'keys',
        sound: SOUNDS.brass,
        channel: { gainDb: -11, pan: 0.5 },
        voicing: 'triad',
        centre: 62,
        plays: { 4: 'x - - -.x' },
      },
    ],
  },
};
