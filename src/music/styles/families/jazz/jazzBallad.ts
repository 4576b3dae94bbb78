/** A late-night trio: stirred brushes, a bass in two and wide piano chords. */
import type { Groove } from '../../band';
import { FILLS } from '../../library/fills';
import { JAZZ_HARMONY } from '../../library/harmonies/jazz';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD, SOFT_BACKBEAT, SWING_RIDE } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

const GROOVE: Groove = { swirl: 'x', snare: '. o . o?', pedal: SOFT_BACKBEAT };

export const JAZZ_BALLAD: Style = {
  id: 'jazz-ballad',
  name: 'Jazz ballad',
  about: 'Late-night piano and brushes',
  keywords: ['slow jazz', 'smooth jazz', 'lounge', 'torch song', 'film noir'],
  tempo: { min: 60, max: 84 },
  beatsPerBar: 4,
  swing: 0.62,
  harmony: JAZZ_HARMONY,
  melody: { syncopation: 0.5, pace: 2.2, pentatonic: 0.15, melisma: 0.35 },
  vocal: {
    register: 'higher',
    vibrato: 0.6,
    scoop: 0.5,
    breathiness: 0.65,
    reverb: 0.4,
    echo: 0,
  },
  band: {
    roomSec: 1.8,
    isGentle: true,
    core: [
      {
        role: 'drums',
        sound: KITS.brushes,
        channel: { gainDb: -3 },
        plays: {
          1: GROOVE,
          3: { ...GROOVE, ride: SWING_RIDE, kick: 'o . o .' },
        },
        fills: FILLS.jazz,
        trimDb: { kick: -4, ride: -3 },
      },
      {
        role: 'bass',
        sound: SOUNDS.uprightBass,
        channel: { gainDb: 2 },
        centre: 38,
        plays: { 0: 'x - - -', 1: 'x - 5 -c', 3: 'x -o 5 c', 4: 'x 3 5 c' },
      },
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -2.5, pan: -0.2 },
        voicing: 'open',
        centre: 62,
        touch: 'ring',
        plays: { 0: 'x - -3 42', 1: ['x - -o -', 'x -3 o -'], 3: 'x -o -4 o' },
      },
      lead(SOUNDS.tenorSax, 61, { gainDb: 4.5 }),
      lead(SOUNDS.mutedTrumpet, 70),
    ],
    extras: [
      answers(SOUNDS.tenorSax, 61, { gainDb: 0 }),
      {
        role: 'guitar',
        sound: SOUNDS.jazzGuitar,
        channel: { gainDb: -12.5, pan: 0.5 },
        grip: 'open',
        plays: { 2: '. P . P', 3: 'P' },
      },
      {
        role: 'keys',
        sound: SOUNDS.vibraphone,
        channel: { gainDb: -8.5, pan: 0.4 },
        voicing: 'close',
        centre: 72,
        touch: 'ring',
        plays: { 3: '. .4 32 1 | o - - -' },
      },
      {
        ...PLAYERS.pad,
        sound: SOUNDS.slowStrings,
        channel: { gainDb: -12, pan: -0.45 },
        centre: 66,
        plays: { 4: HELD },
      },
    ],
  },
};
