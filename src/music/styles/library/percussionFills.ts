/** How players of other drums than the kit turn a corner. */
import type { Fills } from '../band';

export const PERCUSSION_FILLS = {
  /** A rim shot and a roll on the timbales, which fans out into the next section. */
  abanico: {
    small: [{ timbale: 'X.xx' }, { timbale: '.x..', lowTimbale: '..xx' }],
    big: [
      { timbale: 'X. ooooxx' },
      { timbale: 'X.xX .X..', lowTimbale: '. ...X' },
    ],
    landing: ['timbale', 'crash'],
  },
  hands: {
    small: [
      { highConga: 'xx..', lowConga: '..xx' },
      { highBongo: 'xox.', lowConga: '...X' },
    ],
    big: [
      { highBongo: 'Xoxo x...', highConga: '. .xx.', lowConga: 'x ...X' },
      { highConga: 'X.xX .xX.', lowConga: '.x.. x..X' },
    ],
    landing: ['kick', 'lowConga'],
  },
  frameDrum: {
    small: [{ lowTom: 'xox' }, { floorTom: 'x..', rim: '.xx' }],
    big: [{ floorTom: 'X.. X.X', lowTom: '.ox .x.' }, { floorTom: 'oox xxX' }],
    landing: ['kick', 'floorTom'],
  },
  rudiments: {
    small: [{ snare: 'ooooxx' }, { snare: 'X.xx', kick: 'x' }],
    big: [
      { snare: 'oooooo xxxxxX', kick: 'x x' },
      { snare: 'X.xx X.xx oooooo X.X.', kick: 'x x . xx' },
    ],
    landing: ['kick', 'crash'],
  },
  warDrums: {
    small: [{ floorTom: 'oxxX' }, { lowTom: 'xx..', floorTom: '..xX' }],
    big: [
      { floorTom: 'oooo oooo xxxx xxXX', kick: 'x . x xx' },
      { lowTom: 'Xxx ...', floorTom: '... XxX', kick: 'X X' },
    ],
    landing: ['kick', 'floorTom', 'crash'],
  },
  woodblocks: {
    small: [{ highBlock: 'xx' }, { highBlock: 'x.', lowBlock: '.x' }],
    big: [
      { highBlock: 'xxx .', lowBlock: '. xx' },
      { clap: 'xx X', lowBlock: 'x x' },
    ],
    landing: ['kick', 'triangle'],
  },
} satisfies Record<string, Fills>;
