/** Starts a version's job and opens Generating. The screen stays beneath it, so cancelling loses nothing that was typed. */
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Change } from '../music/versions/change';
import type { Routes } from '../navigation/routes';
import { useServices } from '../navigation/servicesContext';
import type { Job, Song } from '../storage/records';

export type NewVersion = {
  start(change: Change): void;
  starting: boolean;
  /** The change that has a job, unless that was cancelled. */
  started?: Change;
  error: Error | null;
};

export function useNewVersion(song: Song): NewVersion {
  const { jobs } = useServices();
  const navigation = useNavigation<NavigationProp<Routes>>();
  const {
    mutate,
    data: job,
    variables,
    isPending,
    error,
  } = useMutation({
    mutationFn: (change: Change) =>
      jobs.start({
        parentId: song.id,
        title: song.title,
        styleId: ('styleId' in change && change.styleId) || song.styleId,
        change,
      }),
  });
  const isLive = useStore(
    jobs.store,
    state => job !== undefined && state.jobs[job.id].state !== 'cancelled',
  );
  const started = isLive ? variables : undefined;
  const follow = ({ id }: Job): void =>
    navigation.navigate('Generating', { jobId: id });
  return {
    start: change =>
      job && change === started
        ? follow(job)
        : mutate(change, { onSuccess: follow }),
    starting: isPending,
    started,
    error,
  };
}
