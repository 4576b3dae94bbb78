/** A big band: walking bass, the ride cymbal and horns that punch between the lines. */
import type { Groove } from '../../band';
import { FILLS } from '../../library/fills';
import { SWING_HARMONY } from '../../library/harmonies/swing';
import { answers, lead } from '../../library/players';
import { SOFT_BACKBEAT, SWING_RIDE } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

const GROOVE: Groove = { ride: SWING_RIDE, pedal: SOFT_BACKBEAT };

export const SWING: Style = {
  id: 'swing',
  name: 'Swing',
  about: 'Big band and walking bass',
  keywords: ['jazz', 'jazzy', 'big band', 'crooner', 'lindy hop', 'broadway'],
  tempo: { min: 124, max: 164 },
  beatsPerBar: 4,
  swing: 0.66,
  harmony: SWING_HARMONY,
  melody: { syncopation: 0.65, pace: 3, pentatonic: 0.25, melisma: 0.15 },
  vocal: {
    register: 'lower',
    vibrato: 0.5,
    scoop: 0.55,
    breathiness: 0.2,
    reverb: 0.3,
    echo: 0,
  },
  band: {
    roomSec: 1.4,
    openers: ['drums', 'bass'],
    tag: 'X. .X . .X',
    core: [
      {
        role: 'drums',
        sound: KITS.jazz,
        channel: { gainDb: -2.5 },
        plays: {
          1: { openHat: 'o . o .', hat: '. xo . xo' },
          2: GROOVE,
          3: { ...GROOVE, kick: 'o', snare: '. .? . . | .? . .o .' },
          4: {
            ...GROOVE,
            kick: 'o',
            rim: '. . . x',
            snare: '. .o . . | .o . .x .',
          },
        },
        fills: FILLS.jazz,
        trimDb: { kick: -5, snare: -2 },
      },
      {
        role: 'bass',
        sound: SOUNDS.uprightBass,
        channel: { gainDb: 1 },
        centre: 38,
        plays: {
          0: 'x - 5 -',
          1: 'x - 5 -c',
          2: [
            'x 2 3 c | x 3 5 a | x 5 3 c | x 3 5o c',
            'x 3 5 c | x 8 5 a | x 2 3 5 | x 5 3 c',
          ],
        },
      },
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -7, pan: -0.35 },
        voicing: 'close',
        centre: 62,
        plays: {
          0: 'x- -o -- --',
          1: ['x. .x . . | . .o -. .', 'x. .x . . | .o . x. .'],
          3: 'X. .x . . | .x . x. .o',
        },
      },
      lead(SOUNDS.trumpet, 71, { gainDb: 3.5 }),
      lead(SOUNDS.tenorSax, 62, { gainDb: 4.5 }),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.jazzGuitar,
        channel: { gainDb: -9, pan: 0.5 },
        grip: 'open',
        plays: { 1: 'o. x. o. x.' },
      },
      answers(SOUNDS.mutedTrumpet, 72),
      {
        role: 'keys',
        sound: SOUNDS.altoSax,
        channel: { gainDb: -10, pan: -0.5 },
        voicing: 'close',
        centre: 62,
        plays: { 2: 'o - - -', 3: 'x - -. .x | - - -. .' },
      },
      {
        role: 'keys',
        sound: SOUNDS.brass,
        channel: { gainDb: -7, pan: 0.35 },
        voicing: 'close',
        centre: 70,
        plays: { 3: '. . . . | . .X . X.', 4: 'X. .X . . | . .X .x -X' },
      },
    ],
  },
};
