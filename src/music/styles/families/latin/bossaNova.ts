/** The bossa clave on the rim, over a root-and-fifth bass. */
import { FILLS } from '../../library/fills';
import { GROOVES } from '../../library/grooves';
import { JAZZ_HARMONY } from '../../library/harmonies/jazz';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const BOSSA_NOVA: Style = {
  id: 'bossa-nova',
  name: 'Bossa nova',
  about: 'Soft Brazilian guitar',
  keywords: ['bossa', 'brazilian', 'samba'],
  tempo: { min: 116, max: 144 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: JAZZ_HARMONY,
  melody: { syncopation: 0.65, pace: 2.7, pentatonic: 0.15, melisma: 0.05 },
  vocal: {
    register: 'higher',
    vibrato: 0.15,
    scoop: 0.2,
    breathiness: 0.6,
    reverb: 0.3,
    echo: 0.05,
  },
  band: {
    roomSec: 1.3,
    openers: ['guitar'],
    core: [
      {
        role: 'guitar',
        sound: SOUNDS.nylonGuitar,
        channel: { gainDb: -3, pan: -0.3 },
        grip: 'open',
        plays: {
          0: 'P- -P -- P- | -. P- -P --',
          1: ['P- P- .P -P | -P -. P- P.', 'P- .P -. P- | .. P- .P -.'],
          3: 'P- P. .P -P | -P .P -. P.',
        },
      },
      {
        role: 'bass',
        sound: SOUNDS.uprightBass,
        channel: { gainDb: 0 },
        centre: 38,
        plays: {
          0: 'x - 5 -',
          1: 'x- -o 5- -.',
          2: 'x- -o 5- -5 | x- -o 5- -a',
          4: 'X- -5 8- 5a',
        },
      },
      {
        role: 'drums',
        sound: KITS.brushes,
        channel: { gainDb: -6.5 },
        plays: GROOVES.bossa,
        fills: FILLS.gentle,
        trimDb: { ride: -4, rim: 1.5 },
      },
      lead(SOUNDS.flute, 76, { gainDb: 1, pan: 0.1 }),
      lead(SOUNDS.piano, 74, { gainDb: 1.5, pan: 0.1 }),
    ],
    extras: [
      {
        role: 'guitar',
        name: 'Nylon guitar, thumb',
        sound: SOUNDS.nylonGuitar,
        channel: { gainDb: -7, pan: -0.3, highPassHz: 120 },
        grip: 'open',
        plays: { 0: 'B - B -' },
      },
      {
        role: 'keys',
        sound: SOUNDS.electricPiano,
        channel: { gainDb: -9, pan: 0.5 },
        voicing: 'close',
        centre: 64,
        plays: { 2: 'o - - - | - - - .', 3: 'x- -- .o -- | -. o- -- -.' },
      },
      answers(SOUNDS.vibraphone, 75, { pan: 0.4 }),
      { ...PLAYERS.handDrums, channel: { gainDb: -9, pan: 0.45 } },
      { ...PLAYERS.lowStrings, centre: 66, plays: { 4: HELD } },
    ],
  },
};
