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
  shuffle: {
    small: [{ snare: 'xox' }, { snare: 'x..', lowTom: '.xx' }],
    big: [
      {
        kick: 'x x',
        snare: 'Xox ...',
        highTom: '... x..',
        floorTom: '... .xX',
      },
      {
        kick: 'x x x x',
        snare: 'ooo oox xxx xXX',
        floorTom: 'ooo oox xxx xXX',
      },
    ],
    landing: ['kick', 'crash'],
  },
  jazz: {
    small: [{ snare: '.x', ride: 'x' }, { snare: 'oox' }],
    big: [
      { snare: 'oox .x', kick: '. x', ride: 'x .' },
      { snare: 'xoo x..', lowTom: '. .o.', kick: '. ..X' },
    ],
    landing: ['kick', 'ride'],
  },
  pickup: {
    small: [{ snare: 'X.xx' }, { highTom: 'xo..', snare: '..xx' }],
    big: [
      { highTom: 'xx.. .', snare: '..xx X.xx', kick: 'x .x' },
      { kick: 'x x', snare: '.xxx X...', floorTom: '. ..XX' },
    ],
    landing: ['kick', 'crash'],
  },
  train: {
    small: [{ snare: 'oxXo' }, { snare: 'XoXx' }],
    big: [
      { kick: 'x x', snare: 'XooX ooXx' },
      { kick: 'x x', snare: 'oooo xxXX' },
    ],
    landing: ['kick', 'ride'],
  },
  breakbeat: {
    small: [
      { snare: 'X..x', kick: '.x' },
      { snare: 'Xo.o', openHat: '.x' },
    ],
    big: [
      { kick: 'x.x. .x..', snare: '.o.X ..XX' },
      { kick: 'X .', snare: '..Xo .oX.', openHat: '. ...x' },
    ],
    landing: ['kick', 'crash'],
  },
  doubleKick: {
    small: [{ snare: 'XX', kick: 'xxxx' }, { snare: 'Xxxx' }],
    big: [
      {
        kick: 'xxxx xxxx',
        snare: 'Xxxx .',
        highTom: '. Xx..',
        floorTom: '. ..XX',
      },
      {
        kick: '..xx ..xx ..xx ..xx',
        snare: 'XX.. . . .',
        highTom: '. XX.. . .',
        lowTom: '. . XX.. .',
        floorTom: '. . . XX..',
      },
    ],
    landing: ['kick', 'crash'],
  },
  machineToms: {
    small: [{ snare: 'X.', lowTom: '..xx' }, { snare: 'X.xx' }],
    big: [
      { kick: 'X X', highTom: 'XX.X .', lowTom: '. X.X.', floorTom: '. ...X' },
      { snare: 'X X', highTom: '.xxx .', floorTom: '. .xXX' },
    ],
    landing: ['kick', 'crash'],
  },
} satisfies Record<string, Fills>;
