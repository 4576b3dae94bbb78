/** Flattens a SoundFont preset's two levels of zones into the one that engine/band/preset.h reads. */
import {
  GeneratorTypes as Generators,
  type BasicPreset,
  type BasicZone,
} from 'spessasynth_core';
import { Pool } from './pool';
import type { Recording, Recordings } from './recordings';
import {
  COARSE_FRAMES,
  resolveTone,
  SETTING_NAMES,
  type Curve,
  type Sum,
  type Voice,
} from './tone';

type Range = [low: number, high: number];
type Region = { keys: Range; velocities: Range };

type Zone = Region & {
  recording: number;
  tone: number;
  cents: number;
  centsPerKey: number;
  chokeGroup: number;
  loop?: Range;
};

export type Preset = {
  settings: string[];
  curves: Curve[];
  sums: Sum[];
  /** For each tone, the sum that gives each of `settings`. */
  tones: number[][];
  recordings: Recording[];
  zones: Zone[];
};

/** Keys beyond these are played from the nearest recording within them. */
const KEPT_KEYS: Range = [27, 100];
/** A voice whose envelope sinks by this many centibels dies away even while its key is held. */
const DYING_SUSTAIN = 600;

function overlap(...ranges: Range[]): Range {
  return [
    Math.max(...ranges.map(([low]) => low)),
    Math.min(...ranges.map(([, high]) => high)),
  ];
}

function holds([low, high]: Range, value: number): boolean {
  return value >= low && value <= high;
}

function regionOf(zone: BasicZone, global: BasicZone): Region {
  const keys = (zone.hasKeyRange ? zone : global).keyRange;
  const velocities = (zone.hasVelRange ? zone : global).velRange;
  return {
    keys: [keys.min, keys.max],
    velocities: [velocities.min, velocities.max],
  };
}

/** In the order in which `getVoiceParameters` gives their voices. */
function regionsOf(source: BasicPreset): Region[] {
  return source.zones
    .flatMap(presetZone => {
      const outer = regionOf(presetZone, source.globalZone);
      const { zones, globalZone } = presetZone.instrument;
      return zones.map(zone => {
        const inner = regionOf(zone, globalZone);
        return {
          keys: overlap(outer.keys, inner.keys, KEPT_KEYS),
          velocities: overlap(outer.velocities, inner.velocities, [1, 127]),
        };
      });
    })
    .filter(
      ({ keys, velocities }) =>
        keys[0] <= keys[1] && velocities[0] <= velocities[1],
    );
}

function loopOf({ generators, sample }: Voice): Range | undefined {
  if (generators[Generators.sampleModes] % 2 === 0) {
    return undefined;
  }
  return [
    sample.loopStart +
      generators[Generators.startloopAddrsOffset] +
      generators[Generators.startloopAddrsCoarseOffset] * COARSE_FRAMES,
    Math.min(
      sample.getAudioData().length,
      sample.loopEnd +
        generators[Generators.endloopAddrsOffset] +
        generators[Generators.endloopAddrsCoarseOffset] * COARSE_FRAMES,
    ),
  ];
}

function tuningOf({
  generators,
  sample,
}: Voice): Pick<Zone, 'cents' | 'centsPerKey'> {
  const override = generators[Generators.overridingRootKey];
  const rootKey = override >= 0 ? override : sample.originalKey;
  const centsPerKey = generators[Generators.scaleTuning];
  const tuning =
    100 * generators[Generators.coarseTune] +
    generators[Generators.fineTune] +
    sample.pitchCorrection;
  return { cents: tuning - rootKey * centsPerKey, centsPerKey };
}

export function flattenPreset(source: BasicPreset, bank: Recordings): Preset {
  const curves = new Pool<Curve>();
  const sums = new Pool<Sum>();
  const tones = new Pool<number[]>();
  const recordings = new Pool<Recording>();
  const regions = regionsOf(source);
  const zones = regions.map((region): Zone => {
    const [key] = region.keys;
    const [velocity] = region.velocities;
    const layers = regions.filter(
      other => holds(other.keys, key) && holds(other.velocities, velocity),
    );
    const voice = source.getVoiceParameters(key, velocity)[
      layers.indexOf(region)
    ];
    const loop = loopOf(voice);
    const dies = voice.generators[Generators.sustainVolEnv] >= DYING_SUSTAIN;
    const recording = bank.add(voice.sample, loop !== undefined && !dies);
    return {
      ...region,
      ...tuningOf(voice),
      recording: recordings.placeOf(recording),
      tone: tones.placeOf(
        resolveTone(voice, curves).map(sum => sums.placeOf(sum)),
      ),
      chokeGroup: voice.generators[Generators.exclusiveClass],
      loop: loop && loop[1] <= recording.frames ? loop : undefined,
    };
  });
  return {
    settings: SETTING_NAMES,
    curves: curves.values,
    sums: sums.values,
    tones: tones.values,
    recordings: recordings.values,
    zones,
  };
}
