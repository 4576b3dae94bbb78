/** Opens the library and the saved draft, and then runs the screens and the player over them. */
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { loadDraft } from '../create/draftStore';
import { tidyDraftHums, useHumUpkeep } from '../hum/screens/draftHum';
import { useFinishedSongs } from '../library/queries';
import { tidyDraftPhotos, usePhotoUpkeep } from '../photo/screens/photoUpkeep';
import type { Platform } from '../platform/platform';
import { Loudspeaker } from '../player/Loudspeaker';
import { startServices } from '../services';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { ErrorState, LoadingState } from '../ui/states';
import { Navigator } from './Navigator';
import { ServicesContext, useServices } from './servicesContext';

export function Start({ platform }: { platform: Platform }): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuery({
    queryKey: ['services'],
    queryFn: async () => {
      await loadDraft();
      await tidyDraftPhotos(platform.files);
      await tidyDraftHums(platform.files);
      return startServices(platform);
    },
  });
  if (!data) {
    return (
      <Screen>
        <ScrollBody>
          {error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <LoadingState label={t('common.opening')} />
          )}
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <ServicesContext value={data}>
      <Running />
    </ServicesContext>
  );
}

function Running(): ReactElement {
  useForeground();
  useFinishedSongs();
  usePhotoUpkeep();
  useHumUpkeep();
  return (
    <>
      <Navigator />
      <Loudspeaker />
    </>
  );
}

/** Jobs run only while the app is in front. On iOS, `inactive` is a passing state and changes nothing. */
function useForeground(): void {
  const { jobs, platform } = useServices();
  useEffect(() => {
    const follow = (state: string | null | undefined): void => {
      if (state === 'active') {
        jobs.wake();
      } else if (state === 'background') {
        platform.surfaces.finishFirst(jobs.pause());
      }
      focusManager.setFocused(state === 'active');
    };
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => subscription.remove();
  }, [jobs, platform]);
}
