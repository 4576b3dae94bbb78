/** The one drop and the skank, counted in double time. */
import { FILLS } from '../../library/fills';
import { GROOVES } from '../../library/grooves';
import { ROOTS_HARMONY } from '../../library/harmonies/roots';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const REGGAE: Style = {
  id: 'reggae',
  name: 'Reggae',
  about: 'An easy off-beat sway',
  keywords: ['jamaican', 'island', 'dub', 'roots reggae'],
  tempo: { min: 132, max: 164 },
  beatsPerBar: 4,
  swing: 0.58,
  harmony: ROOTS_HARMONY,
  melody: { syncopation: 0.5, pace: 2.9, pentatonic: 0.7, melisma: 0.35 },
  vocal: {
    register: 'lower',
    vibrato: 0.25,
    scoop: 0.5,
    breathiness: 0.2,
    reverb: 0.3,
    echo: 0.5,
  },
  band: {
    roomSec: 1.4,
    openers: ['drums', 'guitar'],
    core: [
      {
        role: 'drums',
        sound: KITS.studio,
        channel: { gainDb: 0 },
        plays: GROOVES.oneDrop,
        fills: FILLS.timbales,
      },
      {
        role: 'bass',
        sound: SOUNDS.fingeredBass,
        channel: { gainDb: 3, lowPassHz: 700 },
        centre: 35,
        plays: {
          0: 'X - - .',
          1: ['X- xx 5- .. | X- xx 3- 5.', 'X- -x 3- 5. | X- x. .. 5a'],
          3: 'X- xx 5- 3. | X- xx 85 -a',
        },
      },
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -5, pan: 0.45, highPassHz: 320, echo: 0.1 },
        grip: 'high',
        plays: {
          0: '. X.. . X..',
          2: '. X.. . X.. | . X.. . X.u.',
          3: '. X.u. . X.u.',
        },
      },
      lead(SOUNDS.trombone, 62, { gainDb: 3.5, echo: 0.2 }),
      lead(SOUNDS.jazzOrgan, 74, { echo: 0.4 }),
    ],
    extras: [
      {
        role: 'keys',
        sound: SOUNDS.organ,
        channel: { gainDb: -5, pan: -0.55 },
        voicing: 'triad',
        centre: 58,
        plays: { 1: '.x .x .x .x', 2: '.x o.x- .x o.x-' },
      },
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -10, pan: -0.3, highPassHz: 280 },
        voicing: 'close',
        centre: 67,
        plays: { 2: '. X.. . X..' },
      },
      answers(SOUNDS.brass, 69, { gainDb: 0, pan: 0.25 }),
      { ...PLAYERS.handDrums, plays: { 3: GROOVES.handDrums[3] } },
      {
        ...PLAYERS.pad,
        sound: SOUNDS.rockOrgan,
        channel: { gainDb: -14, pan: 0.3 },
        voicing: 'triad',
        centre: 74,
        plays: { 4: HELD },
      },
    ],
  },
};
