/** Everything on the one: ghost notes, a slapped bass and a scratching guitar. */
import { FILLS } from '../../library/fills';
import { VAMP_HARMONY } from '../../library/harmonies/vamp';
import { answers, lead } from '../../library/players';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const FUNK: Style = {
  id: 'funk',
  name: 'Funk',
  about: 'Slap bass, scratchy guitar',
  keywords: ['funky', 'groovy', 'slap bass'],
  tempo: { min: 96, max: 114 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: VAMP_HARMONY,
  melody: { syncopation: 0.8, pace: 3.4, pentatonic: 0.95, melisma: 0.3 },
  vocal: {
    register: 'lower',
    vibrato: 0.2,
    scoop: 0.6,
    breathiness: 0.1,
    reverb: 0.15,
    echo: 0.1,
  },
  band: {
    roomSec: 0.8,
    lilt: 0.54,
    openers: ['drums', 'bass'],
    tag: 'X..X ..X. .X.X X.X.',
    core: [
      {
        role: 'drums',
        sound: KITS.studio,
        channel: { gainDb: -1.5, reverb: 0.04 },
        plays: {
          1: { kick: 'X.x. . ..x. .x..', snare: '. X..? .?.. X', hat: 'xo' },
          3: {
            kick: 'X.x. ...x ..x. .x..',
            snare: '. X..o .o.o X..?',
            hat: 'xoxo xo.. xoxo xoxo',
            openHat: '. .x . .',
          },
        },
        fills: FILLS.breakbeat,
      },
      {
        role: 'bass',
        sound: SOUNDS.slapBass,
        channel: { gainDb: 1 },
        centre: 35,
        plays: {
          0: 'X-.. . . ..7c',
          1: ['X-.o ..8. ..x. .57.', 'X-x. ...8 ..x. .5.7'],
          3: 'X-8o ..7x .ox. 857c',
        },
      },
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -9, pan: 0.5, highPassHz: 350 },
        grip: 'high',
        plays: {
          0: '. X..u . .',
          1: '..uu X..u .u.. X...',
          3: 'x.uu X.uU .uxu X.uu',
        },
      },
      lead(SOUNDS.brass, 70),
      lead(SOUNDS.altoSax, 68, { gainDb: 4 }),
    ],
    extras: [
      {
        role: 'keys',
        sound: SOUNDS.clavinet,
        channel: { gainDb: -8.5, pan: -0.55 },
        voicing: 'triad',
        centre: 58,
        plays: { 2: '1.x. .1.x ..1x .x.1' },
      },
      {
        role: 'keys',
        sound: SOUNDS.brass,
        channel: { gainDb: -5, pan: -0.25 },
        voicing: 'close',
        centre: 70,
        plays: {
          3: 'X... . . . | . ...x ..X. .',
          4: 'X... . ...x .X.. | . ...x ..X. xx..',
        },
      },
      answers(SOUNDS.altoSax, 68, { gainDb: -0.5 }),
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -3, pan: 0.35 },
        plays: {
          3: { mutedConga: 'o.o. x..o o.o. .', highConga: '. . . x.xx' },
        },
      },
    ],
  },
};
