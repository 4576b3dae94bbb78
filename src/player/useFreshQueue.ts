/**
 * Keeps the player in step with the library's hearts, renames, deletions and compression. Only the
 * song and its neighbours are read again, so a long list costs no more than a short one.
 */
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { SONGS } from '../library/queries';
import { useServices } from '../navigation/servicesContext';
import { player, usePlayer } from './playerStore';

export function useFreshQueue(): void {
  const { library } = useServices();
  const near = usePlayer(
    useShallow(({ queue, index }) =>
      queue.slice(Math.max(0, index - 1), index + 2),
    ),
  ).map(({ id, groupId }) => ({ id, groupId }));
  const { data, isFetchedAfterMount } = useQuery({
    queryKey: [...SONGS, 'queue', near],
    queryFn: () =>
      Promise.all(
        near.map(async ({ id, groupId }) => {
          const versions = await library.listVersions(groupId);
          const song = versions.find(each => each.id === id);
          return { id, song: song ?? versions.at(-1) };
        }),
      ),
    // Timers, which clear the cache, stop while an Android phone is locked.
    staleTime: 0,
    gcTime: 0,
  });
  useEffect(() => {
    if (isFetchedAfterMount) {
      data?.forEach(({ id, song }) => player.replace(id, song));
    }
  }, [data, isFetchedAfterMount]);
}
