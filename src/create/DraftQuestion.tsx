/** Asks, before Create opens, whether to go on with the draft that is under way. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { discardDraft } from './draftStore';

type Props = { visible: boolean; onOpen(): void; onClose(): void };

export function DraftQuestion({
  visible,
  onOpen,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'library.draft' });
  function openAfresh(): void {
    discardDraft();
    onOpen();
  }
  return (
    <Sheet visible={visible} title={t('underWay')} onClose={onClose}>
      <Text tone="secondary">{t('restartWarning')}</Text>
      <Button label={t('continue')} onPress={onOpen} />
      <Button label={t('restart')} onPress={openAfresh} />
    </Sheet>
  );
}
