/** A Chicago shuffle on twelve bars, with guitar and bass on the same riff. */
import type { Groove } from '../../band';
import { FILLS } from '../../library/fills';
import { BLUES_HARMONY } from '../../library/harmonies/blues';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD, SOFT_BACKBEAT } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

const GROOVE: Groove = { kick: 'x . x .', snare: SOFT_BACKBEAT, hat: 'xo' };

export const BLUES_SHUFFLE: Style = {
  id: 'blues-shuffle',
  name: 'Blues shuffle',
  about: 'Harmonica and a rolling riff',
  keywords: ['blues', 'bluesy', 'chicago blues', 'twelve-bar', 'blues rock'],
  tempo: { min: 100, max: 128 },
  beatsPerBar: 4,
  swing: 0.667,
  harmony: BLUES_HARMONY,
  melody: { syncopation: 0.5, pace: 2.8, pentatonic: 1, melisma: 0.5 },
  vocal: {
    register: 'lower',
    vibrato: 0.35,
    scoop: 0.85,
    breathiness: 0.15,
    reverb: 0.22,
    echo: 0.15,
  },
  band: {
    roomSec: 1.1,
    openers: ['guitar'],
    tag: '.xx xxx X .X',
    core: [
      {
        role: 'drums',
        sound: KITS.studio,
        channel: { gainDb: -2 },
        plays: {
          1: GROOVE,
          2: { ...GROOVE, snare: '.o Xo .o Xo' },
          3: {
            kick: 'x',
            snare: 'oo Xo oo Xo',
            ride: 'x',
            pedal: SOFT_BACKBEAT,
          },
        },
        fills: FILLS.shuffle,
      },
      {
        role: 'bass',
        sound: SOUNDS.fingeredBass,
        channel: { gainDb: 0 },
        centre: 35,
        plays: {
          0: 'x - - -o',
          1: 'Xx',
          2: 'Xx 33 55 66',
          3: 'Xx 33 55 66 | 77 66 55 3c',
        },
      },
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -5, pan: -0.45, drive: 0.25 },
        grip: 'high',
        plays: { 0: 'x - - -', 1: '.U', 3: 'mU' },
      },
      lead(SOUNDS.harmonica, 71, { gainDb: 1, drive: 0.25 }),
      lead(SOUNDS.drivenGuitar, 68),
    ],
    extras: [
      answers(SOUNDS.harmonica, 71, { gainDb: -3.5 }),
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -13.5, pan: 0.5 },
        voicing: 'close',
        centre: 67,
        plays: { 2: 'x. .x -- .', 3: 'x. .x -- . | ooo xoo x .', 4: 'xoo' },
      },
      {
        role: 'bass',
        sound: SOUNDS.drivenGuitar,
        channel: { gainDb: -5, pan: 0.6, lowPassHz: 3000 },
        centre: 47,
        plays: { 3: 'Xx 33 55 66 | 77 66 55 3c' },
      },
      {
        ...PLAYERS.pad,
        sound: SOUNDS.jazzOrgan,
        channel: { gainDb: -12.5, pan: -0.3 },
        voicing: 'close',
        centre: 66,
        plays: { 4: HELD },
      },
    ],
  },
};
