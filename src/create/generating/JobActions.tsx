/** Resume, Try again and Cancel. Cancelling turns the job back into the draft, so that no word, photo or hum is lost. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n';
import { useServices } from '../../navigation/servicesContext';
import { reclaimPhoto } from '../../photo/screens/draftPhoto';
import { isVersion } from '../../storage/orders';
import type { Job } from '../../storage/records';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Notice } from '../../ui/Notice';
import { SideBySide } from '../../ui/SideBySide';
import { isStarted } from '../draft';
import { replaceDraft, useDraft } from '../draftStore';
import { draftFromOrder } from '../order';
import { reclaimHum } from './reclaimHum';

export function JobActions({
  job,
  onCancelled,
}: {
  job: Job;
  onCancelled(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { jobs, platform } = useServices();
  // A version has no draft to go back to.
  const order = isVersion(job.order) ? undefined : job.order;
  const anotherDraft = useDraft(isStarted) && order;
  const [asking, setAsking] = useState(false);
  const failed = job.state === 'failed';

  const retry = useMutation({ mutationFn: () => jobs.retry(job.id) });
  const cancelling = useMutation({
    mutationFn: async () => {
      if (order) {
        const photo = await reclaimPhoto(platform.files, order);
        const hum = await reclaimHum(platform.files, order);
        replaceDraft(await draftFromOrder(order, photo, hum));
      }
      await jobs.cancel(job.id);
    },
  });
  const cancel = (): void =>
    cancelling.mutate(undefined, { onSuccess: onCancelled });
  const error = retry.error ?? cancelling.error;

  return (
    <>
      {error && <Notice kind="error" message={describeError(error)} />}
      <SideBySide>
        <Button
          label={t(
            failed && order
              ? 'create.generating.edit'
              : 'create.generating.cancel',
          )}
          disabled={cancelling.isPending}
          onPress={anotherDraft ? () => setAsking(true) : cancel}
        />
        {failed && (
          <Button
            look="filled"
            label={t('common.retry')}
            onPress={retry.mutate}
          />
        )}
        {job.state === 'paused' && (
          <Button
            look="filled"
            label={t('create.generating.resume')}
            onPress={jobs.resume}
          />
        )}
      </SideBySide>
      <Confirm
        visible={asking}
        title={t('create.generating.replaceQuestion')}
        message={t('create.generating.replaceWarning')}
        confirmLabel={t('create.generating.replace')}
        keepLabel={t('create.generating.keepBoth')}
        onConfirm={cancel}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
