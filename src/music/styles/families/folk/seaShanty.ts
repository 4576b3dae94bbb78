/** A work song: stamps, claps and a squeezebox. */
import type { Groove } from '../../band';
import { MODAL_HARMONY } from '../../library/harmonies/modal';
import { PERCUSSION_FILLS } from '../../library/percussionFills';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT, HELD, SOFT_BACKBEAT } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

const GROOVE: Groove = { kick: 'X . X .', floorTom: 'x . x .' };

export const SEA_SHANTY: Style = {
  id: 'sea-shanty',
  name: 'Sea shanty',
  about: 'Stamps, claps and accordion',
  keywords: ['shanty', 'pirate', 'sailor'],
  tempo: { min: 92, max: 116 },
  beatsPerBar: 4,
  swing: 0.62,
  harmony: MODAL_HARMONY,
  melody: { syncopation: 0, pace: 3, pentatonic: 0.55, melisma: 0.05 },
  vocal: {
    register: 'lower',
    vibrato: 0.2,
    scoop: 0.3,
    breathiness: 0.1,
    reverb: 0.4,
    echo: 0.05,
  },
  band: {
    roomSec: 1.7,
    openers: ['drums'],
    tag: 'X X',
    core: [
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -2, highPassHz: 35, reverb: 0.3 },
        plays: {
          1: GROOVE,
          2: { ...GROOVE, clap: SOFT_BACKBEAT },
          3: { kick: 'X x X x', floorTom: 'X .o X .o', clap: BACKBEAT },
        },
        fills: PERCUSSION_FILLS.frameDrum,
      },
      {
        role: 'bass',
        sound: SOUNDS.cello,
        channel: { gainDb: -1.5, reverb: 0.15, highPassHz: 45 },
        centre: 43,
        plays: { 0: 'x - - -', 1: 'X . 5 .', 3: 'X -. 5 -a' },
      },
      {
        role: 'keys',
        sound: SOUNDS.accordion,
        channel: { gainDb: -4.5, pan: 0.3 },
        voicing: 'triad',
        centre: 62,
        plays: { 0: 'o - - -', 1: '. o . o', 3: '1 x 1 xo' },
      },
      lead(SOUNDS.accordion, 72),
      lead(SOUNDS.fiddle, 72, { gainDb: 5.5 }),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.banjo,
        channel: { gainDb: -9.5, pan: -0.55 },
        grip: 'high',
        touch: 'ring',
        plays: { 2: 'B xu b xu' },
      },
      answers(SOUNDS.fiddle, 72, { gainDb: 1 }),
      {
        role: 'drums',
        name: 'Tambourine',
        sound: KITS.percussion,
        channel: { gainDb: -7, pan: 0.5 },
        plays: { 3: { tambourine: '. x . xo' } },
      },
      {
        ...PLAYERS.pad,
        sound: SOUNDS.frenchHorns,
        channel: { gainDb: -11.5, pan: -0.25 },
        voicing: 'triad',
        centre: 55,
        plays: { 4: HELD },
      },
    ],
  },
};
