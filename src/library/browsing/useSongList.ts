/** A searched, filtered and sorted list of songs, paginated as it is scrolled. */
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useDeferredValue, useMemo } from 'react';
import { useServices } from '../../navigation/servicesContext';
import type { SongPage } from '../../storage/library';
import type { Listing } from '../../storage/listing';
import type { Song } from '../../storage/records';
import { LISTS } from '../queries';
import { isSearching, listingOf } from './browsing';
import type { Browsing } from './browsing';

const PAGE_SIZE = 40;

/** `FlatList` props that render only the rows near the viewport, in small batches. */
export const SONG_LIST = {
  // The default extractor would read a song's musical `key`.
  keyExtractor: ({ id }: Song): string => id,
  initialNumToRender: 7,
  maxToRenderPerBatch: 3,
  updateCellsBatchingPeriod: 16,
  windowSize: 5,
  strictMode: true,
  onEndReachedThreshold: 2,
} as const;

/** A `Browsing` with its search already run, so that later pages do not repeat it. */
type ListRequest = {
  browsing: Browsing;
  listing: Listing;
  byMeaning: string[];
};
type Cursor = { offset: number; request?: ListRequest };

export type SongList = SongPage & {
  /** The request that produced `songs`; undefined until the first page has loaded. */
  request?: ListRequest;
  /** True while `songs` is still the result of the previous `Browsing`. */
  isStale: boolean;
  error: Error | null;
  retry(): void;
  loadNextPage(): void;
};

const runSerially = pLimit(1);

export function useSongList(browsing: Browsing): SongList {
  const { library, search } = useServices();

  async function buildRequest(signal: AbortSignal): Promise<ListRequest> {
    const listing = listingOf(browsing);
    // A queued search is skipped if a later keystroke has aborted it.
    const results =
      isSearching(browsing) &&
      (await runSerially(
        async () => !signal.aborted && search.find(browsing.query),
      ));
    if (!results) {
      return { browsing, listing, byMeaning: [] };
    }
    const { byWords, byMeaning } = results;
    return {
      browsing,
      listing: { ...listing, among: [...byWords, ...byMeaning] },
      byMeaning,
    };
  }

  const query = useInfiniteQuery({
    queryKey: [...LISTS, 'pages', browsing],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const request = cursor.request ?? (await buildRequest(signal));
      const page = { offset: cursor.offset, limit: PAGE_SIZE };
      return { ...(await library.listPage(request.listing, page)), request };
    },
    initialPageParam: { offset: 0 } as Cursor,
    getNextPageParam: ({ total, request }, _pages, { offset }) =>
      offset + PAGE_SIZE < total
        ? { offset: offset + PAGE_SIZE, request }
        : undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const { data, error, isPlaceholderData, refetch, fetchNextPage } = query;
  const request = data?.pages[0].request;

  // A `FlatList` would replace its whole render window in one commit, so a new list starts with one screen of rows.
  const isFirstCommit =
    useDeferredValue(request?.browsing) !== request?.browsing;
  const songs = useMemo(() => {
    const loadedSongs = data?.pages.flatMap(page => page.songs) ?? [];
    return isFirstCommit
      ? loadedSongs.slice(0, SONG_LIST.initialNumToRender)
      : loadedSongs;
  }, [data, isFirstCommit]);

  return {
    songs,
    total: data?.pages[0].total ?? 0,
    request,
    isStale: isPlaceholderData,
    error,
    retry: refetch,
    async loadNextPage() {
      // During a refetch, the first call only awaits that refetch and adds no page.
      const result = await fetchNextPage({ cancelRefetch: false });
      if (
        result.hasNextPage &&
        result.data?.pages.length === data?.pages.length
      ) {
        await fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
