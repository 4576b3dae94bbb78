/** The eight-beat keherwa on hand drums, a sitar, and film strings in octaves. */
import type { Groove } from '../../band';
import { FILMI_HARMONY } from '../../library/harmonies/filmi';
import { PERCUSSION_FILLS } from '../../library/percussionFills';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import type { Style } from '../../style';

const GROOVE: Groove = {
  lowConga: 'X..x . X..x ..x.',
  highBongo: '..x. xox. ..x. xo..',
};

export const BOLLYWOOD: Style = {
  id: 'bollywood',
  name: 'Bollywood',
  about: 'Sitar, hand drums and strings',
  keywords: ['filmi', 'indian', 'hindi pop', 'bhangra', 'desi', 'sitar'],
  tempo: { min: 92, max: 116 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: FILMI_HARMONY,
  melody: { syncopation: 0.4, pace: 3.2, pentatonic: 0.2, melisma: 0.9 },
  vocal: {
    register: 'higher',
    vibrato: 0.4,
    scoop: 0.8,
    breathiness: 0.25,
    reverb: 0.45,
    echo: 0.35,
  },
  band: {
    roomSec: 1.8,
    lilt: 0.57,
    openers: ['keys'],
    tag: 'X.xX .xX. xX.. X.X.',
    core: [
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -4.5, highPassHz: 45 },
        plays: {
          1: GROOVE,
          3: {
            ...GROOVE,
            kick: 'X..x . X..x .',
            clap: BACKBEAT,
            tambourine: 'o.xo',
          },
        },
        fills: PERCUSSION_FILLS.hands,
      },
      {
        role: 'bass',
        sound: SOUNDS.fingeredBass,
        channel: { gainDb: 1, lowPassHz: 900 },
        centre: 36,
        plays: { 0: 'x - - -', 1: 'X--x -. X--5 -.', 3: 'X--x -.5. X--x -.8.' },
      },
      {
        role: 'keys',
        sound: SOUNDS.sitar,
        channel: { gainDb: -7, pan: 0.35 },
        voicing: 'triad',
        centre: 62,
        touch: 'ring',
        plays: { 0: '1 3 4 4', 1: '1 .3 4 .3', 3: '1.33 4.3. 1.33 432.' },
      },
      lead(SOUNDS.flute, 77),
      lead(SOUNDS.sitar, 67),
    ],
    extras: [
      {
        role: 'bass',
        sound: SYNTH_BASSES.bayan,
        channel: { gainDb: -5, pan: -0.15 },
        centre: 43,
        plays: { 1: '...x -. . ..x-' },
      },
      {
        ...PLAYERS.pad,
        name: 'Harmonium',
        sound: SOUNDS.accordion,
        channel: { gainDb: -11, pan: -0.45 },
        voicing: 'triad',
        centre: 60,
      },
      answers(SOUNDS.flute, 79),
      {
        role: 'keys',
        sound: SOUNDS.strings,
        channel: { gainDb: -7, pan: -0.35 },
        voicing: 'triad',
        centre: 70,
        inOctaves: true,
        plays: { 3: '3 - - - | -. . 4321 2-1-' },
      },
    ],
  },
};
