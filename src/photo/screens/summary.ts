/** A photo in a few words, for its row and for the screen reader. */
import { deriveBrief } from '../../create/draft';
import type { Draft } from '../../create/draft';
import { i18n } from '../../i18n';
import type { Mood } from '../../music/score/proposal';
import { isBeingRead, offerOf, photoName } from '../songPhoto';
import type { PhotoOffer, SongPhoto } from '../songPhoto';

export function countLines({ lyrics }: PhotoOffer): number {
  return lyrics.match(/.+/g)?.length ?? 0;
}

/** The song's one mood, once the photo has proposed one or the user has chosen one. */
export function settledMood(draft: Draft): Mood | undefined {
  return draft.photo && offerOf(draft.photo).mood
    ? deriveBrief(draft).mood
    : draft.chosen.mood;
}

export function summaryOf(
  photo: SongPhoto,
  mood?: Mood,
): {
  name: string;
  details: string[];
} {
  const offer = offerOf(photo);
  const count = countLines(offer);
  const named = photoName(photo);
  const gift = count
    ? i18n.t('photoStep.source.lines', { count })
    : i18n.t(`photoStep.source.${named ? 'cover' : 'coverOnly'}`);
  const feeling = mood ? [i18n.t(`common.moods.${mood}`)] : [];
  return {
    name: named || i18n.t('photoStep.unnamed'),
    details: isBeingRead(photo)
      ? [i18n.t('photoStep.reading')]
      : [...feeling, gift],
  };
}
