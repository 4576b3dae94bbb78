/** New version: another take, a variation, a redo, a longer song or a higher quality. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n';
import { useSong } from '../library/queries';
import type { ScreenProps } from '../navigation/routes';
import { Opening } from '../player/Opening';
import type { WholeSong } from '../storage/records';
import { Heading } from '../ui/Heading';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { LoadingState } from '../ui/states';
import { Text } from '../ui/Text';
import { TopBar } from '../ui/TopBar';
import { MissingPack } from './MissingPack';
import { useNewVersion } from './useNewVersion';
import { VersionKinds } from './VersionKinds';

function NewVersion({ song }: { song: WholeSong }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'versions' });
  const { start, starting, error } = useNewVersion(song);
  return (
    <ScrollBody>
      <Heading above={t('title')} title={song.title} />
      {error && <Notice kind="error" message={describeError(error)} />}
      <MissingPack song={song} />
      {starting ? (
        <LoadingState label={t('writing')} />
      ) : (
        <>
          <VersionKinds song={song} onChoose={start} />
          <Text type="note" tone="secondary">
            {t('about')}
          </Text>
        </>
      )}
    </ScrollBody>
  );
}

export function NewVersionScreen({
  navigation,
  route,
}: ScreenProps<'NewVersion'>): ReactElement {
  const { data: song, error, refetch } = useSong(route.params.songId);
  return song ? (
    <Screen bar={<TopBar onBack={navigation.goBack} />}>
      <NewVersion song={song} />
    </Screen>
  ) : (
    <Opening error={error} onRetry={refetch} onBack={navigation.goBack} />
  );
}
