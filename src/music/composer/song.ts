/** The choices that all of a song's sections share: where it lies in the voice, and its progressions. */
import { createRandom } from '../random';
import type { Score } from '../score/score';
import { findVoice } from '../singer/voices';
import { MOOD_MANNERS } from '../styles/moods';
import type { Brief } from './brief';
import { chooseChanges } from './harmony';
import { placeInVoice } from './scale';
import type { Song } from './theme';

/** The slowest mood has this share more melisma, and the quickest this share less. */
const MOOD_MELISMA = 0.25;

export function songFor(
  brief: Brief,
  { key, mood, voiceId }: Pick<Score, 'key' | 'mood' | 'voiceId'>,
  seed: number,
): Song {
  const { style, format } = brief;
  return {
    ...brief,
    seed,
    key,
    melisma:
      (style.melody.melisma ?? style.vocal.scoop) *
      (1 + MOOD_MELISMA * (1 - 2 * MOOD_MANNERS[mood].pace)),
    tessitura: placeInVoice(
      key,
      findVoice(voiceId)!.range,
      MOOD_MANNERS[mood].lift,
      format === 'lullaby',
    ),
    changes: chooseChanges(
      style.harmony[key.mode],
      key,
      createRandom(seed, 'changes'),
    ),
  };
}
