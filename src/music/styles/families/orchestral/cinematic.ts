/** A film score: a string ostinato, horns and great drums. */
import { CINEMATIC_HARMONY } from '../../library/harmonies/cinematic';
import { PERCUSSION_FILLS } from '../../library/percussionFills';
import { lead, PLAYERS } from '../../library/players';
import { HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const CINEMATIC: Style = {
  id: 'cinematic',
  name: 'Cinematic',
  about: 'A sweeping film score',
  keywords: [
    'orchestral',
    'orchestra',
    'epic',
    'film score',
    'soundtrack',
    'trailer',
    'symphonic',
  ],
  tempo: { min: 80, max: 108 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: CINEMATIC_HARMONY,
  melody: { syncopation: 0.1, pace: 2.2, pentatonic: 0.3, melisma: 0.2 },
  vocal: {
    register: 'higher',
    vibrato: 0.7,
    scoop: 0.25,
    breathiness: 0.3,
    reverb: 0.7,
    echo: 0.1,
  },
  band: {
    roomSec: 2.9,
    isGentle: true,
    tag: 'X..X ..X. XXX X.',
    core: [
      {
        role: 'drums',
        sound: KITS.power,
        channel: {
          gainDb: -3.5,
          reverb: 0.22,
          highPassHz: 50,
          lowPassHz: 7000,
        },
        plays: {
          1: { kick: 'x . . .' },
          2: { kick: 'X . x .', floorTom: 'x ..oo x .o' },
          3: {
            kick: 'X..x ..x. X .',
            floorTom: 'X . X ..ox',
            snare: '. . x ...o',
          },
        },
        fills: PERCUSSION_FILLS.warDrums,
      },
      {
        role: 'bass',
        sound: SOUNDS.basses,
        channel: { gainDb: -2 },
        centre: 36,
        touch: 'tie',
        plays: { 0: HELD },
      },
      {
        role: 'keys',
        sound: SOUNDS.pizzicato,
        channel: { gainDb: -7, pan: -0.35, reverb: 0.2 },
        voicing: 'triad',
        centre: 62,
        plays: { 1: '11 31 13 12', 3: '3113 1131 3113 1132' },
      },
      {
        ...PLAYERS.pad,
        sound: SOUNDS.strings,
        channel: { gainDb: -8, pan: 0.2 },
        centre: 64,
      },
      lead(SOUNDS.frenchHorns, 65),
      lead(SOUNDS.violin, 77, { gainDb: 5 }),
    ],
    extras: [
      {
        ...PLAYERS.pad,
        sound: SOUNDS.slowStrings,
        channel: { gainDb: -12, pan: 0.4 },
        voicing: 'triad',
        centre: 77,
        plays: { 2: HELD },
      },
      {
        role: 'keys',
        sound: SOUNDS.frenchHorns,
        channel: { gainDb: -8, pan: 0.3 },
        voicing: 'triad',
        centre: 58,
        plays: { 3: 'x - - -x' },
      },
      {
        role: 'bass',
        sound: SOUNDS.timpani,
        channel: { gainDb: -3.5 },
        centre: 45,
        plays: { 3: 'X . . .5 | X . . ooxx' },
      },
      {
        role: 'keys',
        sound: SOUNDS.harp,
        channel: { gainDb: -13, pan: -0.6 },
        voicing: 'triad',
        centre: 70,
        touch: 'ring',
        plays: { 0: '12 34 54 32', 3: '.' },
      },
      {
        role: 'keys',
        sound: SOUNDS.brass,
        channel: { gainDb: -12, pan: -0.2, reverb: 0.45 },
        voicing: 'triad',
        centre: 68,
        plays: { 4: 'X-.x -.x. X -.' },
      },
    ],
  },
};
