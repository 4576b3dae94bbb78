/** Camera: the viewfinder and its shutter. The draft's photo is replaced only once a new one is safely kept. */
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../navigation/servicesContext';
import type { ScreenProps } from '../../navigation/routes';
import type { ViewfinderHandle } from '../../platform/camera';
import { Problem } from '../../problem';
import { SPACE } from '../../theme/measures';
import { Button } from '../../ui/Button';
import { useCramped } from '../../ui/page';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { ErrorState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { TopBar } from '../../ui/TopBar';
import { adoptPhoto } from './draftPhoto';

export function CameraScreen({
  navigation,
}: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'photoStep' });
  const { platform } = useServices();
  const { Viewfinder } = platform.camera;
  const cramped = useCramped();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const shutter = useMutation({
    mutationFn: async () =>
      adoptPhoto(platform, await viewfinder.current!.capture()),
  });
  const error =
    state === 'failed' ? new Problem('photoStep.camera.failed') : shutter.error;

  function take(): void {
    // After a retake this goes back to Photo; otherwise Photo takes this screen's place.
    shutter.mutate(undefined, { onSuccess: () => navigation.popTo('Photo') });
  }

  function restart(): void {
    shutter.reset();
    setState('starting');
  }

  return (
    <Screen
      bar={<TopBar onBack={navigation.goBack} title={t('source.camera')} />}
      footer={
        <Button
          look="filled"
          icon="camera"
          label={t('camera.take')}
          disabled={state !== 'ready' || !shutter.isIdle}
          onPress={take}
        />
      }
    >
      {error ? (
        <ScrollBody>
          <ErrorState error={error} onRetry={restart} />
        </ScrollBody>
      ) : (
        <>
          <View
            accessible
            role="img"
            aria-label={t('camera.viewfinder')}
            style={styles.viewfinder}
          >
            <Viewfinder
              ref={viewfinder}
              onReady={() => setState('ready')}
              onError={() => setState('failed')}
            />
          </View>
          {!cramped && (
            <Text type="note" tone="secondary" style={styles.hint}>
              {t('camera.hint')}
            </Text>
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1 },
  hint: { padding: SPACE.md, textAlign: 'center' },
});
