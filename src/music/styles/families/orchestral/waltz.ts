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
        sound: SOUNDS.pizzicato,
        channel: { gainDb: 2, highPassHz: 40 },
        centre: 41,
        plays: { 0: 'x . . | 5 . .' },
      },
      {
        role: 'keys',
        sound: SOUNDS.strings,
        channel: { gainDb: -1, pan: -0.3 },
        voicing: 'triad',
        centre: 62,
        plays: { 0: '. o. o.', 3: '. x- x.' },
      },
      lead(SOUNDS.violin, 77, { gainDb: 5 }),
      lead(SOUNDS.oboe, 74),
    ],
    extras: [
      {
        role: 'bass',
        sound: SOUNDS.basses,
        channel: { gainDb: 0 },
        centre: 36,
        plays: { 2: 'x -. . | 5 -. .' },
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
        sound: SOUNDS.slowStrings,
        channel: { gainDb: -8, pan: 0.3 },
        voicing: 'triad',
        centre: 74,
        inOctaves: true,
        plays: { 3: '3 - - | - - 2' },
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
