/** The two ways to a photo, and what to do when either refuses. */
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { describeError } from '../../i18n';
import { useServices } from '../../navigation/servicesContext';
import { Button } from '../../ui/Button';
import { NoAccess } from '../../ui/NoAccess';
import { Notice } from '../../ui/Notice';
import { SideBySide } from '../../ui/SideBySide';
import { Waiting } from '../../ui/states';
import { adoptPhoto } from './draftPhoto';

type Props = {
  onCameraAllowed(): void;
  /** The gallery's photo is now the draft's. */
  onPicked(): void;
};

export function GetPhoto({ onCameraAllowed, onPicked }: Props): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'photoStep.source',
  });
  const { platform } = useServices();
  const { camera } = platform;
  const { mutate, data, error, isPending, variables } = useMutation({
    mutationFn: async (way: 'camera' | 'gallery') => {
      Keyboard.dismiss();
      if (way === 'camera') {
        return camera.requestAccess();
      }
      const original = await camera.pickFromGallery();
      if (original) {
        await adoptPhoto(platform, original);
        onPicked();
      }
    },
    onSuccess: access => access === 'granted' && onCameraAllowed(),
  });

  return (
    <>
      <SideBySide>
        {(['camera', 'gallery'] as const).map(way => (
          <Button
            key={way}
            icon={way}
            label={t(way)}
            disabled={isPending}
            onPress={() => mutate(way)}
          />
        ))}
      </SideBySide>
      {isPending && variables === 'gallery' && <Waiting label={t('opening')} />}
      {error && <Notice kind="error" message={describeError(error)} />}
      {(data === 'denied' || data === 'absent') && (
        <NoAccess
          message={t(data)}
          onOpenSettings={data === 'denied' ? camera.openSettings : undefined}
        />
      )}
    </>
  );
}
