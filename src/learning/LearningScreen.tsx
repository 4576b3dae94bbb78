/** What the app learns: each signal, where it comes from, where it is reused, and its switch. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsPage } from '../settings/SettingsPage';
import { SIGNAL_KINDS } from '../storage/signals';
import { ErrorState, LoadingState } from '../ui/states';
import { Text } from '../ui/Text';
import { useLearned } from './queries';
import { Signal } from './Signal';

export function LearningScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings' });
  const { data, error, refetch } = useLearned();
  return (
    <SettingsPage title={t('learning.title')}>
      <Text>{t('learning.promise')}</Text>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : data ? (
        SIGNAL_KINDS.map(kind => (
          <Signal key={kind} kind={kind} learned={data} />
        ))
      ) : (
        <LoadingState label={t('opening')} />
      )}
    </SettingsPage>
  );
}
