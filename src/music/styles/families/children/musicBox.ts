/** A lullaby in three, on a music box and a harp. */
import { NURSERY_HARMONY } from '../../library/harmonies/nursery';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD } from '../../library/rhythms';
import { SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const MUSIC_BOX: Style = {
  id: 'music-box',
  name: 'Music box',
  about: 'A tinkling lullaby',
  keywords: ['lullaby', 'bedtime', 'baby', 'sleep', 'nursery'],
  tempo: { min: 72, max: 100 },
  beatsPerBar: 3,
  swing: 0.5,
  harmony: NURSERY_HARMONY,
  melody: { syncopation: 0, pace: 1.8, pentatonic: 0.45 },
  vocal: {
    register: 'higher',
    vibrato: 0.3,
    scoop: 0.15,
    breathiness: 0.65,
    reverb: 0.55,
    echo: 0.1,
  },
  band: {
    roomSec: 2.3,
    isGentle: true,
    core: [
      {
        role: 'keys',
        sound: SOUNDS.musicBox,
        channel: { gainDb: -3.5, pan: 0.3 },
        voicing: 'triad',
        centre: 77,
        touch: 'ring',
        plays: {
          0: '1 3 2',
          1: ['1 o o', '1 2 3 | 4 3 2'],
          2: ['1 32 3', '12 3 4 | 3 2 3'],
          3: '123 4 3 | 123 543 2',
        },
      },
      {
        role: 'bass',
        name: 'Harp, left hand',
        sound: SOUNDS.harp,
        channel: { gainDb: -5, pan: -0.15 },
        centre: 44,
        touch: 'ring',
        plays: { 0: 'x - -', 1: 'x 5 8', 3: 'X5 8 5' },
      },
      lead(SOUNDS.celesta, 77, { gainDb: -2.5, pan: -0.1 }),
      lead(SOUNDS.flute, 73, { gainDb: -4.5 }),
    ],
    extras: [
      {
        role: 'keys',
        sound: SOUNDS.harp,
        channel: { gainDb: -8, pan: -0.45, highPassHz: 140 },
        voicing: 'triad',
        centre: 62,
        touch: 'ring',
        plays: { 2: '. o o', 4: '. x o' },
      },
      {
        ...PLAYERS.lowStrings,
        channel: { gainDb: -15, pan: 0.2, lowPassHz: 2500 },
        plays: { 3: HELD },
      },
      answers(SOUNDS.glockenspiel, 84, { gainDb: -8, pan: -0.4 }),
    ],
  },
};
