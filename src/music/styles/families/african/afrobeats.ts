/** Lagos pop: a three-two clave on the rim, shakers and soft, rolling chords. */
import type { Groove } from '../../band';
import { CLUB_HARMONY } from '../../library/harmonies/club';
import { PERCUSSION_FILLS } from '../../library/percussionFills';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import type { Style } from '../../style';

const GROOVE: Groove = {
  kick: 'X . X .',
  rim: '...x ..x. ..x. x...',
  shaker: 'x.ox',
};

export const AFROBEATS: Style = {
  id: 'afrobeats',
  name: 'Afrobeats',
  about: 'Warm, rolling Lagos pop',
  keywords: ['afrobeat', 'afropop', 'afro', 'african', 'naija', 'nigerian'],
  tempo: { min: 98, max: 112 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: CLUB_HARMONY,
  melody: { syncopation: 0.8, pace: 3.4, pentatonic: 0.85, melisma: 0.4 },
  vocal: {
    register: 'lower',
    vibrato: 0.12,
    scoop: 0.45,
    breathiness: 0.35,
    reverb: 0.35,
    echo: 0.4,
  },
  band: {
    roomSec: 1.5,
    lilt: 0.54,
    openers: ['keys'],
    core: [
      {
        role: 'drums',
        sound: KITS.deepMachine,
        channel: { gainDb: 1.5 },
        plays: {
          0: { shaker: 'x.ox' },
          1: GROOVE,
          3: {
            ...GROOVE,
            kick: 'X..x . X ..x.',
            clap: '. . . x',
            lowConga: '. ...o .o.. ...x',
          },
        },
        fills: PERCUSSION_FILLS.hands,
        trimDb: { kick: -2, rim: 3, shaker: 3, clap: -4 },
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.subBass,
        channel: { gainDb: 2 },
        centre: 35,
        plays: { 0: 'o - - -', 1: 'X--x -. . ..5.', 3: 'X--x --.. ..5- 8-5a' },
      },
      {
        role: 'keys',
        sound: SOUNDS.fmPiano,
        channel: { gainDb: -8, pan: -0.25 },
        voicing: 'close',
        centre: 63,
        plays: {
          0: 'x - - -',
          1: 'x--o --.. ..o- -.',
          3: 'x--x --o- ..x- -.o.',
        },
      },
      lead(SOUNDS.altoSax, 68, { gainDb: 4, echo: 0.25 }),
      lead(SOUNDS.kalimba, 76, { gainDb: 4.5 }),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -5, pan: 0.55, echo: 0.25 },
        grip: 'high',
        plays: { 2: '..21 .2.. 3.21 .2..' },
      },
      answers(SOUNDS.marimba, 74),
      {
        ...PLAYERS.pad,
        channel: { gainDb: -12.5 },
        plays: { 3: HELD },
      },
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: 0, pan: -0.45 },
        plays: {
          3: { highBongo: '..o. .x.. ..ox .', mutedConga: 'o... ...o . .xo.' },
        },
      },
    ],
  },
};
