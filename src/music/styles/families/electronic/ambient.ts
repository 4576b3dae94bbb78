/** Slow pads and echoing bells, with no more beat than a pulse. */
import { FLOATING_HARMONY } from '../../library/harmonies/floating';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

export const AMBIENT: Style = {
  id: 'ambient',
  name: 'Ambient',
  about: 'Drifting pads and bells',
  keywords: ['new age', 'chillout', 'meditation', 'atmospheric', 'ethereal'],
  tempo: { min: 60, max: 80 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: FLOATING_HARMONY,
  melody: { syncopation: 0.15, pace: 1.8, pentatonic: 0.8, melisma: 0.3 },
  vocal: {
    register: 'higher',
    vibrato: 0.2,
    scoop: 0.2,
    breathiness: 0.8,
    reverb: 0.8,
    echo: 0.55,
  },
  band: {
    roomSec: 3.2,
    isGentle: true,
    core: [
      {
        ...PLAYERS.pad,
        sound: SYNTHS.glassPad,
        channel: { gainDb: -5.5 },
        centre: 63,
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.subBass,
        channel: { gainDb: 0.5 },
        centre: 36,
        touch: 'tie',
        plays: { 0: HELD },
      },
      {
        role: 'keys',
        sound: SYNTHS.bell,
        channel: { gainDb: -5.5, pan: 0.35, echo: 0.55 },
        voicing: 'triad',
        centre: 76,
        touch: 'ring',
        plays: {
          0: '1 . .3 .',
          2: '1 .3 . 4 | .2 . 5 .3',
          3: '1..3 ..4. .2.. 5.3.',
        },
      },
      lead(SYNTHS.softLead, 72, { gainDb: -1 }),
      lead(SOUNDS.panFlute, 74, { gainDb: -1 }),
    ],
    extras: [
      {
        ...PLAYERS.pad,
        channel: { gainDb: -8.5, chorus: 0.5 },
        centre: 55,
        plays: { 2: HELD },
      },
      {
        role: 'drums',
        sound: KITS.deepMachine,
        channel: { gainDb: -4.5, lowPassHz: 6000, reverb: 0.3 },
        plays: { 3: { kick: 'x..o . . .', shaker: '.o' } },
      },
      answers(SOUNDS.piano, 79),
      {
        role: 'keys',
        sound: SOUNDS.harp,
        channel: { gainDb: -7, pan: -0.5, echo: 0.3 },
        voicing: 'triad',
        centre: 67,
        touch: 'ring',
        plays: { 4: '12 34 54 32' },
      },
    ],
  },
};
