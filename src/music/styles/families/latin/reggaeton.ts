/** The dembow: a steady kick, and a snare on the back of each tresillo. */
import type { Groove } from '../../band';
import { POP_HARMONY } from '../../library/harmonies/pop';
import { PERCUSSION_FILLS } from '../../library/percussionFills';
import { answers, lead, PLAYERS } from '../../library/players';
import { DEMBOW, FOUR_ON_THE_FLOOR, HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

const GROOVE: Groove = { kick: FOUR_ON_THE_FLOOR, snare: DEMBOW };

export const REGGAETON: Style = {
  id: 'reggaeton',
  name: 'Reggaeton',
  about: 'The dembow beat',
  keywords: [
    'reggaetón',
    'dembow',
    'perreo',
    'urbano',
    'latin pop',
    'dancehall',
  ],
  tempo: { min: 88, max: 100 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: POP_HARMONY,
  melody: { syncopation: 0.7, pace: 3.8, pentatonic: 0.55, melisma: 0.2 },
  vocal: {
    register: 'lower',
    vibrato: 0.1,
    scoop: 0.35,
    breathiness: 0.25,
    reverb: 0.3,
    echo: 0.4,
  },
  band: {
    roomSec: 1.5,
    openers: ['keys'],
    tag: 'X..X ..X.',
    core: [
      {
        role: 'drums',
        sound: KITS.deepMachine,
        channel: { gainDb: 1 },
        plays: {
          0: { rim: DEMBOW },
          1: { kick: FOUR_ON_THE_FLOOR, rim: DEMBOW },
          2: GROOVE,
          3: { ...GROOVE, hat: 'xo', timbale: '. . . . | . . . .oxx' },
        },
        fills: PERCUSSION_FILLS.abanico,
        trimDb: { kick: -2, hat: 2 },
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.subBass,
        channel: { gainDb: 4, pump: 0.3 },
        centre: 34,
        plays: { 0: 'o - - -', 1: 'X- -. X- -.', 3: 'X--x --x. X--x --5.' },
      },
      {
        role: 'keys',
        sound: SYNTHS.pluck,
        channel: { gainDb: -8, pan: -0.2, echo: 0.2 },
        voicing: 'triad',
        centre: 64,
        plays: { 0: 'x--x --x- x--x --x-' },
      },
      lead(SOUNDS.panFlute, 76, { echo: 0.3 }),
      lead(SOUNDS.nylonGuitar, 69, { gainDb: 6.5 }),
    ],
    extras: [
      {
        ...PLAYERS.pad,
        channel: { gainDb: -10, pump: 0.6 },
        plays: { 2: HELD },
      },
      {
        role: 'guitar',
        sound: SOUNDS.nylonGuitar,
        channel: { gainDb: -7.5, pan: 0.5 },
        grip: 'open',
        touch: 'ring',
        plays: { 2: 'B..2 ..1. b..2 ..3.' },
      },
      answers(SOUNDS.marimba, 74),
      PLAYERS.riser,
      {
        role: 'keys',
        sound: SYNTHS.wideSaws,
        channel: { gainDb: -8.5, pump: 0.5 },
        voicing: 'triad',
        centre: 72,
        plays: { 4: '.x' },
      },
    ],
  },
};
