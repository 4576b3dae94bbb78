/** The key, singer and tempo that a given tune suggests. */
import { Note as Notes } from 'tonal';
import { cheapest, clamp, modulo } from '../../../arithmetic';
import type { Key, Mode } from '../../score/key';
import { TEMPO } from '../../score/limits';
import type { Tune } from '../../score/tune';
import type { Voice } from '../../singer/voices';
import type { Style } from '../../styles/style';
import { transpositionFor } from './register';

const TONICS: Record<Mode, readonly string[]> = {
  major: 'C Db D Eb E F F# G Ab A Bb B'.split(' '),
  minor: 'C C# D Eb E F F# G G# A Bb B'.split(' '),
};
const COSTS = { otherKey: 1, perSemitone: 0.3, otherSinger: 1.2 };
/** The tune's pulse may be the band's sixteenth, eighth, beat or half note. */
const BEATS_PER_PULSE = [1, 0.5, 2, 0.25];
/** The most that the tune is sped up or slowed down to suit a style. */
const MOST_TEMPO_CHANGE = 1.2;

/** The tune's own key and the first of `voices`, unless others lie better. A `fixed` key is kept. */
export function keyAndVoiceFor(
  tune: Tune,
  voices: readonly Voice[],
  fixed?: Key,
): { key: Key; voice: Voice } {
  const { mode } = tune.key;
  const keys = fixed
    ? [fixed]
    : [tune.key, ...TONICS[mode].map(tonic => ({ tonic, mode }))];
  return cheapest(
    voices.flatMap(voice => keys.map(key => ({ key, voice }))),
    ({ key, voice }) => {
      const up = modulo(
        Notes.chroma(key.tonic) - Notes.chroma(tune.key.tonic),
        12,
      );
      return (
        transpositionFor(tune, key, voice.range).strain +
        (up && COSTS.otherKey + COSTS.perSemitone * Math.min(up, 12 - up)) +
        (voice === voices[0] ? 0 : COSTS.otherSinger)
      );
    },
  );
}

export function tempoFor(tune: Tune, { tempo: { min, max } }: Style): number {
  const asSung = cheapest(
    BEATS_PER_PULSE.map(beats => tune.tempo * beats),
    tempo => Math.abs(Math.log(clamp(tempo, min, max) / tempo)),
  );
  const suited = clamp(
    clamp(asSung, min, max),
    asSung / MOST_TEMPO_CHANGE,
    asSung * MOST_TEMPO_CHANGE,
  );
  return clamp(Math.round(suited), TEMPO.min, TEMPO.max);
}
