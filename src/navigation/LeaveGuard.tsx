/** Asks before typed words are lost, however the screen is left: by its button, a swipe or the system's back. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../ui/Confirm';

type Props = {
  unsaved: boolean;
  wording: 'notebook.editor' | 'playlists.editor' | 'versions.workshop';
};

export function LeaveGuard({ unsaved, wording }: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: wording });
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
