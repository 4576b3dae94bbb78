/** A dull, dragging beat under wavering keys. */
import { FILLS } from '../../library/fills';
import { NEO_SOUL_HARMONY } from '../../library/harmonies/neoSoul';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT, HELD, SOFT_BACKBEAT } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const LO_FI: Style = {
  id: 'lo-fi',
  name: 'Lo-fi',
  about: 'Soft keys, a sleepy beat',
  keywords: [
    'lofi',
    'chillhop',
    'lo-fi hip hop',
    'lofi hip hop',
    'study beats',
    'trip-hop',
    'downtempo',
  ],
  tempo: { min: 68, max: 86 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: NEO_SOUL_HARMONY,
  melody: { syncopation: 0.5, pace: 2.6, pentatonic: 0.7, melisma: 0.2 },
  vocal: {
    register: 'higher',
    vibrato: 0.12,
    scoop: 0.3,
    breathiness: 0.75,
    reverb: 0.35,
    echo: 0.3,
  },
  band: {
    roomSec: 1.4,
    lilt: 0.63,
    isGentle: true,
    core: [
      {
        role: 'drums',
        sound: KITS.jazz,
        channel: { gainDb: 2.5, lowPassHz: 4500, drive: 0.15 },
        plays: {
          1: { kick: 'X . .ox. .', rim: BACKBEAT, hat: 'x.o?' },
          3: {
            kick: 'X..o . .ox. ...o',
            snare: SOFT_BACKBEAT,
            hat: 'x.oo x.o. x.oo x.o?',
            rim: '. ...o . . | . . ...o .o..',
          },
        },
        fills: FILLS.gentle,
        trimDb: { kick: 3, rim: 2 },
      },
      {
        role: 'bass',
        sound: SOUNDS.fretlessBass,
        channel: { gainDb: 4, lowPassHz: 600 },
        centre: 36,
        plays: { 0: 'x - - -', 1: 'x - -.5- -', 3: 'X --.o -.5- --a-' },
      },
      {
        role: 'keys',
        sound: SOUNDS.electricPiano,
        channel: { gainDb: -4.5, lowPassHz: 2400, chorus: 0.7 },
        voicing: 'open',
        centre: 62,
        touch: 'ring',
        plays: { 0: 'x - - -', 2: 'x - -o -', 3: 'x -.34 -o -.32' },
      },
      lead(SOUNDS.jazzGuitar, 69, { echo: 0.25 }),
      lead(SOUNDS.piano, 76, { lowPassHz: 2500 }),
    ],
    extras: [
      answers(SOUNDS.piano, 79),
      {
        role: 'guitar',
        sound: SOUNDS.jazzGuitar,
        channel: { gainDb: -7, pan: 0.5, lowPassHz: 2500 },
        grip: 'high',
        touch: 'ring',
        plays: { 2: '.4 32 1 . | . . .2 1' },
      },
      {
        role: 'keys',
        sound: SOUNDS.kalimba,
        channel: { gainDb: -6, pan: -0.5, echo: 0.35 },
        voicing: 'triad',
        centre: 76,
        touch: 'ring',
        plays: { 3: '3 .2 . .1' },
      },
      {
        ...PLAYERS.pad,
        channel: { gainDb: -12.5 },
        plays: { 4: HELD },
      },
    ],
  },
};
