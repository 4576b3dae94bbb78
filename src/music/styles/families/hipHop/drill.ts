/** Hats in threes and twos, a late snare and a sliding 808. */
import type { Groove } from '../../band';
import { FILLS } from '../../library/fills';
import { LOOP_HARMONY } from '../../library/harmonies/loop';
import { answers, lead, PLAYERS } from '../../library/players';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

const GROOVE: Groove = {
  kick: 'X . . .x | . .x . .',
  snare: '. . X . | . . . X',
  hat: 'X..x ..x. X..x ..x.',
};

export const DRILL: Style = {
  id: 'drill',
  name: 'Drill',
  about: 'Dark rap with sliding bass',
  keywords: ['uk drill', 'grime', 'drill rap'],
  tempo: { min: 138, max: 146 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: LOOP_HARMONY,
  melody: {
    syncopation: 0.7,
    pace: 3.9,
    pentatonic: 0.8,
    melisma: 0.05,
    rap: true,
  },
  vocal: {
    register: 'lower',
    vibrato: 0.05,
    scoop: 0.2,
    breathiness: 0.1,
    reverb: 0.2,
    echo: 0.3,
  },
  band: {
    roomSec: 2.1,
    openers: ['keys'],
    core: [
      {
        role: 'drums',
        sound: KITS.punchyMachine,
        channel: { gainDb: 1 },
        plays: {
          1: GROOVE,
          3: {
            ...GROOVE,
            kick: 'X . . .x | . .X x. .',
            rim: '. . . ...o | . ...o ..o. .ooo',
          },
        },
        fills: FILLS.stutter,
        trimDb: { kick: -3, hat: 4, snare: -2 },
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.boomBass,
        channel: { gainDb: 5 },
        centre: 33,
        plays: {
          0: 'o - - -',
          1: 'X - -. .x | -. .x - -.',
          3: 'X - -. .x | -. .X -. .',
        },
      },
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -4.5, lowPassHz: 2200, reverb: 0.45 },
        voicing: 'triad',
        centre: 69,
        touch: 'ring',
        plays: { 0: '1 -3 - 2', 3: '1- -3 -- 2- | 4- -3 -2 -3' },
      },
      lead(SOUNDS.violin, 74, { gainDb: 5, echo: 0.3 }),
      lead(SYNTHS.bell, 77),
    ],
    extras: [
      {
        role: 'bass',
        sound: SYNTH_BASSES.slidingBass,
        channel: { gainDb: 2 },
        centre: 38,
        plays: { 2: '. . . . | . . . 8', 3: '. . .8 . | . . .8 -5' },
      },
      {
        ...PLAYERS.pad,
        sound: SYNTHS.glassPad,
        channel: { gainDb: -12 },
      },
      {
        role: 'keys',
        sound: SOUNDS.pizzicato,
        channel: { gainDb: -8.5, pan: 0.45 },
        voicing: 'triad',
        centre: 62,
        plays: { 3: '1..2 ..3. 1..2 ..3.' },
      },
      answers(SYNTHS.bell, 79),
      PLAYERS.riser,
    ],
  },
};
