/** Fifties rock: a boogie bass, hammered piano and a slap of echo. */
import { FILLS } from '../../library/fills';
import { BLUES_HARMONY } from '../../library/harmonies/blues';
import { answers, lead } from '../../library/players';
import { BOOGIE } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const ROCK_AND_ROLL: Style = {
  id: 'rock-and-roll',
  name: 'Rock and roll',
  about: 'Boogie bass, pounding piano',
  keywords: [
    'rock n roll',
    'rock & roll',
    'rockabilly',
    'boogie',
    'boogie-woogie',
    'jive',
  ],
  tempo: { min: 148, max: 176 },
  beatsPerBar: 4,
  swing: 0.58,
  harmony: BLUES_HARMONY,
  melody: { syncopation: 0.45, pace: 3.4, pentatonic: 0.85, melisma: 0.2 },
  vocal: {
    register: 'lower',
    vibrato: 0.3,
    scoop: 0.65,
    breathiness: 0.1,
    reverb: 0.2,
    echo: 0.35,
  },
  band: {
    roomSec: 0.9,
    openers: ['keys'],
    tag: 'X. .. X. XX',
    core: [
      {
        role: 'drums',
        sound: KITS.jazz,
        channel: { gainDb: -5 },
        plays: {
          1: { kick: 'x . x .', snare: '. Xx . X', hat: 'xo' },
          3: { kick: 'X . X .o', snare: '. XX . X', ride: 'xo' },
        },
        fills: FILLS.shuffle,
      },
      {
        role: 'bass',
        sound: SOUNDS.uprightBass,
        channel: { gainDb: -0.5 },
        centre: 36,
        plays: { 0: 'X . 5 .', 1: 'X 3 5 3', 2: BOOGIE },
      },
      {
        role: 'keys',
        sound: SOUNDS.honkyTonk,
        channel: { gainDb: -13, pan: 0.35 },
        voicing: 'close',
        centre: 68,
        plays: { 0: 'X. .x . .', 1: '. x. .x .', 2: '.x', 3: 'xo', 4: 'Xx' },
      },
      lead(SOUNDS.cleanGuitar, 69, { drive: 0.25 }),
      lead(SOUNDS.tenorSax, 63, { gainDb: 4.5 }),
    ],
    extras: [
      {
        role: 'bass',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -7, pan: -0.55, drive: 0.2, highPassHz: 110 },
        centre: 48,
        plays: { 1: 'Xx 33 55 65' },
      },
      answers(SOUNDS.tenorSax, 63, { gainDb: 0 }),
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -5.5, pan: -0.3 },
        plays: { 3: { clap: '. xx . x' } },
      },
      {
        role: 'keys',
        sound: SOUNDS.altoSax,
        channel: { gainDb: -9.5, pan: -0.3 },
        voicing: 'triad',
        centre: 63,
        plays: { 4: 'X- -x . . | . .x -. x.' },
      },
    ],
  },
};
