/** A scraper's long-short-short, off-beat chords and an accordion. */
import type { Groove } from '../../band';
import { TWO_CHORD_HARMONY } from '../../library/harmonies/twoChord';
import { PERCUSSION_FILLS } from '../../library/percussionFills';
import { answers, lead } from '../../library/players';
import { OFF_BEATS } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

const GROOVE: Groove = {
  longGuiro: 'x.',
  guiro: '..xx',
  mutedConga: OFF_BEATS,
};

export const CUMBIA: Style = {
  id: 'cumbia',
  name: 'Cumbia',
  about: 'Accordion and güiro',
  keywords: ['colombian', 'vallenato', 'mexican', 'tejano', 'norteño'],
  tempo: { min: 84, max: 102 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: TWO_CHORD_HARMONY,
  melody: { syncopation: 0.4, pace: 3.3, pentatonic: 0.25, melisma: 0.1 },
  vocal: {
    register: 'lower',
    vibrato: 0.3,
    scoop: 0.35,
    breathiness: 0.15,
    reverb: 0.3,
    echo: 0.2,
  },
  band: {
    roomSec: 1.2,
    openers: ['drums'],
    tag: 'X.XX X.X.',
    core: [
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -3.5, highPassHz: 45 },
        plays: {
          1: GROOVE,
          2: { ...GROOVE, kick: 'x . x .' },
          3: { ...GROOVE, kick: 'x', cowbell: 'x', lowConga: '. ..xx . .x.x' },
        },
        fills: PERCUSSION_FILLS.abanico,
        trimDb: { cowbell: -5 },
      },
      {
        role: 'bass',
        sound: SOUNDS.fingeredBass,
        channel: { gainDb: 3.5, lowPassHz: 1000 },
        centre: 38,
        plays: { 0: 'x - 5 -', 1: 'X 35 X 35', 3: 'X-.. 3.5. X-.. 5.3.' },
      },
      {
        role: 'keys',
        sound: SOUNDS.accordion,
        channel: { gainDb: -1.5, pan: -0.3 },
        voicing: 'triad',
        centre: 65,
        plays: { 0: 'o - - -', 1: '..x.', 3: '..x. ..xx ..x. ..xx' },
      },
      lead(SOUNDS.accordion, 74),
      lead(SOUNDS.clarinet, 72),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -10.5, pan: 0.55 },
        grip: 'high',
        plays: { 2: '..X.' },
      },
      answers(SOUNDS.clarinet, 72),
      {
        role: 'drums',
        name: 'Maracas',
        sound: KITS.percussion,
        channel: { gainDb: -5.5, pan: -0.5 },
        plays: { 2: { shaker: 'o.Xo' } },
      },
      {
        role: 'keys',
        sound: SOUNDS.trumpet,
        channel: { gainDb: -8, pan: 0.35 },
        voicing: 'triad',
        centre: 70,
        plays: { 4: '. . . . | ..xx x.x. X- .' },
      },
    ],
  },
};
