/** Steel pans strummed over a carnival beat. */
import { THREE_CHORD_HARMONY } from '../../library/harmonies/threeChord';
import { PERCUSSION_FILLS } from '../../library/percussionFills';
import { answers, lead } from '../../library/players';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const CALYPSO: Style = {
  id: 'calypso',
  name: 'Calypso',
  about: 'Carnival steel pans',
  keywords: [
    'soca',
    'caribbean',
    'steel drum',
    'steel drums',
    'steelpan',
    'tropical',
    'carnival',
  ],
  tempo: { min: 104, max: 126 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: THREE_CHORD_HARMONY,
  melody: { syncopation: 0.65, pace: 3.5, pentatonic: 0.3, melisma: 0.05 },
  vocal: {
    register: 'higher',
    vibrato: 0.2,
    scoop: 0.3,
    breathiness: 0.15,
    reverb: 0.28,
    echo: 0.1,
  },
  band: {
    roomSec: 1.2,
    openers: ['drums'],
    tag: 'X.XX .X.X',
    core: [
      {
        role: 'drums',
        sound: KITS.studio,
        channel: { gainDb: -4.5 },
        plays: {
          1: { kick: 'x', rim: '...x ..x. ..x. .x..', hat: 'o.xx' },
          3: {
            kick: 'X',
            snare: '...x ..x. ...x ..xo',
            hat: 'o.xx',
            highAgogo: 'x.xx',
          },
        },
        fills: PERCUSSION_FILLS.abanico,
        trimDb: { highAgogo: -8, kick: 2 },
      },
      {
        role: 'bass',
        sound: SOUNDS.fingeredBass,
        channel: { gainDb: 1.5 },
        centre: 38,
        plays: {
          0: 'x - 5 -',
          1: 'X--3 --5. X-.. 5-..',
          3: 'X-.3 -.5. 8-.5 -.3.',
        },
      },
      {
        role: 'keys',
        sound: SOUNDS.steelDrums,
        channel: { gainDb: -10, pan: -0.3 },
        voicing: 'triad',
        centre: 66,
        plays: {
          0: '1-23 -2x- 1-23 -2x-',
          1: '..xx',
          3: '.xx. xx.x .xx. xx.x',
        },
      },
      lead(SOUNDS.steelDrums, 76),
      lead(SOUNDS.trumpet, 72, { gainDb: 3.5 }),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.nylonGuitar,
        channel: { gainDb: -9, pan: 0.55 },
        grip: 'high',
        plays: { 1: 'x.xu .uxu x.xu .uxu' },
      },
      answers(SOUNDS.marimba, 76),
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -7.5, pan: -0.5 },
        plays: {
          2: {
            shaker: 'xoxo',
            highConga: '. ..xx . ..x.',
            lowConga: '. . ...x .',
          },
        },
      },
      {
        role: 'keys',
        sound: SOUNDS.brass,
        channel: { gainDb: -6, pan: 0.3 },
        voicing: 'triad',
        centre: 69,
        plays: { 4: '. . . . | X..x ..X. . .' },
      },
    ],
  },
};
