/** A pedalled piano, which strings and drums join late. */
import { FILLS } from '../../library/fills';
import { GROOVES } from '../../library/grooves';
import { BALLAD_HARMONY } from '../../library/harmonies/ballad';
import { answers, lead, PLAYERS } from '../../library/players';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const PIANO_BALLAD: Style = {
  id: 'piano-ballad',
  name: 'Piano ballad',
  about: 'Slow, with swelling strings',
  keywords: ['piano', 'ballad', 'slow', 'strings', 'love song'],
  tempo: { min: 62, max: 86 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: BALLAD_HARMONY,
  melody: { syncopation: 0.3, pace: 2.3, pentatonic: 0.35, melisma: 0.5 },
  vocal: {
    register: 'higher',
    vibrato: 0.65,
    scoop: 0.45,
    breathiness: 0.4,
    reverb: 0.55,
    echo: 0.2,
  },
  band: {
    roomSec: 2.2,
    isGentle: true,
    core: [
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -5, pan: 0.1, reverb: 0.35 },
        voicing: 'close',
        centre: 61,
        touch: 'ring',
        plays: {
          0: 'x - x -',
          1: ['x o x o', 'x- 23 4- 32'],
          2: ['x1 o1 x1 o1', '12 34 x- 32'],
          3: 'X1 x1 X1 x.23',
          4: 'Xo xo Xo x.34',
        },
      },
      {
        role: 'bass',
        name: 'Piano, left hand',
        sound: SOUNDS.piano,
        channel: { gainDb: -2, pan: -0.1, highPassHz: 50 },
        centre: 41,
        touch: 'ring',
        plays: { 0: 'x - - -', 1: 'x- -5 8- --', 3: 'X5 8- -5 8-' },
      },
      {
        role: 'drums',
        sound: KITS.studio,
        channel: { gainDb: -2, reverb: 0.22 },
        plays: GROOVES.ballad,
        fills: FILLS.toms,
      },
      lead(SOUNDS.piano, 77, { gainDb: 1.5, reverb: 0.4 }),
      lead(SOUNDS.cello, 60, { gainDb: 5 }),
    ],
    extras: [
      PLAYERS.lowStrings,
      {
        role: 'bass',
        sound: SOUNDS.fingeredBass,
        channel: { gainDb: -2, lowPassHz: 900 },
        centre: 35,
        plays: { 3: 'X- -o x- --', 4: 'X- --.x X- -a' },
      },
      answers(SOUNDS.piano, 79, { gainDb: -1, pan: 0.25, reverb: 0.4 }),
      PLAYERS.highStrings,
    ],
  },
};
