/** A list of songs, searched and filtered, and read a page at a time as it is scrolled. */
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useMemo } from 'react';
import { useServices } from '../../navigation/servicesContext';
import type { SongPage } from '../../storage/library';
import type { Listing } from '../../storage/listing';
import type { Song } from '../../storage/records';
import { LISTS } from '../queries';
import { isSearching, listingOf } from './browsing';
import type { Browsing } from './browsing';

const PAGE_SONGS = 40;

/** A `FlatList` of songs draws only the rows near the screen, and few in any one frame. */
export const SONG_LIST = {
  // By default it would take a song's musical `key`.
  keyExtractor: ({ id }: Song): string => id,
  initialNumToRender: 7,
  maxToRenderPerBatch: 3,
  updateCellsBatchingPeriod: 16,
  windowSize: 5,
  onEndReachedThreshold: 2,
} as const;

type Resolved = { listing: Listing; byMeaning: string[] };
type Cursor = { offset: number; resolved?: Resolved };

export type SongList = SongPage & {
  /** What these songs answer. The last list stays in view while the next is read, which is when it is `behind`. */
  shown?: Resolved & { browsing: Browsing };
  behind: boolean;
  error: Error | null;
  retry(): void;
  readMore(): void;
};

const inTurn = pLimit(1);

export function useSongList(browsing: Browsing): SongList {
  const { library, search } = useServices();

  async function resolve(signal: AbortSignal): Promise<Resolved> {
    const listing = listingOf(browsing);
    // A search that has been typed over while it waited its turn is skipped.
    const found =
      isSearching(browsing) &&
      (await inTurn(
        async () => !signal.aborted && search.find(browsing.query),
      ));
    if (!found) {
      return { listing, byMeaning: [] };
    }
    const { byWords, byMeaning } = found;
    return {
      listing: { ...listing, among: [...byWords, ...byMeaning] },
      byMeaning,
    };
  }

  const query = useInfiniteQuery({
    queryKey: [...LISTS, 'pages', browsing],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const resolved = cursor.resolved ?? (await resolve(signal));
      const page = { offset: cursor.offset, limit: PAGE_SONGS };
      return {
        ...(await library.listPage(resolved.listing, page)),
        shown: { ...resolved, browsing },
      };
    },
    initialPageParam: { offset: 0 } as Cursor,
    getNextPageParam: ({ total, shown }, _pages, { offset }) =>
      offset + PAGE_SONGS < total
        ? { offset: offset + PAGE_SONGS, resolved: shown }
        : undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const { data, error, isPlaceholderData, refetch, fetchNextPage } = query;
  const songs = useMemo(
    () => data?.pages.flatMap(page => page.songs) ?? [],
    [data],
  );
  return {
    songs,
    total: data?.pages[0].total ?? 0,
    shown: data?.pages[0].shown,
    behind: isPlaceholderData,
    error,
    retry: refetch,
    async readMore() {
      // A refresh that is under way must finish, and brings no new page.
      const after = await fetchNextPage({ cancelRefetch: false });
      if (
        after.hasNextPage &&
        after.data?.pages.length === data?.pages.length
      ) {
        await fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
