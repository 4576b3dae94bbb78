/**
 * Resolves a SoundFont voice's generators and modulators into what engine/band/preset.h reads:
 * each setting is a sum of amounts, each scaled by a curve over keys and a curve over velocities.
 */
import {
  GeneratorTypes as Generators,
  ModulatorControllerSources as Sources,
  ModulatorCurveTypes as Shapes,
  type BasicPreset,
  type ModulatorSource,
} from 'spessasynth_core';
import type { Pool } from './pool';

export type Voice = ReturnType<BasicPreset['getVoiceParameters']>[number];
export type Curve = number[];
type Term = [amount: number, keyCurve: number, velocityCurve: number];
export type Sum = Term[];

const SETTINGS = {
  startFrame: Generators.startAddrsOffset,
  attenuation: Generators.initialAttenuation,
  pan: Generators.pan,
  cutoff: Generators.initialFilterFc,
  resonance: Generators.initialFilterQ,
  ampDelay: Generators.delayVolEnv,
  ampAttack: Generators.attackVolEnv,
  ampHold: Generators.holdVolEnv,
  ampDecay: Generators.decayVolEnv,
  ampSustain: Generators.sustainVolEnv,
  ampRelease: Generators.releaseVolEnv,
  sweepDelay: Generators.delayModEnv,
  sweepAttack: Generators.attackModEnv,
  sweepHold: Generators.holdModEnv,
  sweepDecay: Generators.decayModEnv,
  sweepSustain: Generators.sustainModEnv,
  sweepRelease: Generators.releaseModEnv,
  sweepToPitch: Generators.modEnvToPitch,
  sweepToCutoff: Generators.modEnvToFilterFc,
  lfoDelay: Generators.delayModLFO,
  lfoRate: Generators.freqModLFO,
  lfoToPitch: Generators.modLfoToPitch,
  lfoToCutoff: Generators.modLfoToFilterFc,
  lfoToVolume: Generators.modLfoToVolume,
};

export const SETTING_NAMES = Object.keys(SETTINGS);

/** The unit of an address's coarse part. */
export const COARSE_FRAMES = 32768;

/** Times that shorten, by another generator's amount, for each key above middle C. */
const KEY_SCALED = new Map<number, number>([
  [Generators.holdVolEnv, Generators.keyNumToVolEnvHold],
  [Generators.decayVolEnv, Generators.keyNumToVolEnvDecay],
  [Generators.holdModEnv, Generators.keyNumToModEnvHold],
  [Generators.decayModEnv, Generators.keyNumToModEnvDecay],
]);

/** Volume and expression. Every other controller rests at zero or at its centre. */
const CONTROLLERS_AT_FULL: readonly number[] = [7, 11];

function tabulate(valueAt: (step: number) => number): Curve {
  return Array.from({ length: 128 }, (_, step) =>
    Number(valueAt(step).toFixed(4)),
  );
}

const FLAT = tabulate(() => 1);
const BELOW_MIDDLE_C = tabulate(key => (60 - key) / 100);

function concave(share: number): number {
  return Math.min(1, (-40 / 96) * Math.log10(1 - share));
}

function respond(source: ModulatorSource, step: number): number {
  const share = source.isNegative ? 1 - step / 127 : step / 127;
  if (source.curveType === Shapes.switch) {
    return share >= 0.5 ? 1 : -Number(source.isBipolar);
  }
  const signed = source.isBipolar ? 2 * share - 1 : share;
  const size = Math.abs(signed);
  const shaped = {
    [Shapes.linear]: size,
    [Shapes.concave]: concave(size),
    [Shapes.convex]: 1 - concave(1 - size),
  };
  return Math.sign(signed) * shaped[source.curveType];
}

function follows(source: ModulatorSource, index: number): boolean {
  return !source.isCC && source.index === index;
}

/** What a source contributes apart from the key and the velocity. */
function restingValue(source: ModulatorSource): number {
  const neutral = [
    Sources.noController,
    Sources.noteOnKeyNum,
    Sources.noteOnVelocity,
  ];
  if (neutral.some(index => follows(source, index))) {
    return 1;
  }
  const full = source.isCC && CONTROLLERS_AT_FULL.includes(source.index);
  return source.isBipolar ? 0 : respond(source, full ? 127 : 0);
}

function curveOver(index: number, sources: ModulatorSource[]): Curve {
  const moving = sources.filter(source => follows(source, index));
  return tabulate(step =>
    moving.reduce((product, source) => product * respond(source, step), 1),
  );
}

/** One sum for each of `SETTING_NAMES`. */
export function resolveTone(voice: Voice, curves: Pool<Curve>): Sum[] {
  return Object.values(SETTINGS).map(generator => {
    const scaling = KEY_SCALED.get(generator);
    const coarse =
      generator === SETTINGS.startFrame
        ? voice.generators[Generators.startAddrsCoarseOffset]
        : 0;
    const terms: [number, Curve, Curve][] = [
      [voice.generators[generator] + coarse * COARSE_FRAMES, FLAT, FLAT],
      [scaling ? 100 * voice.generators[scaling] : 0, BELOW_MIDDLE_C, FLAT],
    ];
    for (const modulator of voice.modulators) {
      if (modulator.destination === generator) {
        const sources = [modulator.primarySource, modulator.secondarySource];
        terms.push([
          modulator.transformAmount *
            restingValue(sources[0]) *
            restingValue(sources[1]),
          curveOver(Sources.noteOnKeyNum, sources),
          curveOver(Sources.noteOnVelocity, sources),
        ]);
      }
    }
    return terms
      .filter(([amount]) => amount !== 0)
      .map(([amount, byKey, byVelocity]): Term => [
        amount,
        curves.placeOf(byKey),
        curves.placeOf(byVelocity),
      ]);
  });
}
