/** Completes a proposal around lyrics that are already written. It needs no language model. */
import { i18n } from '../i18n';
import { keyAndVoiceFor, tempoFor } from '../music/composer/given/defaults';
import { naturalLength } from '../music/composer/length';
import { loadPronouncer } from '../music/lyrics/pronouncer';
import { createRandom } from '../music/random';
import { keyName, parseKey, type Key, type Mode } from '../music/score/key';
import type { Passage, Proposal } from '../music/score/proposal';
import {
  defaultVoice,
  findVoice,
  voicesFor,
  type Voice,
} from '../music/singer/voices';
import { findStyle } from '../music/styles/catalogue';
import { MOOD_MANNERS } from '../music/styles/moods';
import type { Style } from '../music/styles/style';
import { Problem } from '../problem';
import type { Brief } from './brief';
import { givenWords } from './givenWords';
import { breakIntoLines } from './lineBreaks';
import { titleFromLyrics } from './title';
import { holdsPhrase } from './words';

/** What the user has set, and a proposal must keep. */
export type Fixed = { tempo?: number; key?: string };

const TONICS: Record<Mode, readonly string[]> = {
  major: ['C', 'D', 'Eb', 'E', 'F', 'G', 'A', 'Bb'],
  minor: ['A', 'B', 'C', 'D', 'E', 'F#', 'G'],
};
/** The part of a style's tempo range that is left to chance; the mood decides the rest. */
const TEMPO_CHANCE = 0.25;
const LULLABY_MOST_PACE = 0.3;

/** The user's choice, or else the style's own singer, unless a given tune lies better for another. */
export function singerFor(
  { language, tune, voiceId }: Brief,
  { vocal }: Style,
  key?: Key,
): Voice {
  const usual = defaultVoice(language, vocal.register, vocal.breathiness);
  return (
    findVoice(voiceId ?? '') ??
    (tune
      ? keyAndVoiceFor(tune, [usual, ...voicesFor(language)], key).voice
      : usual)
  );
}

export async function proposalFromLyrics(
  brief: Brief,
  passages: Passage[],
  seed: number,
  fixed: Fixed = {},
): Promise<Proposal> {
  const { format, answer, styleId, mood, language, tune } = brief;
  const style = findStyle(styleId);
  if (!style) {
    throw new Problem('music.unknownStyle', { id: styleId });
  }
  const random = createRandom(seed, 'proposal');
  const { mode, pace } = MOOD_MANNERS[mood];
  const tonic = random.pick(TONICS[mode]);
  const speed =
    (1 - TEMPO_CHANCE) *
      Math.min(pace, format === 'lullaby' ? LULLABY_MOST_PACE : 1) +
    TEMPO_CHANCE * random.next();
  const fixedKey = parseKey(fixed.key ?? '');
  const voice = singerFor(brief, style, fixedKey);
  const key = tune
    ? keyAndVoiceFor(tune, [voice], fixedKey).key
    : { tonic, mode };
  const song = {
    title:
      brief.title?.trim() ||
      titleFromLyrics(passages, language) ||
      i18n.t('writing.untitled'),
    format,
    answer,
    styleId,
    voiceId: brief.voiceId ?? voice.id,
    mood,
    language,
    key: fixed.key ?? keyName(key),
    tempo:
      fixed.tempo ??
      (tune
        ? tempoFor(tune, style)
        : Math.round(
            style.tempo.min + speed * (style.tempo.max - style.tempo.min),
          )),
    passages,
    ...(tune && { tune }),
  };
  return {
    ...song,
    durationSec:
      brief.durationSec ?? naturalLength(song, await loadPronouncer(language)),
  };
}

/** The sentence itself as lyrics, with the name, brand or line that the format sings. */
export function sentenceAsLyrics(brief: Brief): string {
  const { format, language } = brief;
  const sentence = brief.sentence.trim() || (brief.subject ?? '');
  const missing = givenWords(brief).filter(
    words => !holdsPhrase(sentence, words),
  );
  return (
    format === 'striking' ? [...missing, sentence] : [sentence, ...missing]
  )
    .flatMap(text => text.split('\n'))
    .flatMap(text => breakIntoLines(text, language))
    .join('\n');
}
