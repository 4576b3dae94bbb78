/** The General MIDI programs in the bank. */

export type Sampled = {
  kind: 'sampled' | 'kit';
  program: number;
  /** The middle of its usual register, where its loudness is measured. */
  middleKey?: number;
};

const PITCHED = [
  { program: 0, middleKey: 62 }, // grand piano
  { program: 1, middleKey: 62 }, // bright piano
  { program: 3, middleKey: 62 }, // honky-tonk piano
  { program: 4, middleKey: 62 }, // tine electric piano
  { program: 5, middleKey: 62 }, // FM electric piano
  { program: 6, middleKey: 62 }, // harpsichord
  { program: 7, middleKey: 57 }, // clavinet
  { program: 8, middleKey: 76 }, // celesta
  { program: 9, middleKey: 81 }, // glockenspiel
  { program: 10, middleKey: 76 }, // music box
  { program: 11, middleKey: 69 }, // vibraphone
  { program: 12, middleKey: 67 }, // marimba
  { program: 13, middleKey: 76 }, // xylophone
  { program: 16, middleKey: 64 }, // drawbar organ
  { program: 17, middleKey: 64 }, // percussive organ
  { program: 18, middleKey: 64 }, // rock organ
  { program: 19, middleKey: 60 }, // church organ
  { program: 21, middleKey: 64 }, // accordion
  { program: 22, middleKey: 69 }, // harmonica
  { program: 23, middleKey: 64 }, // bandoneon
  { program: 24, middleKey: 57 }, // nylon guitar
  { program: 25, middleKey: 57 }, // steel guitar
  { program: 26, middleKey: 59 }, // jazz guitar
  { program: 27, middleKey: 60 }, // clean guitar
  { program: 28, middleKey: 52 }, // muted guitar
  { program: 29, middleKey: 55 }, // overdriven guitar
  { program: 30, middleKey: 50 }, // distorted guitar
  { program: 32, middleKey: 38 }, // upright bass
  { program: 33, middleKey: 38 }, // fingered bass
  { program: 34, middleKey: 38 }, // picked bass
  { program: 35, middleKey: 38 }, // fretless bass
  { program: 36, middleKey: 38 }, // slap bass
  { program: 40, middleKey: 72 }, // violin
  { program: 42, middleKey: 52 }, // cello
  { program: 45, middleKey: 60 }, // pizzicato strings
  { program: 46, middleKey: 64 }, // harp
  { program: 47, middleKey: 46 }, // timpani
  { program: 48, middleKey: 64 }, // strings
  { program: 49, middleKey: 64 }, // slow strings
  { program: 56, middleKey: 69 }, // trumpet
  { program: 57, middleKey: 53 }, // trombone
  { program: 58, middleKey: 39 }, // tuba
  { program: 59, middleKey: 69 }, // muted trumpet
  { program: 60, middleKey: 60 }, // horns
  { program: 61, middleKey: 65 }, // brass section
  { program: 64, middleKey: 72 }, // soprano saxophone
  { program: 65, middleKey: 66 }, // alto saxophone
  { program: 66, middleKey: 59 }, // tenor saxophone
  { program: 67, middleKey: 48 }, // baritone saxophone
  { program: 68, middleKey: 72 }, // oboe
  { program: 71, middleKey: 66 }, // clarinet
  { program: 73, middleKey: 76 }, // flute
  { program: 75, middleKey: 74 }, // pan flute
  { program: 77, middleKey: 71 }, // shakuhachi
  { program: 104, middleKey: 62 }, // sitar
  { program: 105, middleKey: 62 }, // banjo
  { program: 106, middleKey: 62 }, // shamisen
  { program: 107, middleKey: 65 }, // koto
  { program: 108, middleKey: 69 }, // kalimba
  { program: 110, middleKey: 71 }, // fiddle
  { program: 114, middleKey: 69 }, // steel drums
];

/** Standard, rock, jazz and brushes. */
const KITS = [0, 16, 32, 40];

export const SAMPLED: readonly Sampled[] = [
  ...PITCHED.map((entry): Sampled => ({ kind: 'sampled', ...entry })),
  ...KITS.map((program): Sampled => ({ kind: 'kit', program })),
];
