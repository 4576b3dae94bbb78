/** Storage, under Settings: the space used and free, and compressing older songs. */
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../navigation/servicesContext';
import { SettingsPage } from '../../settings/SettingsPage';
import { ErrorState, LoadingState } from '../../ui/states';
import { surveyStorage } from '../survey';
import { CompressOlder } from './CompressOlder';
import { Usage } from './Usage';

export function StorageScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'storage' });
  const { platform } = useServices();
  // Measured afresh on every visit.
  const { data, error, refetch } = useQuery({
    queryKey: ['storage'],
    queryFn: () => surveyStorage(platform),
    gcTime: 0,
  });
  return (
    <SettingsPage title={t('title')}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : data ? (
        <>
          <Usage survey={data} />
          <CompressOlder survey={data} onChanged={refetch} />
        </>
      ) : (
        <LoadingState label={t('measuring')} />
      )}
    </SettingsPage>
  );
}
