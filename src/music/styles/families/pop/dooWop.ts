/** A fifties slow dance: piano triplets over a broken-chord bass. */
import { FILLS } from '../../library/fills';
import { DOO_WOP_HARMONY } from '../../library/harmonies/dooWop';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT, HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const DOO_WOP: Style = {
  id: 'doo-wop',
  name: 'Doo-wop',
  about: 'A fifties slow dance',
  keywords: ['doowop', 'fifties', '50s', '1950s', 'oldies'],
  tempo: { min: 62, max: 80 },
  beatsPerBar: 4,
  swing: 0.667,
  harmony: DOO_WOP_HARMONY,
  melody: { syncopation: 0.2, pace: 2.4, pentatonic: 0.45, melisma: 0.55 },
  vocal: {
    register: 'higher',
    vibrato: 0.6,
    scoop: 0.55,
    breathiness: 0.25,
    reverb: 0.5,
    echo: 0.2,
  },
  band: {
    roomSec: 1.9,
    openers: ['keys'],
    tag: 'xxx xxx',
    core: [
      {
        role: 'drums',
        sound: KITS.studio,
        channel: { gainDb: -2.5 },
        plays: {
          1: { kick: 'x ..o x .', clap: '. o . o', hat: 'x' },
          3: { kick: 'X ..x X ..o', snare: BACKBEAT, ride: 'xoo' },
        },
        fills: FILLS.shuffle,
      },
      {
        role: 'bass',
        sound: SOUNDS.uprightBass,
        channel: { gainDb: 1 },
        centre: 37,
        plays: { 0: 'x - - -', 1: 'X --x 3 5', 3: 'X --x 3 5-3' },
      },
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -6.5, pan: -0.3 },
        voicing: 'triad',
        centre: 67,
        plays: { 0: '123 432 123 432', 1: 'ooo', 3: 'xoo' },
      },
      lead(SOUNDS.tenorSax, 62, { gainDb: 4.5 }),
      lead(SOUNDS.cleanGuitar, 69),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -12, pan: 0.55, reverb: 0.4 },
        grip: 'open',
        touch: 'ring',
        plays: { 1: 'B43 212 b43 212' },
      },
      answers(SOUNDS.tenorSax, 62, { gainDb: 0 }),
      {
        role: 'guitar',
        sound: SOUNDS.jazzGuitar,
        channel: { gainDb: -13.5, pan: -0.55 },
        grip: 'high',
        plays: { 2: '. X.. . X..' },
      },
      {
        ...PLAYERS.pad,
        sound: SOUNDS.slowStrings,
        channel: { gainDb: -12, pan: 0.3 },
        centre: 64,
        plays: { 3: HELD },
      },
      {
        ...PLAYERS.pad,
        sound: SOUNDS.baritoneSax,
        channel: { gainDb: -8, pan: -0.3 },
        voicing: 'triad',
        centre: 52,
        plays: { 4: '1' },
      },
    ],
  },
};
