/** Half-time verses that snap into a glossy dance chorus. */
import type { Groove } from '../../band';
import { FILLS } from '../../library/fills';
import { ROYAL_ROAD_HARMONY } from '../../library/harmonies/royalRoad';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT, HALF_TIME, HELD, OFF_BEATS } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

const GROOVE: Groove = {
  kick: 'X X X X..x',
  snare: BACKBEAT,
  clap: '. X . X.x.',
  hat: 'o.xo',
};

export const K_POP: Style = {
  id: 'k-pop',
  name: 'K-pop',
  about: 'Glossy, punchy dance pop',
  keywords: ['kpop', 'korean', 'korean pop', 'dance pop', 'electropop'],
  tempo: { min: 112, max: 130 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: ROYAL_ROAD_HARMONY,
  melody: { syncopation: 0.6, pace: 3.7, pentatonic: 0.55, melisma: 0.4 },
  vocal: {
    register: 'higher',
    vibrato: 0.25,
    scoop: 0.4,
    breathiness: 0.35,
    reverb: 0.35,
    echo: 0.4,
  },
  band: {
    roomSec: 1.5,
    openers: ['keys'],
    tag: 'X.X. .X.X',
    core: [
      {
        role: 'drums',
        sound: KITS.punchyMachine,
        channel: { gainDb: -2 },
        plays: {
          1: { kick: 'X ...x . .x', clap: HALF_TIME, hat: 'xx xx xx xxxx' },
          2: { kick: 'X..x ..x. .x .', clap: BACKBEAT, hat: 'xx x.xx xx xxx' },
          3: GROOVE,
          4: { ...GROOVE, openHat: OFF_BEATS, hat: 'oo..' },
        },
        fills: FILLS.snareRoll,
        trimDb: { kick: -2, clap: -3, snare: -3, hat: 3 },
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.clubBass,
        channel: { gainDb: 4, drive: 0.2 },
        centre: 35,
        plays: { 0: 'o - - -', 1: 'X- -..x -. .8', 3: 'X-.x .8x. X-.x .58.' },
      },
      {
        role: 'keys',
        sound: SYNTHS.synthBrass,
        channel: { gainDb: -6, pump: 0.4 },
        voicing: 'close',
        centre: 66,
        plays: {
          0: 'o - - -',
          1: 'x-.. . . ..o.',
          2: 'x-.x -. . ..o.',
          3: 'X-.x -.x. .x-. x.x.',
        },
      },
      lead(SYNTHS.brightLead, 77, { gainDb: 0.5 }),
      lead(SYNTHS.bell, 79),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.mutedGuitar,
        channel: { gainDb: -8.5, pan: 0.6 },
        grip: 'high',
        plays: { 2: '..xu .u.u ..xu .ux.' },
      },
      PLAYERS.riser,
      answers(SYNTHS.squareLead, 79),
      {
        ...PLAYERS.pad,
        sound: SYNTHS.wideSaws,
        channel: { gainDb: -8.5, pump: 0.75 },
        centre: 70,
        plays: { 3: HELD },
      },
      {
        role: 'keys',
        sound: SOUNDS.brightPiano,
        channel: { gainDb: -13, pan: -0.45 },
        voicing: 'triad',
        centre: 76,
        plays: { 4: 'x..x ..x. .x.. x.x.' },
      },
    ],
  },
};
