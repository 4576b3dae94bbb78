/** Home's main action. With a draft under way, it first asks whether to go on with that. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isStarted } from '../create/draft';
import { DraftQuestion } from '../create/DraftQuestion';
import { discardDraft, useDraft } from '../create/draftStore';
import { Button } from '../ui/Button';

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
      <DraftQuestion
        visible={asking}
        onOpen={open}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
