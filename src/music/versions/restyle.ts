/** The same melody, note for note, in another style or at another tempo. */
import { clamp } from '../../arithmetic';
import { Problem } from '../../problem';
import { isWithin } from '../composer/check';
import { LENGTHS, TEMPO } from '../score/limits';
import type { Score } from '../score/score';
import { findStyle } from '../styles/catalogue';
import type { Work } from '../work';
import { fitLength, tempoRange } from './length';
import { rebar } from './rebar';
import { reharmonise } from './reharmonise';

export type Restyling = { styleId?: string; tempo?: number };

/** The melody in a style's metre and feel, at the tempo that keeps its pace. Chords and length are as yet the old ones. */
export function inFeelOf(
  score: Score,
  { styleId = score.styleId, tempo }: Restyling,
): Score {
  const style = findStyle(styleId);
  if (!style) {
    throw new Problem('music.unknownStyle', { id: styleId });
  }
  const { beatsPerBar, swing } = style;
  const usualTempo = Math.sqrt(style.tempo.min * style.tempo.max);
  const barred =
    beatsPerBar === score.beatsPerBar
      ? score
      : rebar(score, beatsPerBar, tempo || usualTempo);
  const felt = { ...barred, styleId, swing };
  const { min, max } = tempoRange(felt);
  return { ...felt, tempo: clamp(felt.tempo, min, max) };
}

export function atTempo(score: Score, tempo = score.tempo): Score {
  if (!isWithin(tempo, TEMPO)) {
    throw new Problem('music.badTempo', TEMPO);
  }
  const { min, max } = tempoRange(score);
  if (tempo < min) {
    const seconds = LENGTHS[score.format].max;
    throw new Problem('versions.tooSlow', { min, seconds });
  }
  if (tempo > max) {
    throw new Problem('versions.tooFast', { max });
  }
  return { ...score, tempo };
}

export function* restyle(score: Score, asked: Restyling): Work<Score> {
  const felt = inFeelOf(score, asked);
  yield;
  const timed = atTempo(felt, asked.tempo);
  const whole =
    timed.tempo === score.tempo && timed.beatsPerBar === score.beatsPerBar
      ? timed
      : yield* fitLength(timed);
  yield;
  return whole.styleId === score.styleId
    ? whole
    : yield* reharmonise(whole, score.seed);
}
