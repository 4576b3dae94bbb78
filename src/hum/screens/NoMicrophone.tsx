/** Why the microphone can't be used, if it can't. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../navigation/servicesContext';
import { NoAccess } from '../../ui/NoAccess';

export function NoMicrophone({
  access,
}: {
  access: 'denied' | 'absent';
}): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useServices().platform;
  return (
    <NoAccess
      message={t(`hum.${access}`)}
      onOpenSettings={access === 'denied' ? recorder.openSettings : undefined}
    />
  );
}
