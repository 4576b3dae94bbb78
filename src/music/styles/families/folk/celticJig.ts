/** A jig: three quick notes to the beat, over a frame drum and a drone. */
import { MODAL_HARMONY } from '../../library/harmonies/modal';
import { PERCUSSION_FILLS } from '../../library/percussionFills';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const CELTIC_JIG: Style = {
  id: 'celtic-jig',
  name: 'Celtic jig',
  about: 'Fiddle and frame drum',
  keywords: ['celtic', 'jig', 'irish', 'scottish', 'ceilidh', 'irish folk'],
  tempo: { min: 100, max: 122 },
  beatsPerBar: 4,
  swing: 0.667,
  harmony: MODAL_HARMONY,
  melody: { syncopation: 0.05, pace: 3, pentatonic: 0.7, melisma: 0.4 },
  vocal: {
    register: 'higher',
    vibrato: 0.2,
    scoop: 0.35,
    breathiness: 0.3,
    reverb: 0.4,
    echo: 0.05,
  },
  band: {
    roomSec: 1.6,
    openers: ['guitar'],
    tag: 'X-x X-x',
    core: [
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: 2, highPassHz: 90, lowPassHz: 3500 },
        plays: {
          1: { floorTom: 'x . x .', lowTom: '..o x.o ..o x.o' },
          3: { floorTom: 'X x X x', lowTom: '.oo ..o .oo .ox' },
        },
        fills: PERCUSSION_FILLS.frameDrum,
      },
      {
        role: 'bass',
        sound: SOUNDS.uprightBass,
        channel: { gainDb: -1.5 },
        centre: 38,
        plays: { 0: 'x - - -', 2: 'x - 5 -', 3: 'X 5 X 5-a' },
      },
      {
        role: 'guitar',
        sound: SOUNDS.steelGuitar,
        channel: { gainDb: -8.5, pan: -0.4 },
        grip: 'open',
        touch: 'ring',
        plays: {
          0: 'B32 123 b32 123',
          1: 'x-u o-u x-u o-u',
          3: 'Xuo x-u Xuo xuo',
        },
      },
      lead(SOUNDS.fiddle, 74, { gainDb: 5.5 }),
      lead(SOUNDS.flute, 81),
    ],
    extras: [
      {
        ...PLAYERS.pad,
        sound: SOUNDS.accordion,
        channel: { gainDb: -10.5, pan: 0.45 },
        voicing: 'triad',
        centre: 60,
        plays: { 1: '1', 3: HELD },
      },
      {
        role: 'keys',
        sound: SOUNDS.fiddle,
        channel: { gainDb: -3, pan: 0.25 },
        voicing: 'triad',
        centre: 72,
        plays: { 3: '1-2 321 2-3 432', 4: '123 432 131 232' },
      },
      answers(SOUNDS.flute, 81),
      {
        role: 'keys',
        sound: SOUNDS.harp,
        channel: { gainDb: -9.5, pan: -0.6 },
        voicing: 'triad',
        centre: 67,
        touch: 'ring',
        plays: { 0: '123 4.. 321 ...', 1: '.', 2: '123 4.. 321 ...' },
      },
    ],
  },
};
