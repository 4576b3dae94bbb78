/** Banjo rolls over a two-beat bass, with an off-beat chop in place of drums. */
import { COUNTRY_HARMONY } from '../../library/harmonies/country';
import { answers, lead } from '../../library/players';
import { BANJO_ROLL } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const BLUEGRASS: Style = {
  id: 'bluegrass',
  name: 'Bluegrass',
  about: 'Quick banjo and fiddle',
  keywords: ['banjo', 'hoedown', 'appalachian', 'barn dance'],
  tempo: { min: 108, max: 138 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: COUNTRY_HARMONY,
  melody: { syncopation: 0.2, pace: 3.4, pentatonic: 0.9, melisma: 0.25 },
  vocal: {
    register: 'higher',
    vibrato: 0.12,
    scoop: 0.55,
    breathiness: 0.1,
    reverb: 0.2,
    echo: 0,
  },
  band: {
    roomSec: 1,
    openers: ['keys'],
    tag: 'X. xx X. X.',
    core: [
      {
        role: 'bass',
        sound: SOUNDS.uprightBass,
        channel: { gainDb: 0.5 },
        centre: 38,
        plays: { 0: 'x - 5 -', 1: 'x. 5. x. 5.', 3: 'X. 5. X. 5a' },
      },
      {
        role: 'keys',
        sound: SOUNDS.banjo,
        channel: { gainDb: -6.5, pan: 0.4 },
        voicing: 'triad',
        centre: 64,
        touch: 'ring',
        plays: {
          0: '13 24 13 24',
          1: '1.23 1.43 1.23 1.42',
          2: BANJO_ROLL,
          4: '1241 2412 4214 2342',
        },
      },
      {
        role: 'guitar',
        sound: SOUNDS.steelGuitar,
        channel: { gainDb: -10, pan: -0.45 },
        grip: 'open',
        plays: { 1: 'B-o. b-o. B-o. b-o.', 3: 'B-X. b-X. B-X. b-Xu' },
      },
      lead(SOUNDS.fiddle, 76, { gainDb: 5.5 }),
      lead(SOUNDS.banjo, 69),
    ],
    extras: [
      {
        role: 'guitar',
        name: 'Chop',
        sound: SOUNDS.steelGuitar,
        channel: { gainDb: -8.5, pan: 0.7, highPassHz: 400 },
        grip: 'high',
        plays: { 2: '..X.' },
      },
      answers(SOUNDS.fiddle, 76, { gainDb: 1 }),
      {
        role: 'keys',
        sound: SOUNDS.fiddle,
        channel: { gainDb: -2, pan: -0.2 },
        voicing: 'triad',
        centre: 69,
        plays: { 3: '2-22 3-33 2-22 3-32' },
      },
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -10, highPassHz: 45 },
        plays: { 4: { kick: 'x', clap: '.x' } },
      },
    ],
  },
};
