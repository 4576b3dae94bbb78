/** Generating: follows one job, and opens the song when it is done. */
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { styleName } from '../../library/styleName';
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

  useEffect(() => {
    if (job.state === 'done') {
      navigation.replace('Song', { songId: job.songId });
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
        <MelodyDrawing score={job.score} progress={job.progress} />
      </ScrollBody>
    </Screen>
  );
}
