/** The sampled instruments and the drum kits that styles choose from. */
import type { Sound } from '../band';

const DRUM_RANGE = [35, 81] as const;

function sampled(
  name: string,
  program: number,
  range: Sound['range'],
  channel: Sound['channel'],
): Sound {
  return {
    name,
    instrument: { kind: 'sampled', program },
    program,
    range,
    channel,
  };
}

function kit(
  name: string,
  program: number,
  channel: Sound['channel'],
  instrument: Sound['instrument'] = { kind: 'kit', program },
): Sound {
  return { name, instrument, program, range: DRUM_RANGE, channel };
}

export const SOUNDS = {
  piano: sampled('Piano', 0, [28, 96], { highPassHz: 110, reverb: 0.25 }),
  electricPiano: sampled('Electric piano', 4, [40, 91], {
    highPassHz: 140,
    chorus: 0.3,
    reverb: 0.25,
  }),
  celesta: sampled('Celesta', 8, [60, 100], { reverb: 0.4 }),
  glockenspiel: sampled('Glockenspiel', 9, [72, 103], { reverb: 0.35 }),
  musicBox: sampled('Music box', 10, [60, 100], { reverb: 0.4 }),
  vibraphone: sampled('Vibraphone', 11, [53, 89], { reverb: 0.3 }),
  organ: sampled('Organ', 16, [41, 91], {
    highPassHz: 160,
    chorus: 0.3,
    reverb: 0.15,
  }),
  rockOrgan: sampled('Rock organ', 18, [48, 91], {
    highPassHz: 220,
    reverb: 0.25,
  }),
  harmonica: sampled('Harmonica', 22, [55, 91], {
    highPassHz: 200,
    reverb: 0.3,
  }),
  nylonGuitar: sampled('Nylon guitar', 24, [40, 83], {
    highPassHz: 95,
    reverb: 0.2,
  }),
  steelGuitar: sampled('Acoustic guitar', 25, [40, 84], {
    highPassHz: 110,
    reverb: 0.18,
  }),
  cleanGuitar: sampled('Electric guitar', 27, [40, 86], {
    highPassHz: 180,
    reverb: 0.2,
  }),
  drivenGuitar: sampled('Overdriven guitar', 29, [40, 86], {
    highPassHz: 100,
    reverb: 0.12,
  }),
  distortedGuitar: sampled('Distorted guitar', 30, [40, 86], {
    highPassHz: 100,
    reverb: 0.12,
  }),
  uprightBass: sampled('Upright bass', 32, [28, 57], {
    highPassHz: 35,
    reverb: 0.04,
  }),
  fingeredBass: sampled('Bass', 33, [28, 57], { highPassHz: 35 }),
  pickedBass: sampled('Bass', 34, [28, 57], { highPassHz: 35 }),
  cello: sampled('Cello', 42, [36, 76], { highPassHz: 70, reverb: 0.35 }),
  harp: sampled('Harp', 46, [31, 96], { highPassHz: 60, reverb: 0.35 }),
  strings: sampled('Strings', 48, [43, 93], { highPassHz: 160, reverb: 0.45 }),
  slowStrings: sampled('Soft strings', 49, [43, 93], {
    highPassHz: 140,
    lowPassHz: 4000,
    reverb: 0.5,
  }),
  brass: sampled('Horns', 61, [50, 84], { highPassHz: 200, reverb: 0.25 }),
  flute: sampled('Flute', 73, [60, 96], { highPassHz: 220, reverb: 0.35 }),
} satisfies Record<string, Sound>;

export const KITS = {
  studio: kit('Drums', 0, { highPassHz: 30, reverb: 0.1 }),
  power: kit('Drums', 16, { highPassHz: 30, reverb: 0.08 }),
  brushes: kit('Brushes', 40, { highPassHz: 35, reverb: 0.14 }),
  percussion: kit('Percussion', 0, { highPassHz: 160, reverb: 0.18 }),
  deepMachine: kit(
    'Drum machine',
    25,
    { reverb: 0.04 },
    { kind: 'drumMachine', model: 'deep' },
  ),
  punchyMachine: kit(
    'Drum machine',
    24,
    { reverb: 0.05 },
    { kind: 'drumMachine', model: 'punchy' },
  ),
} satisfies Record<string, Sound>;
