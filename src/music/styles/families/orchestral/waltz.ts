/** A Viennese ballroom: the bass on one, and the strings on two and three. */
import { CLASSICAL_HARMONY } from '../../library/harmonies/classical';
import { answers, lead } from '../../library/players';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const WALTZ: Style = {
  id: 'waltz',
  name: 'Waltz',
  about: 'Ballroom strings in three',
  keywords: ['viennese', 'classical', 'ballroom', 'fairy tale'],
  tempo: { min: 138, max: 174 },
  beatsPerBar: 3,
  swing: 0.5,
  harmony: CLASSICAL_HARMONY,
  melody: { syncopation: 0, pace: 2.5, pentatonic: 0, melisma: 0.2 },
  vocal: {
    register: 'higher',
    vibrato: 0.8,
    scoop: 0.15,
    breathiness: 0.2,
    reverb: 0.55,
    echo: 0,
  },
  band: {
    roomSec: 2.2,
    openers: ['bass', 'keys'],
    tag: 'X . X',
    core: [
      {
        role: 'bass',
        name: 'Plucked basses',
        sound: SOUNDS.uprightBass,
        channel: { gainDb: 1, reverb: 0.2 },
        centre: 39,
        plays: { 0: 'x . . | 5 . .' },
      },
      {
        role: 'keys',
        sound: SOUNDS.pizzicato,
        channel: { gainDb: -6, pan: -0.3, reverb: 0.25 },
        voicing: 'triad',
        centre: 64,
        plays: { 0: '. o o', 3: '. X x' },
      },
      lead(SOUNDS.violin, 77, { gainDb: 5 }),
      lead(SOUNDS.oboe, 74),
    ],
    extras: [
      {
        role: 'keys',
        sound: SOUNDS.harp,
        channel: { gainDb: -10, pan: -0.55 },
        voicing: 'close',
        centre: 66,
        plays: { 2: '. x. o.' },
      },
      answers(SOUNDS.flute, 81),
      {
        role: 'keys',
        sound: SOUNDS.frenchHorns,
        channel: { gainDb: -3, pan: 0.4 },
        voicing: 'triad',
        centre: 58,
        plays: { 2: '. o. o.' },
      },
      {
        role: 'keys',
        sound: SOUNDS.strings,
        channel: { gainDb: -5.5, pan: 0.3 },
        voicing: 'triad',
        centre: 67,
        inOctaves: true,
        plays: { 1: '1 - - | - - -', 3: '3 - - | - - 2' },
      },
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -9, highPassHz: 45, reverb: 0.4 },
        plays: {
          3: { triangle: 'x . . | . . .' },
          4: { triangle: 'x . .', kick: 'x . .', snare: '. o o' },
        },
      },
    ],
  },
};
