/** Pop and its ballads. */
import { FILLS } from '../library/fills';
import { GROOVES } from '../library/grooves';
import { HARMONIES } from '../library/harmonies';
import { HELD, PLAYERS } from '../library/players';
import { KITS, SOUNDS } from '../library/sounds';
import { SYNTHS } from '../library/synths';
import type { Style } from '../style';

export const POP: readonly Style[] = [
  {
    id: 'pop',
    name: 'Pop',
    keywords: ['radio', 'catchy', 'chart', 'upbeat'],
    tempo: { min: 92, max: 124 },
    beatsPerBar: 4,
    swing: 0.5,
    harmony: HARMONIES.pop,
    melody: { syncopation: 0.45, pace: 3, pentatonic: 0.55 },
    vocal: {
      register: 'higher',
      vibrato: 0.4,
      scoop: 0.45,
      breathiness: 0.3,
      reverb: 0.35,
      echo: 0.3,
    },
    band: {
      roomSec: 1.5,
      core: [
        {
          role: 'drums',
          sound: KITS.studio,
          channel: { gainDb: -1 },
          plays: GROOVES.pop,
          fills: FILLS.toms,
          trimDb: { kick: 2.5, rim: 2, hat: -1.5, openHat: -2 },
        },
        {
          role: 'bass',
          sound: SOUNDS.fingeredBass,
          channel: { gainDb: 2 },
          centre: 35,
          plays: {
            0: 'o - - -',
            1: 'X- -x -- -.',
            2: ['X- .x x- .a', 'X- ...x -x -a'],
            3: 'X- -x Xx -a | X- -x X5 8a',
            4: 'Xx xx Xx xa',
          },
        },
        {
          role: 'keys',
          sound: SOUNDS.piano,
          channel: { gainDb: -7.5, pan: -0.25 },
          voicing: 'close',
          centre: 60,
          touch: 'ring',
          plays: {
            0: 'X - x -',
            1: ['x- -o -- --', 'x- -o -- o-'],
            2: ['x o x o', 'x- -x -3 42'],
            3: ['X- -x -- x- | X- -x -o x-', 'X- x- X- xo'],
            4: 'Xo ox oo xo',
          },
        },
        {
          role: 'tune',
          sound: SYNTHS.softLead,
          channel: { gainDb: 2.5 },
          centre: 74,
        },
        {
          role: 'tune',
          sound: SOUNDS.piano,
          name: 'Piano melody',
          channel: { gainDb: 3, echo: 0.2 },
          centre: 76,
        },
      ],
      extras: [
        {
          role: 'guitar',
          sound: SOUNDS.steelGuitar,
          channel: { gainDb: -10, pan: 0.6, highPassHz: 180 },
          grip: 'open',
          touch: 'ring',
          plays: {
            2: ['B3 23 13 23', 'B2 31 b2 31'],
            3: ['X. xu .U xu', 'X. x..u .ux. x.xu'],
            4: 'X.xu X.xu .uxu X.xu',
          },
        },
        { ...PLAYERS.pad, plays: { 0: HELD, 1: '.', 3: HELD } },
        {
          role: 'answers',
          sound: SOUNDS.electricPiano,
          channel: { gainDb: -2, pan: 0.35 },
          centre: 76,
        },
        PLAYERS.shaker,
        {
          role: 'guitar',
          sound: SOUNDS.cleanGuitar,
          channel: { gainDb: -10, pan: -0.65, chorus: 0.4, echo: 0.3 },
          grip: 'high',
          touch: 'ring',
          plays: { 3: '32 13 21 32' },
        },
        { ...PLAYERS.highStrings, plays: { 4: HELD } },
      ],
    },
  },
  {
    id: 'piano-ballad',
    name: 'Piano ballad',
    keywords: ['piano', 'ballad', 'slow', 'strings', 'love song'],
    tempo: { min: 62, max: 86 },
    beatsPerBar: 4,
    swing: 0.5,
    harmony: HARMONIES.ballad,
    melody: { syncopation: 0.3, pace: 2.3, pentatonic: 0.35 },
    vocal: {
      register: 'higher',
      vibrato: 0.65,
      scoop: 0.45,
      breathiness: 0.4,
      reverb: 0.55,
      echo: 0.2,
    },
    band: {
      roomSec: 2.2,
      isGentle: true,
      core: [
        {
          role: 'keys',
          sound: SOUNDS.piano,
          channel: { gainDb: -5, pan: 0.1, reverb: 0.35 },
          voicing: 'close',
          centre: 61,
          touch: 'ring',
          plays: {
            0: 'x - x -',
            1: ['x o x o', 'x- 23 4- 32'],
            2: ['x1 o1 x1 o1', '12 34 x- 32'],
            3: 'X1 x1 X1 x.23',
            4: 'Xo xo Xo x.34',
          },
        },
        {
          role: 'bass',
          name: 'Piano, left hand',
          sound: SOUNDS.piano,
          channel: { gainDb: -2, pan: -0.1, highPassHz: 50 },
          centre: 41,
          touch: 'ring',
          plays: { 0: 'x - - -', 1: 'x- -5 8- --', 3: 'X5 8- -5 8-' },
        },
        {
          role: 'drums',
          sound: KITS.studio,
          channel: { gainDb: -2, reverb: 0.22 },
          plays: GROOVES.ballad,
          fills: FILLS.toms,
        },
        {
          role: 'tune',
          name: 'Piano melody',
          sound: SOUNDS.piano,
          channel: { gainDb: 1.5, reverb: 0.4 },
          centre: 77,
        },
        {
          role: 'tune',
          sound: SOUNDS.cello,
          channel: { gainDb: 2.5 },
          centre: 60,
        },
      ],
      extras: [
        PLAYERS.lowStrings,
        {
          role: 'bass',
          sound: SOUNDS.fingeredBass,
          channel: { gainDb: -2, lowPassHz: 900 },
          centre: 35,
          plays: { 3: 'X- -o x- --', 4: 'X- --.x X- -a' },
        },
        {
          role: 'answers',
          name: 'Piano answers',
          sound: SOUNDS.piano,
          channel: { gainDb: -1, pan: 0.25, reverb: 0.4 },
          centre: 79,
        },
        PLAYERS.highStrings,
      ],
    },
  },
];
