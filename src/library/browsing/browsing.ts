/** Which songs Home is asked to show. */
import { create } from 'zustand';
import { useSignalOn } from '../../learning/queries';
import { useFlags } from '../../settings/flags';
import { playlistListing } from '../../storage/listing';
import type { Filters, Listing, Sort } from '../../storage/listing';
import type { Playlist } from '../../storage/records';
import { usePlaylists } from '../playlists/queries';
import { useTags } from '../queries';

export const NO_FILTERS: Filters = { hearted: false, formats: [], tagIds: [] };

type Choices = {
  /** A built-in shelf, or a playlist's id. */
  shelf: string;
  query: string;
  filters: Filters;
};

export type Browsing = Choices & { sort: Sort; playlist?: Playlist };

export const EVERYTHING: Choices = {
  shelf: 'all',
  query: '',
  filters: NO_FILTERS,
};

const useChoices = create<Choices>(() => EVERYTHING);

export function browse(choices: Partial<Choices>): void {
  useChoices.setState(choices);
}

/** The choices, less any that name a playlist, tag or signal that has gone since. */
export function useBrowsing(): Browsing {
  const { shelf, query, filters } = useChoices();
  const sort = useFlags(flags => flags.librarySort);
  const listensOn = useSignalOn('listen');
  const playlist = usePlaylists().data?.find(({ id }) => id === shelf);
  const { data: tags = [] } = useTags();
  return {
    shelf: playlist || shelf === 'favorites' ? shelf : 'all',
    playlist,
    query,
    sort: sort === 'plays' && !listensOn ? 'date' : sort,
    filters: {
      ...filters,
      tagIds: filters.tagIds.filter(id => tags.some(tag => tag.id === id)),
    },
  };
}

export function isSearching({ query }: Browsing): boolean {
  return query.trim() !== '';
}

export function filterCount({ hearted, formats, tagIds }: Filters): number {
  return Number(hearted) + formats.length + tagIds.length;
}

export function isNarrowed(browsing: Browsing): boolean {
  const { shelf, filters } = browsing;
  return shelf !== 'all' || filterCount(filters) > 0 || isSearching(browsing);
}

export function listingOf({
  shelf,
  filters,
  sort,
  playlist,
}: Browsing): Listing {
  const own = playlist
    ? playlistListing(playlist)
    : { hearted: shelf === 'favorites', sort };
  return { ...filters, ...own, hearted: filters.hearted || own.hearted };
}
