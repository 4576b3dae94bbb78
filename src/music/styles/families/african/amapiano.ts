/** Unhurried shakers and jazz chords, until the log drum answers. */
import type { Groove } from '../../band';
import { NEO_SOUL_HARMONY } from '../../library/harmonies/neoSoul';
import { PERCUSSION_FILLS } from '../../library/percussionFills';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD, OFF_BEATS } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

const GROOVE: Groove = {
  kick: 'x',
  shaker: 'xoXo',
  rim: '. ...x . . | . ...x ..x. .x..',
};

export const AMAPIANO: Style = {
  id: 'amapiano',
  name: 'Amapiano',
  about: 'Shakers and log drum',
  keywords: ['log drum', 'afro house', 'kwaito', 'south african'],
  tempo: { min: 110, max: 116 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: NEO_SOUL_HARMONY,
  melody: { syncopation: 0.7, pace: 2.7, pentatonic: 0.85, melisma: 0.3 },
  vocal: {
    register: 'higher',
    vibrato: 0.15,
    scoop: 0.35,
    breathiness: 0.55,
    reverb: 0.45,
    echo: 0.5,
  },
  band: {
    roomSec: 2,
    lilt: 0.53,
    openers: ['drums'],
    tag: 'X..X ..XX',
    core: [
      {
        role: 'drums',
        sound: KITS.deepMachine,
        channel: { gainDb: 2.5 },
        plays: {
          0: { shaker: 'xoXo' },
          1: GROOVE,
          3: {
            ...GROOVE,
            cabasa: OFF_BEATS,
            snare: '. . . . | ...o ..o. .o.. o.o.',
          },
        },
        fills: PERCUSSION_FILLS.hands,
        trimDb: { kick: -5, shaker: 6, cabasa: 4, rim: 1, clap: -6 },
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.logDrum,
        channel: { gainDb: 3.5 },
        centre: 36,
        plays: {
          0: 'x - . .',
          1: 'X-.. . ...x ..x. | . . ...x .5..',
          3: 'X-.x ..X. ...8 .5x. | ...X ..x. .xxx 8.5.',
        },
      },
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -7.5, pan: -0.2, echo: 0.25 },
        voicing: 'close',
        centre: 64,
        plays: { 0: 'x - - -', 1: 'x- ---o - -.', 3: 'x--x --.. .x-- ..o-' },
      },
      lead(SYNTHS.squareLead, 74),
      lead(SOUNDS.flute, 77),
    ],
    extras: [
      {
        ...PLAYERS.pad,
        sound: SYNTHS.glassPad,
        channel: { gainDb: -10 },
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.subBass,
        channel: { gainDb: -4 },
        centre: 33,
        touch: 'tie',
        plays: { 3: HELD },
      },
      answers(SOUNDS.sopranoSax, 74),
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -3, pan: 0.5 },
        plays: { 2: { highConga: '. .x.. . ..xo', highBlock: '. . ..o. .' } },
      },
      {
        role: 'keys',
        sound: SYNTHS.stab,
        channel: { gainDb: -8.5, pan: 0.4 },
        voicing: 'triad',
        centre: 72,
        plays: { 4: '..x. .x.. x..x .' },
      },
    ],
  },
};
