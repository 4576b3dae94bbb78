/** Fingerpicked verses and strummed choruses. */
import { FILLS } from '../../library/fills';
import { GROOVES } from '../../library/grooves';
import { FOLK_HARMONY } from '../../library/harmonies/folk';
import { answers, lead, PLAYERS } from '../../library/players';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const FOLK: Style = {
  id: 'folk',
  name: 'Folk',
  about: 'A picked acoustic guitar',
  keywords: ['acoustic', 'guitar', 'campfire', 'singer-songwriter'],
  tempo: { min: 84, max: 118 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: FOLK_HARMONY,
  melody: { syncopation: 0.2, pace: 2.8, pentatonic: 0.7, melisma: 0.2 },
  vocal: {
    register: 'lower',
    vibrato: 0.3,
    scoop: 0.3,
    breathiness: 0.3,
    reverb: 0.28,
    echo: 0.05,
  },
  band: {
    roomSec: 1.3,
    isGentle: true,
    core: [
      {
        role: 'guitar',
        sound: SOUNDS.steelGuitar,
        channel: { gainDb: -6, pan: -0.3, highPassHz: 85 },
        grip: 'open',
        touch: 'ring',
        plays: {
          0: 'B3 21 -2 3-',
          1: ['B- b2 B1 b2', 'B3 b1 B2 b3'],
          2: ['B ou b ou', 'B.2. b1.3 B.2. b.1.'],
          3: ['X. xu .u xu', 'B. Xu b. Xu'],
          4: 'X.oU .uX. xuoU .uXu',
        },
      },
      {
        role: 'bass',
        sound: SOUNDS.uprightBass,
        channel: { gainDb: 0 },
        centre: 37,
        plays: {
          1: 'x - - .',
          2: 'x -. 5 -.',
          3: 'X -. 5 -. | X -. 5 a',
          4: 'X -x 5 -. | X 3 5 a',
        },
      },
      {
        role: 'drums',
        sound: KITS.brushes,
        channel: { gainDb: -4 },
        plays: GROOVES.train,
        fills: FILLS.gentle,
      },
      lead(SOUNDS.harmonica, 72, { gainDb: 0.5, pan: 0.1 }),
      lead(SOUNDS.steelGuitar, 68, { pan: 0.15 }),
    ],
    extras: [
      {
        role: 'guitar',
        name: 'High guitar',
        sound: SOUNDS.steelGuitar,
        channel: { gainDb: -9, pan: 0.65, highPassHz: 220 },
        grip: 'high',
        touch: 'ring',
        plays: {
          1: 'o - - - | - - - -',
          2: '. P . P',
          3: '31 23 12 31',
          4: '3213 2132 1321 3212',
        },
      },
      answers(SOUNDS.nylonGuitar, 69, { gainDb: 0, pan: 0.35 }),
      {
        role: 'keys',
        sound: SOUNDS.cello,
        channel: { gainDb: -10, pan: 0.25 },
        voicing: 'triad',
        centre: 56,
        touch: 'tie',
        plays: { 0: '1', 1: '.', 3: '1' },
      },
      PLAYERS.shaker,
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -10, pan: -0.55 },
        voicing: 'open',
        centre: 64,
        touch: 'ring',
        plays: { 4: 'X- -x -- --' },
      },
    ],
  },
};
