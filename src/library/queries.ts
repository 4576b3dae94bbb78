/** The library's data, as screens read and change it. */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../navigation/servicesContext';
import type { Services } from '../services';
import type { Library } from '../storage/library';
import type { Job, JobState, Song, Tag, WholeSong } from '../storage/records';

export const SONGS = ['songs'];
export const LISTS = [...SONGS, 'lists'];

export function useVersions(groupId: string): UseQueryResult<Song[]> {
  const { library } = useServices();
  return useQuery({
    queryKey: [...LISTS, groupId],
    queryFn: () => library.listVersions(groupId),
  });
}

export function buildSongQuery(
  library: Library,
  id: string,
): { queryKey: string[]; queryFn(): Promise<WholeSong> } {
  return { queryKey: [...SONGS, id], queryFn: () => library.getSong(id) };
}

export function useSong(id: string): UseQueryResult<WholeSong> {
  return useQuery(buildSongQuery(useServices().library, id));
}

export function useSetHearted(
  id: string,
): UseMutationResult<void, Error, boolean> {
  return useLibraryChange(({ library }, hearted: boolean) =>
    library.setHearted(id, hearted),
  );
}

export function useTags(): UseQueryResult<Tag[]> {
  const { tags } = useServices();
  return useQuery({ queryKey: [...LISTS, 'tags'], queryFn: () => tags.list() });
}

/** Makes a change, after any that were asked for before it, and then has every list and song read again. */
export function useLibraryChange<Input = void>(
  change: (services: Services, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const services = useServices();
  const client = useQueryClient();
  return useMutation({
    scope: { id: 'library' },
    mutationFn: input => change(services, input),
    onSettled: () => client.invalidateQueries({ queryKey: SONGS }),
  });
}

type OpenJob = Job & { state: Exclude<JobState, 'done' | 'cancelled'> };

export function useOpenJobs(): OpenJob[] {
  const { jobs } = useStore(useServices().jobs.store);
  return Object.values(jobs).filter(
    (job): job is OpenJob => job.state !== 'done' && job.state !== 'cancelled',
  );
}

/** Brings each song into the list as its job ends, whichever screen is open. */
export function useFinishedSongs(): void {
  const client = useQueryClient();
  const { search } = useServices();
  const finished = useStore(
    useServices().jobs.store,
    ({ jobs }) =>
      Object.values(jobs).filter(job => job.state === 'done').length,
  );
  useEffect(() => {
    if (finished > 0) {
      client.invalidateQueries({ queryKey: LISTS });
      // The next search tries again, and shows what went wrong.
      search.updateIndex().catch(() => {});
    }
  }, [client, search, finished]);
}
