/** Players who do the same job in many bands. A style spreads one and changes what it needs. */
import type { Player, Sound } from '../band';
import { GROOVES } from './grooves';
import { HELD } from './rhythms';
import { KITS, SOUNDS } from './sounds';
import { SYNTHS } from './synths';

/** A lead instrument stands where the singer would, and an answer a step behind. */
const LEAD_DB = 2.5;
const ANSWERS_DB = -2;

export function lead(
  sound: Sound,
  centre: number,
  channel?: Sound['channel'],
): Player {
  return {
    role: 'tune',
    name: `${sound.name} melody`,
    sound,
    centre,
    channel: { gainDb: LEAD_DB, ...channel },
  };
}

export function answers(
  sound: Sound,
  centre: number,
  channel?: Sound['channel'],
): Player {
  return {
    role: 'answers',
    name: `${sound.name} answers`,
    sound,
    centre,
    channel: { gainDb: ANSWERS_DB, pan: 0.3, ...channel },
  };
}

export const PLAYERS = {
  pad: {
    role: 'keys',
    sound: SYNTHS.warmPad,
    channel: { gainDb: -11 },
    voicing: 'open',
    centre: 62,
    touch: 'tie',
    plays: { 0: HELD },
  },
  lowStrings: {
    role: 'keys',
    sound: SOUNDS.slowStrings,
    channel: { gainDb: -10, pan: 0.3 },
    voicing: 'open',
    centre: 60,
    touch: 'tie',
    plays: { 2: HELD },
  },
  highStrings: {
    role: 'keys',
    sound: SOUNDS.strings,
    channel: { gainDb: -11, pan: -0.4 },
    voicing: 'triad',
    centre: 76,
    touch: 'tie',
    plays: { 3: '3', 4: HELD },
  },
  shaker: {
    role: 'drums',
    sound: KITS.percussion,
    channel: { gainDb: -8, pan: 0.4 },
    plays: GROOVES.shakerAndTambourine,
  },
  handDrums: {
    role: 'drums',
    sound: KITS.percussion,
    channel: { gainDb: -8, pan: -0.3 },
    plays: GROOVES.handDrums,
  },
  riser: {
    role: 'riser',
    sound: SYNTHS.riser,
    channel: { gainDb: -8 },
    centre: 60,
  },
} satisfies Record<string, Player>;
