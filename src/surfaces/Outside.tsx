/** Joins the app to the system's surfaces: shows the player and the jobs there, and obeys what comes back. */
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { describeError } from '../i18n';
import { SONGS } from '../library/queries';
import { useServices } from '../navigation/servicesContext';
import type { Action } from '../platform/surfaces';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { CaptureObstacle } from './CaptureObstacle';
import { isAtWork, showJobs } from './jobProgress';
import { showPlayer } from './nowPlaying';
import { controlPlayer } from './remoteControl';
import { useKeepAwake } from './useKeepAwake';
import { useQuickCapture } from './useQuickCapture';

export function Outside(): ReactElement {
  const { t } = useTranslation();
  const { platform, jobs, library } = useServices();
  const { surfaces } = platform;
  const client = useQueryClient();
  const capture = useQuickCapture();
  const like = useMutation({
    mutationFn: ({ songId, hearted }: Action & { kind: 'like' }) =>
      library.setHearted(songId, hearted),
    onSettled: () => client.invalidateQueries({ queryKey: SONGS }),
  });

  const obey = useEffectEvent(async (action: Action) => {
    if (action.kind === 'like') {
      await like.mutateAsync(action);
    } else if (action.kind === 'link') {
      capture.follow(action.url);
    } else {
      controlPlayer(action);
    }
  });
  useEffect(() => surfaces.listen(action => obey(action)), [surfaces]);
  useEffect(() => showPlayer(platform), [platform]);
  useEffect(() => showJobs(surfaces, jobs.store), [surfaces, jobs]);
  useKeepAwake(
    useStore(jobs.store, state => Object.values(state.jobs).some(isAtWork)),
  );

  return like.error ? (
    <Sheet visible title={t('library.heartFailed')} onClose={like.reset}>
      <Notice kind="error" message={describeError(like.error)} />
    </Sheet>
  ) : (
    <CaptureObstacle {...capture} />
  );
}
