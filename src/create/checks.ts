/** What each of the earlier steps needs before the next. `checkProposal` has the last word. */
import { i18n } from '../i18n';
import { isWithin } from '../music/composer/check';
import { LENGTHS, MAX_LYRICS_LENGTH } from '../music/score/limits';
import { deriveBrief, isStarted } from './draft';
import type { Draft, Errors, LyricsMode } from './draft';
import { stanzasOf } from './lyrics/stanzas';

function tooLong(text: string): string | undefined {
  return text.length > MAX_LYRICS_LENGTH
    ? i18n.t('music.lyricsTooLong', { max: MAX_LYRICS_LENGTH })
    : undefined;
}

export function checkSource(draft: Draft): Errors {
  return {
    text: isStarted(draft)
      ? tooLong(draft.text)
      : i18n.t('create.source.empty'),
  };
}

export function checkLength(draft: Draft): Errors {
  const { format, durationSec } = deriveBrief(draft);
  const { min, max } = LENGTHS[format];
  const fits = durationSec === undefined || isWithin(durationSec, { min, max });
  return fits ? {} : { durationSec: i18n.t('music.badLength', { min, max }) };
}

export function checkLyrics(draft: Draft, mode: LyricsMode): Errors {
  const lyrics = stanzasOf(draft, mode)
    .map(({ text }) => text)
    .join('');
  return {
    passages: lyrics.trim() ? tooLong(lyrics) : i18n.t('music.emptyLyrics'),
  };
}

export function hasErrors(errors: Errors): boolean {
  return Object.values(errors).some(Boolean);
}
