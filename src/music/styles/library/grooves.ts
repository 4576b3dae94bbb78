/** Drum and percussion grooves that styles share, each at several energies. */
import type { ByEnergy, Groove } from '../band';
import { BACKBEAT, FOUR_ON_THE_FLOOR, HALF_TIME, OFF_BEATS } from './rhythms';

const EIGHTHS = 'xo xo xo xo';
const SIXTEENTHS = 'xoxo xoxo xoxo xoxo';
const BOSSA_CLAVE = 'x. .x .. x. | .. x. .x ..';
const SURDO = 'x. .o x. .o';
const TRAP_KICK = 'X. .. .. .x | .. X. .. .. | X. .. .. x. | .. .X .. x.';

export const GROOVES = {
  pop: {
    1: [
      { kick: 'X. .x .. .. | X. .x .x ..', rim: BACKBEAT, hat: EIGHTHS },
      { kick: 'X. .. xx ..', rim: BACKBEAT, hat: 'xo xo xo x.o?' },
    ],
    2: [
      {
        kick: 'X. .x x. .. | X. .x .x ..',
        snare: '. x . x',
        hat: 'xo x.o? xo x.o?',
      },
      { kick: 'X. ...x .x ..', snare: '. x . x', hat: EIGHTHS },
    ],
    3: {
      kick: 'X. .x X. .. | X. .x Xx .?',
      snare: BACKBEAT,
      clap: '. x . x',
      hat: 'Xx Xx Xx Xx | Xx Xx Xx X.',
      openHat: '. . . . | . . . .x',
    },
    4: {
      kick: FOUR_ON_THE_FLOOR,
      snare: BACKBEAT,
      clap: BACKBEAT,
      hat: 'x x x x',
      openHat: OFF_BEATS,
    },
  },
  ballad: {
    2: { kick: 'x. .. .x ..', rim: '. x . x', hat: 'oo oo oo oo' },
    3: { kick: 'X. .o x. .. | X. .o xo ..', snare: '. x . x', hat: EIGHTHS },
    4: {
      kick: 'X. ...x Xx ..',
      snare: BACKBEAT,
      ride: EIGHTHS,
      pedal: '. o . o',
    },
  },
  rock: {
    1: [
      { kick: 'X. .. Xx ..', snare: '. x . x', hat: EIGHTHS },
      { kick: 'X. .x X. ..', snare: '. x . x', hat: EIGHTHS },
    ],
    2: [
      {
        kick: 'X. .x X. .. | X. .x .x ..',
        snare: BACKBEAT,
        hat: 'Xx Xx Xx Xx',
      },
      { kick: 'Xx .. Xx .?', snare: BACKBEAT, hat: 'Xx Xx Xx Xx' },
    ],
    3: { kick: 'X. .x Xx .. | X. .x .x .x', snare: BACKBEAT, openHat: EIGHTHS },
    4: {
      kick: 'Xx .x Xx .x',
      snare: BACKBEAT,
      ride: 'Xx Xx Xx Xx',
      crash: '. . . . | . . . . | x . . . | . . . .',
    },
  },
  train: {
    2: { kick: 'x . x .', snare: 'oo xo oo xo', pedal: '. o . o' },
    3: { kick: 'X . X .', snare: 'o.o? X.oo o.o? X.oo', pedal: '. x . x' },
    4: { kick: 'X . X .', snare: 'ooxo ooXo ooxo ooXx', pedal: '. x . x' },
  },
  bossa: {
    1: { kick: SURDO, rim: BOSSA_CLAVE, hat: 'oo oo oo oo' },
    2: { kick: SURDO, rim: BOSSA_CLAVE, hat: EIGHTHS },
    3: { kick: SURDO, rim: BOSSA_CLAVE, ride: 'xo oo xo oo', pedal: '. x . x' },
  },
  oneDrop: {
    1: { kick: HALF_TIME, rim: HALF_TIME, hat: 'o? xo o? xo' },
    2: { kick: HALF_TIME, rim: '. . X . | . .? X .o', hat: 'oo xo oo xo' },
    3: {
      kick: 'x . X .',
      snare: HALF_TIME,
      hat: 'xo Xo xo Xo | xo Xo xo .',
      openHat: '. . . . | . . . x',
    },
  },
  house: {
    0: { hat: OFF_BEATS },
    1: { kick: FOUR_ON_THE_FLOOR, hat: '.x .x .x ..x?' },
    2: [
      { kick: FOUR_ON_THE_FLOOR, clap: '. x . x', hat: '..X? ..Xo ..X? .oX.' },
      {
        kick: FOUR_ON_THE_FLOOR,
        clap: '. x . x',
        hat: OFF_BEATS,
        rim: '...o .o . .o..',
      },
    ],
    3: {
      kick: FOUR_ON_THE_FLOOR,
      clap: BACKBEAT,
      hat: 'oo.. oo.. oo.. oo.?',
      openHat: OFF_BEATS,
    },
  },
  trap: {
    1: {
      kick: 'X . . . | . .x . .',
      clap: HALF_TIME,
      hat: 'xx xx xx xx | xx xx xx x?x?',
    },
    2: [
      { kick: TRAP_KICK, clap: HALF_TIME, hat: 'xx xx xx xxx | xx xxxx xx xx' },
      {
        kick: TRAP_KICK,
        clap: HALF_TIME,
        hat: 'xx x.xx xx xx | xx xx xx oooxxx',
      },
    ],
    3: {
      kick: TRAP_KICK,
      clap: HALF_TIME,
      snare: '. . x . | . . x .o | . . x . | . . x .o.o',
      hat: 'Xx xx Xx xxxx | Xx oooxxx X. xx | Xx xx Xx xxx | Xx x.xx Xx ooooxxxx',
      openHat: '. . . . | . . .x . | . . . . | . . . .',
    },
  },
  shakerAndTambourine: {
    2: { shaker: 'ox ox ox ox' },
    3: { shaker: SIXTEENTHS, tambourine: '. x . x' },
    4: { shaker: SIXTEENTHS, tambourine: 'oo Xo oo Xo' },
  },
  handDrums: {
    1: { cabasa: 'xo ox xo ox' },
    3: {
      cabasa: 'xo ox xo ox',
      highConga: '. o . xx | . o .x .',
      lowConga: '. . . . | . . . xx',
    },
  },
} satisfies Record<string, ByEnergy<Groove>>;
