/** A slow jam: ninth chords on an electric piano, over a lazy drum machine. */
import { FILLS } from '../../library/fills';
import { NEO_SOUL_HARMONY } from '../../library/harmonies/neoSoul';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT, HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

export const RNB: Style = {
  id: 'rnb',
  name: 'R&B',
  about: 'Smooth keys, a slow groove',
  keywords: [
    'rnb',
    'r and b',
    'r n b',
    'rhythm and blues',
    'neo-soul',
    'slow jam',
  ],
  tempo: { min: 66, max: 88 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: NEO_SOUL_HARMONY,
  melody: { syncopation: 0.7, pace: 3, pentatonic: 0.8, melisma: 0.95 },
  vocal: {
    register: 'higher',
    vibrato: 0.5,
    scoop: 0.6,
    breathiness: 0.55,
    reverb: 0.4,
    echo: 0.35,
  },
  band: {
    roomSec: 1.9,
    lilt: 0.57,
    openers: ['keys'],
    core: [
      {
        role: 'drums',
        sound: KITS.deepMachine,
        channel: { gainDb: 1.5 },
        plays: {
          1: { kick: 'X ...x ..x. .', rim: BACKBEAT, hat: 'xo' },
          3: {
            kick: 'X..o ...x .xx. ...?',
            clap: BACKBEAT,
            hat: 'x.xo x.xo xoxo x.ooo-',
          },
        },
        fills: FILLS.stutter,
        trimDb: { kick: -2, hat: 2, clap: -3 },
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.subBass,
        channel: { gainDb: 3.5 },
        centre: 34,
        plays: { 0: 'x - - -', 1: 'X -..x --5- -.', 3: 'X-.o -..x -58- -.5c' },
      },
      {
        role: 'keys',
        sound: SOUNDS.electricPiano,
        channel: { gainDb: -6, pan: -0.2 },
        voicing: 'close',
        centre: 63,
        touch: 'ring',
        plays: { 0: 'x - - -', 1: 'x ---o - -.34', 3: 'X ---x - o-43' },
      },
      lead(SYNTHS.softLead, 76),
      lead(SOUNDS.jazzGuitar, 69),
    ],
    extras: [
      answers(SOUNDS.jazzGuitar, 70),
      {
        ...PLAYERS.pad,
        sound: SYNTHS.glassPad,
        channel: { gainDb: -12.5 },
        centre: 68,
        plays: { 2: HELD },
      },
      {
        role: 'guitar',
        sound: SOUNDS.jazzGuitar,
        channel: { gainDb: -10, pan: 0.55, chorus: 0.3 },
        grip: 'high',
        plays: { 3: '. P-.. ..32 1-..' },
      },
      {
        ...PLAYERS.pad,
        sound: SOUNDS.slowStrings,
        channel: { gainDb: -12.5, pan: -0.45 },
        voicing: 'triad',
        centre: 76,
        plays: { 4: HELD },
      },
    ],
  },
};
