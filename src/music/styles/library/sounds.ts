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
  brightPiano: sampled('Bright piano', 1, [28, 100], {
    highPassHz: 130,
    reverb: 0.2,
  }),
  honkyTonk: sampled('Honky-tonk piano', 3, [36, 96], {
    highPassHz: 150,
    reverb: 0.18,
  }),
  electricPiano: sampled('Electric piano', 4, [40, 91], {
    highPassHz: 140,
    chorus: 0.3,
    reverb: 0.25,
  }),
  fmPiano: sampled('Digital piano', 5, [40, 96], {
    highPassHz: 150,
    reverb: 0.3,
  }),
  clavinet: sampled('Clavinet', 7, [41, 84], { highPassHz: 160, reverb: 0.1 }),
  celesta: sampled('Celesta', 8, [60, 100], { reverb: 0.4 }),
  glockenspiel: sampled('Glockenspiel', 9, [72, 103], { reverb: 0.35 }),
  musicBox: sampled('Music box', 10, [60, 100], { reverb: 0.4 }),
  vibraphone: sampled('Vibraphone', 11, [53, 89], { reverb: 0.3 }),
  marimba: sampled('Marimba', 12, [48, 96], { reverb: 0.25 }),
  xylophone: sampled('Xylophone', 13, [65, 103], { reverb: 0.25 }),
  organ: sampled('Organ', 16, [41, 91], {
    highPassHz: 160,
    chorus: 0.3,
    reverb: 0.15,
  }),
  jazzOrgan: sampled('Jazz organ', 17, [41, 91], {
    highPassHz: 160,
    reverb: 0.2,
  }),
  rockOrgan: sampled('Rock organ', 18, [48, 91], {
    highPassHz: 220,
    reverb: 0.25,
  }),
  churchOrgan: sampled('Church organ', 19, [41, 91], {
    highPassHz: 180,
    reverb: 0.45,
  }),
  accordion: sampled('Accordion', 21, [48, 91], {
    highPassHz: 160,
    reverb: 0.22,
  }),
  harmonica: sampled('Harmonica', 22, [55, 91], {
    highPassHz: 200,
    reverb: 0.3,
  }),
  bandoneon: sampled('Bandoneon', 23, [45, 88], {
    highPassHz: 130,
    reverb: 0.25,
  }),
  nylonGuitar: sampled('Nylon guitar', 24, [40, 83], {
    highPassHz: 95,
    reverb: 0.2,
  }),
  steelGuitar: sampled('Acoustic guitar', 25, [40, 84], {
    highPassHz: 110,
    reverb: 0.18,
  }),
  jazzGuitar: sampled('Jazz guitar', 26, [40, 86], {
    highPassHz: 130,
    reverb: 0.2,
  }),
  cleanGuitar: sampled('Electric guitar', 27, [40, 86], {
    highPassHz: 180,
    reverb: 0.2,
  }),
  mutedGuitar: sampled('Muted guitar', 28, [40, 84], {
    highPassHz: 200,
    reverb: 0.12,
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
  fretlessBass: sampled('Fretless bass', 35, [28, 57], { highPassHz: 35 }),
  slapBass: sampled('Slap bass', 36, [28, 57], { highPassHz: 35 }),
  violin: sampled('Violin', 40, [55, 96], { highPassHz: 200, reverb: 0.4 }),
  cello: sampled('Cello', 42, [36, 76], { highPassHz: 70, reverb: 0.35 }),
  pizzicato: sampled('Pizzicato strings', 45, [31, 88], {
    highPassHz: 110,
    reverb: 0.35,
  }),
  harp: sampled('Harp', 46, [31, 96], { highPassHz: 60, reverb: 0.35 }),
  timpani: sampled('Timpani', 47, [38, 57], { highPassHz: 45, reverb: 0.45 }),
  strings: sampled('Strings', 48, [43, 93], { highPassHz: 160, reverb: 0.45 }),
  basses: sampled('Cellos and basses', 48, [28, 60], {
    highPassHz: 35,
    reverb: 0.25,
  }),
  slowStrings: sampled('Soft strings', 49, [43, 93], {
    highPassHz: 140,
    lowPassHz: 4000,
    reverb: 0.5,
  }),
  trumpet: sampled('Trumpet', 56, [54, 86], { highPassHz: 220, reverb: 0.28 }),
  trombone: sampled('Trombone', 57, [40, 74], {
    highPassHz: 100,
    reverb: 0.25,
  }),
  tuba: sampled('Tuba', 58, [29, 58], { highPassHz: 35, reverb: 0.12 }),
  mutedTrumpet: sampled('Muted trumpet', 59, [56, 84], {
    highPassHz: 280,
    reverb: 0.3,
  }),
  frenchHorns: sampled('French horns', 60, [43, 77], {
    highPassHz: 110,
    reverb: 0.45,
  }),
  brass: sampled('Horns', 61, [50, 84], { highPassHz: 200, reverb: 0.25 }),
  sopranoSax: sampled('Soprano saxophone', 64, [56, 88], {
    highPassHz: 220,
    reverb: 0.35,
  }),
  altoSax: sampled('Alto saxophone', 65, [49, 81], {
    highPassHz: 160,
    reverb: 0.28,
  }),
  tenorSax: sampled('Tenor saxophone', 66, [44, 76], {
    highPassHz: 120,
    reverb: 0.28,
  }),
  baritoneSax: sampled('Baritone saxophone', 67, [37, 69], {
    highPassHz: 80,
    reverb: 0.2,
  }),
  oboe: sampled('Oboe', 68, [58, 89], { highPassHz: 220, reverb: 0.4 }),
  clarinet: sampled('Clarinet', 71, [50, 89], { highPassHz: 150, reverb: 0.3 }),
  flute: sampled('Flute', 73, [60, 96], { highPassHz: 220, reverb: 0.35 }),
  panFlute: sampled('Pan flute', 75, [60, 93], {
    highPassHz: 220,
    reverb: 0.4,
  }),
  shakuhachi: sampled('Bamboo flute', 77, [57, 91], {
    highPassHz: 220,
    reverb: 0.45,
  }),
  sitar: sampled('Sitar', 104, [48, 84], { highPassHz: 140, reverb: 0.3 }),
  banjo: sampled('Banjo', 105, [48, 84], { highPassHz: 150, reverb: 0.15 }),
  koto: sampled('Zither', 107, [48, 91], { highPassHz: 130, reverb: 0.35 }),
  kalimba: sampled('Kalimba', 108, [55, 91], { highPassHz: 160, reverb: 0.3 }),
  fiddle: sampled('Fiddle', 110, [55, 91], { highPassHz: 200, reverb: 0.28 }),
  steelDrums: sampled('Steel pans', 114, [55, 89], {
    highPassHz: 180,
    reverb: 0.25,
  }),
} satisfies Record<string, Sound>;

export const KITS = {
  studio: kit('Drums', 0, { highPassHz: 30, reverb: 0.1 }),
  power: kit('Drums', 16, { highPassHz: 30, reverb: 0.08 }),
  jazz: kit('Drums', 32, { highPassHz: 35, reverb: 0.14 }),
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
