/** Generating: follows one job, and opens the song when it is done. */
import { useEffect, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { styleName } from '../../library/styleName';
import { withVoice } from '../../music/score/instrumental';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../navigation/servicesContext';
import { headingOf, isVersion } from '../../storage/orders';
import { Heading } from '../../ui/Heading';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { TopBar } from '../../ui/TopBar';
import { JobActions } from './JobActions';
import { JobStatus } from './JobStatus';
import { MelodyDrawing } from './MelodyDrawing';

export function GeneratingScreen({
  navigation,
  route,
}: ScreenProps<'Generating'>): ReactElement {
  const { t } = useTranslation();
  const job = useStore(
    useServices().jobs.store,
    ({ jobs }) => jobs[route.params.jobId],
  );
  const { title, styleId } = headingOf(job.order);
  const sung = useMemo(() => job.score && withVoice(job.score), [job.score]);

  useEffect(() => {
    if (job.state === 'done') {
      // A new version goes back to the Song screen that asked for it.
      navigation.popTo('Song', { songId: job.songId });
    }
  }, [job.state, job.songId, navigation]);

  return (
    <Screen
      bar={
        <TopBar
          onBack={navigation.goBack}
          title={t('create.generating.title')}
        />
      }
      footer={
        <JobActions
          job={job}
          onCancelled={() =>
            isVersion(job.order)
              ? navigation.goBack()
              : navigation.replace('Create')
          }
        />
      }
    >
      <ScrollBody pageKey={job.state}>
        <Heading above={styleName(styleId)} title={title} />
        <JobStatus job={job} />
        <MelodyDrawing score={sung} progress={job.progress} />
      </ScrollBody>
    </Screen>
  );
}
