/** Four on the floor, an off-beat bass and chords that pump. */
import { FILLS } from '../../library/fills';
import { GROOVES } from '../../library/grooves';
import { CLUB_HARMONY } from '../../library/harmonies/club';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

export const HOUSE: Style = {
  id: 'house',
  name: 'House',
  about: 'A pumping club beat',
  keywords: ['dance', 'electronic', 'club', 'deep house'],
  tempo: { min: 118, max: 128 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: CLUB_HARMONY,
  melody: { syncopation: 0.6, pace: 2.8, pentatonic: 0.65 },
  vocal: {
    register: 'higher',
    vibrato: 0.25,
    scoop: 0.3,
    breathiness: 0.35,
    reverb: 0.45,
    echo: 0.55,
  },
  band: {
    roomSec: 1.9,
    lilt: 0.55,
    openers: ['drums'],
    core: [
      {
        role: 'drums',
        sound: KITS.punchyMachine,
        channel: { gainDb: 1 },
        plays: GROOVES.house,
        fills: FILLS.snareRoll,
        trimDb: {
          kick: -2,
          clap: -4,
          snare: -3,
          hat: 4,
          openHat: 3,
          crash: 2,
        },
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.clubBass,
        channel: { gainDb: 3, pump: 0.5 },
        centre: 35,
        plays: {
          0: 'o - - -',
          1: '.X .X .X .X',
          2: ['.X .X .X .x.8', '.X ..Xx .X .8'],
          3: '..X- .x.X -.X- .8.a',
        },
      },
      {
        role: 'keys',
        sound: SYNTHS.stab,
        channel: { gainDb: -4.5, pump: 0.35, pan: -0.15 },
        voicing: 'close',
        centre: 62,
        plays: {
          0: 'X- -x -- x-',
          1: ['x. .x . .o', '. .x . .x-.'],
          2: 'x-.x -.x- . .x',
          3: 'X-.x -.X- ..x- .x-.',
        },
      },
      lead(SYNTHS.brightLead, 74, { pump: 0.3 }),
      lead(SOUNDS.piano, 75, { gainDb: 3, echo: 0.3, pump: 0.2 }),
    ],
    extras: [
      { ...PLAYERS.pad, channel: { gainDb: -9, pump: 0.75 } },
      {
        role: 'keys',
        sound: SYNTHS.pluck,
        channel: { gainDb: -8.5, pan: 0.5, pump: 0.4, echo: 0.3 },
        voicing: 'triad',
        centre: 74,
        plays: {
          3: ['1.31 .31. 4.31 .32.', '.13. 41.3 .14. 3.2.'],
          4: '1341 3413 4134 1342',
        },
      },
      PLAYERS.riser,
      answers(SYNTHS.bell, 79, { gainDb: -3, pan: -0.4 }),
      { ...PLAYERS.shaker, channel: { gainDb: -7, pan: -0.45, pump: 0.4 } },
      {
        ...PLAYERS.pad,
        sound: SYNTHS.wideSaws,
        channel: { gainDb: -9, pump: 0.85 },
        voicing: 'triad',
        centre: 72,
        plays: { 4: HELD },
      },
    ],
  },
};
