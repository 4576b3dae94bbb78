/** A photo in a few words, for its row and for the screen reader. */
import { i18n } from '../../i18n';
import { isBeingRead, offerOf, photoName } from '../songPhoto';
import type { PhotoOffer, SongPhoto } from '../songPhoto';

export function countLines({ lyrics }: PhotoOffer): number {
  return lyrics.match(/.+/g)?.length ?? 0;
}

export function summaryOf(photo: SongPhoto): {
  name: string;
  details: string[];
} {
  const offer = offerOf(photo);
  const count = countLines(offer);
  const named = photoName(photo);
  const gift = count
    ? i18n.t('photoStep.source.lines', { count })
    : i18n.t(`photoStep.source.${named ? 'cover' : 'coverOnly'}`);
  const mood = offer.mood ? [i18n.t(`common.moods.${offer.mood}`)] : [];
  return {
    name: named || i18n.t('photoStep.unnamed'),
    details: isBeingRead(photo)
      ? [i18n.t('photoStep.reading')]
      : [...mood, gift],
  };
}
