/** How drummers of each kind turn a corner. */
import type { Fills } from '../band';

export const FILLS = {
  toms: {
    small: [
      { snare: 'X.ox' },
      { snare: 'Xo..', lowTom: '..xx' },
      { snare: 'X.', kick: '.x', openHat: '.x' },
    ],
    big: [
      { kick: 'x x', snare: 'Xoxx .', highTom: '. Xx..', floorTom: '. ..XX' },
      {
        kick: 'x. .x',
        snare: 'x.xx X...',
        highTom: '. .x..',
        lowTom: '. ..X.',
        floorTom: '. ...X',
      },
      { kick: 'X x x x', snare: 'oo ox xx XX', floorTom: 'oo ox xx XX' },
      {
        kick: 'X .x . x',
        hat: 'xo . . .',
        snare: '. X..o xx.. .',
        highTom: '. . ..xx .',
        lowTom: '. . . Xx..',
        floorTom: '. . . ..XX',
      },
    ],
    landing: ['kick', 'crash'],
  },
  gentle: {
    small: [{ snare: 'xo', kick: '.o' }, { snare: 'o.oo' }],
    big: [
      { kick: 'x .o', snare: 'oo x.', lowTom: '. .x' },
      { kick: 'x .', snare: '.o ooxx' },
    ],
    landing: ['kick', 'ride'],
  },
  timbales: {
    small: [{ rim: 'xx' }, { timbale: 'o.x' }],
    big: [
      {
        timbale: 'X.x xxx . .',
        snare: '. . X.. ..X',
        lowTom: '. . ..x xx.',
        kick: '. . x .',
      },
      { snare: 'Xoo .', highTom: '. xx.', floorTom: '. ..X', kick: 'x .' },
    ],
    landing: ['kick', 'crash'],
  },
  snareRoll: {
    small: [{ clap: 'x.xx' }, { kick: 'Xx', clap: 'x' }],
    big: [
      { kick: 'X X . .', snare: 'oo oooo xxxx xxXX' },
      { kick: 'X X XX .', clap: '. x xx xxXX' },
    ],
    landing: ['kick', 'crash'],
  },
  stutter: {
    small: [{ hat: 'ooooxxxx' }, { hat: 'xxx', snare: '.oo' }],
    big: [
      { clap: 'X .', snare: '.o oxxX', hat: 'xxx .' },
      { snare: 'Xoo oooxxx', kick: '. x' },
    ],
    landing: ['kick', 'crash'],
  },
} satisfies Record<string, Fills>;
