/** What can be asked of an order of any kind. */
import { MAX_SENTENCE_LENGTH } from '../music/score/limits';
import type { Order, Song, Source, VersionOrder } from './records';

export function isVersion(order: Order): order is VersionOrder {
  return 'parentId' in order;
}

/** What a job is shown as while its song is being made. */
export function headingOf(order: Order): Pick<Song, 'title' | 'styleId'> {
  return isVersion(order) ? order : order.proposal;
}

/** A song's subject, as far as what the user brought tells it. */
export function whatAbout({ subject, text }: Source): string {
  return [subject, text]
    .filter(Boolean)
    .join(': ')
    .slice(0, MAX_SENTENCE_LENGTH);
}
