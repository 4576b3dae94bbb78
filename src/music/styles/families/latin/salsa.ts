/** Two-three son clave, with the piano's montuno and a tumbao that lands ahead of each chord. */
import type { Groove } from '../../band';
import { SON_HARMONY } from '../../library/harmonies/son';
import { PERCUSSION_FILLS } from '../../library/percussionFills';
import { answers, lead } from '../../library/players';
import {
  CASCARA,
  CONGA_SLAPS,
  MONTUNO,
  SON_CLAVE,
  TUMBAO,
} from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

const GROOVE: Groove = {
  claves: SON_CLAVE,
  mutedConga: CONGA_SLAPS,
  highConga: '. ..xx . ..xx',
};

export const SALSA: Style = {
  id: 'salsa',
  name: 'Salsa',
  about: 'Congas, piano and brass',
  keywords: [
    'mambo',
    'cuban',
    'son cubano',
    'cha-cha',
    'latin',
    'timba',
    'rumba',
  ],
  tempo: { min: 88, max: 104 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: SON_HARMONY,
  melody: { syncopation: 0.85, pace: 3.6, pentatonic: 0.2, melisma: 0.15 },
  vocal: {
    register: 'lower',
    vibrato: 0.35,
    scoop: 0.35,
    breathiness: 0.1,
    reverb: 0.25,
    echo: 0.1,
  },
  band: {
    roomSec: 1.2,
    openers: ['keys'],
    tag: 'X.XX .X.X ..X. X...',
    core: [
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: 0, highPassHz: 60 },
        plays: {
          0: { claves: SON_CLAVE },
          1: GROOVE,
          2: { ...GROOVE, rim: CASCARA },
          3: {
            ...GROOVE,
            lowConga: '. . ...x x...',
            cowbell: 'X.x. X.xx X.xx X.xx',
          },
        },
        fills: PERCUSSION_FILLS.abanico,
        trimDb: { claves: -2, cowbell: -4, rim: -3 },
      },
      {
        role: 'bass',
        sound: SOUNDS.uprightBass,
        channel: { gainDb: 1 },
        centre: 38,
        plays: { 0: TUMBAO },
      },
      {
        role: 'keys',
        sound: SOUNDS.brightPiano,
        channel: { gainDb: -5.5, pan: -0.3 },
        voicing: 'triad',
        centre: 66,
        inOctaves: true,
        plays: { 0: MONTUNO },
      },
      lead(SOUNDS.trumpet, 73, { gainDb: 3.5 }),
      lead(SOUNDS.flute, 81),
    ],
    extras: [
      {
        role: 'keys',
        sound: SOUNDS.brass,
        channel: { gainDb: -5, pan: 0.35 },
        voicing: 'triad',
        centre: 70,
        plays: {
          3: '. . . . | ...x .X.. x..X --..',
          4: 'X... . . ..x. | .x.x .X.. x..X --..',
        },
      },
      {
        role: 'drums',
        name: 'Bongos and güiro',
        sound: KITS.percussion,
        channel: { gainDb: -6, pan: 0.5 },
        plays: {
          1: { shaker: 'x.oo' },
          2: {
            longGuiro: 'x.',
            guiro: '..oo',
            highBongo: 'xoo. xo.. xoo. xo..',
            lowBongo: '. ..x. . ..x.',
          },
        },
      },
      answers(SOUNDS.trombone, 60),
      {
        role: 'keys',
        sound: SOUNDS.trombone,
        channel: { gainDb: -4.5, pan: -0.5 },
        voicing: 'triad',
        centre: 55,
        plays: { 4: '1--2 --3- -.2. 1-..' },
      },
    ],
  },
};
