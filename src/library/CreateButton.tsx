/** Home's main action. With a draft under way, it first asks whether to go on with that. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isStarted } from '../create/draft';
import { discardDraft, useDraft } from '../create/draftStore';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function CreateButton({ onOpen }: { onOpen(): void }): ReactElement {
  const { t } = useTranslation();
  const underWay = useDraft(isStarted);
  const [asking, setAsking] = useState(false);
  const open = (): void => {
    setAsking(false);
    onOpen();
  };
  const openAfresh = (): void => {
    discardDraft();
    open();
  };
  return (
    <>
      <Button
        look="filled"
        icon="add"
        label={t('library.create')}
        onPress={underWay ? () => setAsking(true) : openAfresh}
      />
      <Sheet
        visible={asking}
        title={t('library.draft.underWay')}
        onClose={() => setAsking(false)}
      >
        <Text tone="secondary">{t('library.draft.restartWarning')}</Text>
        <Button label={t('library.draft.continue')} onPress={open} />
        <Button label={t('library.draft.restart')} onPress={openAfresh} />
      </Sheet>
    </>
  );
}
