/** Asks before typed words are lost, however the screen is left: by its button, a swipe or the system's back. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../ui/Confirm';

export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'notebook.editor' });
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    <Confirm
      visible={leaving !== undefined}
      title={t('discardQuestion')}
      message={t('discardWarning')}
      confirmLabel={t('discard')}
      keepLabel={t('keep')}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
