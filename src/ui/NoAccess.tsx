/** Says why a device can't be used and, if the user can change that, leads to the system's settings. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';

type Props = { message: string; onOpenSettings?: () => void };

export function NoAccess({ message, onOpenSettings }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice kind="error" message={message} />
      {onOpenSettings && (
        <Button label={t('common.openSettings')} onPress={onOpenSettings} />
      )}
    </>
  );
}
