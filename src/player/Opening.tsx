/** What stands in a song's place while it is being opened, or if it can't be. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { ErrorState, LoadingState } from '../ui/states';
import { TopBar } from '../ui/TopBar';

type Props = { error: Error | null; onRetry(): void; onBack(): void };

export function Opening({ error, onRetry, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen bar={<TopBar onBack={onBack} />}>
      <ScrollBody>
        {error ? (
          <ErrorState error={error} onRetry={onRetry} />
        ) : (
          <LoadingState label={t('player.opening')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
