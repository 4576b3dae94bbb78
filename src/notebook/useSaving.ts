/** Saves a change as a job, and follows that job until its version is in the library. */
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { describeError } from '../i18n';
import type { Change } from '../music/versions/change';
import { useServices } from '../navigation/servicesContext';
import type { Song } from '../storage/records';

export type Saving = {
  save(change: Change): void;
  /** From 0 to 1, once saving has begun and unless it has failed. */
  progress?: number;
  error?: string;
};

export function useSaving(
  { id: parentId, title, styleId }: Song,
  onSaved: (songId: string) => void,
): Saving {
  const { jobs } = useServices();
  const start = useMutation({
    async mutationFn({
      change,
      failedId,
    }: {
      change: Change;
      failedId?: string;
    }) {
      if (failedId) {
        await jobs.cancel(failedId);
      }
      return jobs.start({ parentId, title, styleId, change });
    },
  });
  const job = useStore(
    jobs.store,
    state => start.data && state.jobs[start.data.id],
  );
  const savedId = job?.state === 'done' ? job.songId : undefined;
  const saved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedId) {
      saved(savedId);
    }
  }, [savedId]);

  const save = (change: Change): void =>
    start.mutate({ change, failedId: job?.id });
  const error = start.error ? describeError(start.error) : job?.error;
  if (error) {
    return { save, error };
  }
  return { save, progress: start.isIdle ? undefined : (job?.progress ?? 0) };
}
