/** A racing breakbeat over a slow, growling bass. */
import type { Groove } from '../../band';
import { FILLS } from '../../library/fills';
import { CLUB_HARMONY } from '../../library/harmonies/club';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

const GROOVE: Groove = { kick: 'X . .X .', snare: BACKBEAT, hat: 'xo' };

export const DRUM_AND_BASS: Style = {
  id: 'drum-and-bass',
  name: 'Drum and bass',
  about: 'Fast breaks, deep bass',
  keywords: [
    'drum n bass',
    'drum & bass',
    'dnb',
    'jungle',
    'breakbeat',
    'dubstep',
  ],
  tempo: { min: 168, max: 176 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: CLUB_HARMONY,
  melody: { syncopation: 0.55, pace: 2.6, pentatonic: 0.65, melisma: 0.3 },
  vocal: {
    register: 'higher',
    vibrato: 0.2,
    scoop: 0.3,
    breathiness: 0.55,
    reverb: 0.55,
    echo: 0.55,
  },
  band: {
    roomSec: 2.4,
    openers: ['keys'],
    core: [
      {
        role: 'drums',
        sound: KITS.punchyMachine,
        channel: { gainDb: -1 },
        plays: {
          0: { hat: 'xo' },
          1: GROOVE,
          2: { ...GROOVE, snare: '. X..o .o.. X' },
          3: { ...GROOVE, snare: '. X..o .o.. X..?', hat: 'x.xo', ride: 'xx' },
        },
        fills: FILLS.breakbeat,
        trimDb: { kick: -2, hat: 3, ride: 4 },
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.reeseBass,
        channel: { gainDb: 3.5 },
        centre: 33,
        plays: {
          0: 'o - - -',
          1: 'X - - - | - - -. .',
          3: 'X - -x - | - -. 8- -5',
        },
      },
      {
        role: 'keys',
        sound: SOUNDS.fmPiano,
        channel: { gainDb: -9, echo: 0.35, pan: -0.25 },
        voicing: 'close',
        centre: 65,
        touch: 'ring',
        plays: {
          0: 'x - - - | - - - -',
          2: 'x - -o - | - - - -',
          3: 'x - -x - | - -o - 43',
        },
      },
      lead(SYNTHS.bell, 79, { echo: 0.4 }),
      lead(SYNTHS.softLead, 74),
    ],
    extras: [
      {
        ...PLAYERS.pad,
        sound: SYNTHS.glassPad,
        channel: { gainDb: -10.5 },
        centre: 67,
      },
      {
        role: 'drums',
        name: 'Break',
        sound: KITS.jazz,
        channel: { gainDb: -11, highPassHz: 350, pan: 0.3, drive: 0.2 },
        plays: {
          2: { snare: '. x..o .o.o ..x.', ride: 'xo' },
          4: { snare: '.o.o x..o .o.o ..xo', ride: 'xx', tambourine: 'xoxo' },
        },
      },
      PLAYERS.riser,
      answers(SYNTHS.pluck, 77),
    ],
  },
};
