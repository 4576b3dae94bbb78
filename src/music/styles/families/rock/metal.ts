/** A palm-muted gallop, locked to the kick drum. */
import type { Groove } from '../../band';
import { FILLS } from '../../library/fills';
import { METAL_HARMONY } from '../../library/harmonies/metal';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT, GALLOP, HALF_TIME, HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

const GROOVE: Groove = { kick: GALLOP, snare: HALF_TIME, hat: 'x' };

export const METAL: Style = {
  id: 'metal',
  name: 'Metal',
  about: 'Galloping, heavy guitars',
  keywords: ['heavy metal', 'hard rock', 'thrash', 'headbanging'],
  tempo: { min: 120, max: 156 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: METAL_HARMONY,
  melody: { syncopation: 0.25, pace: 2.9, pentatonic: 0.5, melisma: 0.2 },
  vocal: {
    register: 'lower',
    vibrato: 0.65,
    scoop: 0.5,
    breathiness: 0.03,
    reverb: 0.35,
    echo: 0.3,
  },
  band: {
    roomSec: 1.5,
    openers: ['guitar'],
    tag: 'X..X ..X. X. XX',
    core: [
      {
        role: 'drums',
        sound: KITS.power,
        channel: { gainDb: -3.5 },
        plays: {
          1: GROOVE,
          2: { ...GROOVE, snare: BACKBEAT },
          3: { kick: GALLOP, snare: BACKBEAT, rideBell: 'x' },
          4: { kick: 'xoxo', snare: BACKBEAT, ride: 'X', crash: 'x . . .' },
        },
        fills: FILLS.doubleKick,
        trimDb: {
          ride: -3,
          rideBell: -4,
          crash: -2,
          openHat: -2,
          snare: 1,
          kick: -1,
        },
      },
      {
        role: 'bass',
        sound: SOUNDS.pickedBass,
        channel: { gainDb: 1, drive: 0.4 },
        centre: 33,
        plays: { 0: 'X - - -', 1: GALLOP },
      },
      {
        role: 'guitar',
        sound: SOUNDS.distortedGuitar,
        channel: { gainDb: -5.5, pan: -0.65, lowPassHz: 4200, highPassHz: 75 },
        grip: 'power',
        plays: {
          0: 'X - - -',
          1: ['X-mm m-mm m-mm m-mm', 'X-mm m-mm X-mm m-X-'],
          3: 'X --mm X --mm',
        },
      },
      lead(SOUNDS.drivenGuitar, 74, { echo: 0.3, reverb: 0.3 }),
      lead(SOUNDS.strings, 76),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.drivenGuitar,
        channel: { gainDb: -4.5, pan: 0.75, drive: 0.3, lowPassHz: 3800 },
        grip: 'power',
        plays: { 1: 'm-mm', 3: 'X - - -X', 4: 'X-xx' },
      },
      answers(SOUNDS.distortedGuitar, 74),
      {
        ...PLAYERS.pad,
        sound: SOUNDS.churchOrgan,
        channel: { gainDb: -15.5, pan: 0.2 },
        centre: 64,
        plays: { 4: HELD },
      },
    ],
  },
};
