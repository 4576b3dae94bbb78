/** The rows above the songs: the draft, and every job that has not ended. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { draftName, isStarted } from '../create/draft';
import { discardDraft, useDraft } from '../create/draftStore';
import { nameOf } from '../hum/screens/summary';
import { PhotoThumbnail } from '../photo/screens/PhotoSource';
import { headingOf } from '../storage/orders';
import { Confirm } from '../ui/Confirm';
import { percent } from '../ui/figures';
import { IconButton } from '../ui/IconButton';
import { useOpenJobs } from './queries';
import { BlankCover, Row } from './Row';

const JOB_ICONS = {
  queued: 'wave',
  running: 'wave',
  paused: 'pause',
  failed: 'alert',
} as const;

export function JobRows({
  onOpen,
}: {
  onOpen(jobId: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const jobs = useOpenJobs();
  return (
    <>
      {jobs.map(({ id, state, progress, order }) => (
        <Row
          key={id}
          picture={<BlankCover icon={JOB_ICONS[state]} />}
          title={headingOf(order).title}
          details={[t(`library.jobs.${state}`, { percent: percent(progress) })]}
          onPress={() => onOpen(id)}
        />
      ))}
    </>
  );
}

export function DraftRow({ onOpen }: { onOpen(): void }): ReactElement | null {
  const { t } = useTranslation();
  const name = useDraft(draft =>
    isStarted(draft) ? draftName(draft) : undefined,
  );
  const photo = useDraft(draft => draft.photo);
  const hum = useDraft(draft => draft.hum);
  const [asking, setAsking] = useState(false);
  if (name === undefined) {
    return null;
  }
  return (
    <>
      <Row
        picture={
          photo ? (
            <PhotoThumbnail photo={photo} />
          ) : (
            <BlankCover icon="pencil" />
          )
        }
        title={name || (hum && !photo ? nameOf(hum) : t('photoStep.unnamed'))}
        details={[t('library.draft.label')]}
        onPress={onOpen}
        action={
          <IconButton
            icon="close"
            label={t('library.draft.discard')}
            onPress={() => setAsking(true)}
          />
        }
      />
      <Confirm
        visible={asking}
        title={t('library.draft.discardQuestion')}
        message={t('library.draft.discardWarning')}
        confirmLabel={t('library.draft.confirmDiscard')}
        keepLabel={t('library.draft.keep')}
        onConfirm={discardDraft}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
