/** Two guitars that interlock over a bell pattern. */
import type { Groove } from '../../band';
import { THREE_CHORD_HARMONY } from '../../library/harmonies/threeChord';
import { PERCUSSION_FILLS } from '../../library/percussionFills';
import { answers, lead } from '../../library/players';
import { HIGHLIFE_BELL } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

const GROOVE: Groove = {
  kick: 'x . x .',
  lowAgogo: HIGHLIFE_BELL,
  hat: 'x.oo',
};

export const HIGHLIFE: Style = {
  id: 'highlife',
  name: 'Highlife',
  about: 'Sunny, weaving guitars',
  keywords: ['soukous', 'ghanaian', 'congolese', 'palm-wine', 'west african'],
  tempo: { min: 112, max: 132 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: THREE_CHORD_HARMONY,
  melody: { syncopation: 0.65, pace: 3.2, pentatonic: 0.45, melisma: 0.2 },
  vocal: {
    register: 'lower',
    vibrato: 0.2,
    scoop: 0.35,
    breathiness: 0.2,
    reverb: 0.28,
    echo: 0.15,
  },
  band: {
    roomSec: 1.2,
    openers: ['guitar'],
    tag: 'X..X ..X. ..X. X...',
    core: [
      {
        role: 'drums',
        sound: KITS.jazz,
        channel: { gainDb: -4.5 },
        plays: {
          0: { lowAgogo: HIGHLIFE_BELL },
          1: GROOVE,
          3: { ...GROOVE, kick: 'x', rim: 'x..x ..x. ..x. x...' },
        },
        fills: PERCUSSION_FILLS.hands,
        trimDb: { lowAgogo: -5, kick: 2 },
      },
      {
        role: 'bass',
        sound: SOUNDS.fingeredBass,
        channel: { gainDb: 2 },
        centre: 39,
        plays: {
          0: 'x - 5 -',
          1: 'X-.3 -.5. . 5.a.',
          3: 'X-.3 5.8. .5.3 5.a.',
        },
      },
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -5.5, pan: 0.45, echo: 0.15 },
        grip: 'high',
        plays: { 0: '3.21 .2.1 3.21 .1.2', 3: 'P.21 .P.1 3.P1 .1P.' },
      },
      lead(SOUNDS.trumpet, 72, { gainDb: 3.5 }),
      lead(SOUNDS.cleanGuitar, 76),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.jazzGuitar,
        channel: { gainDb: -7.5, pan: -0.55 },
        grip: 'open',
        plays: { 1: 'B..P ..P. b..P ..P.' },
      },
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -9, pan: -0.3 },
        plays: {
          2: {
            cabasa: 'xoox',
            highConga: '. ..xx . ..x.',
            lowConga: '. . . ...x',
          },
        },
      },
      answers(SOUNDS.altoSax, 69, { gainDb: -0.5 }),
      {
        role: 'keys',
        sound: SOUNDS.brass,
        channel: { gainDb: -6.5, pan: 0.25 },
        voicing: 'triad',
        centre: 68,
        plays: {
          3: '. . . . | . . .x.x -.X.',
          4: 'X-.. . . . | . . .x.x -.X.',
        },
      },
    ],
  },
};
