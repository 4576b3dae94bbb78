/** Says that half of the reading failed, and offers another try. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { changePhoto } from './draftPhoto';
import type { Half } from './draftPhoto';

export function Unread({ half }: { half: Half }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        kind="error"
        message={t(`photo.unread.${half === 'page' ? 'writing' : half}`)}
      />
      <Button
        icon="again"
        label={t('photoStep.readAgain')}
        onPress={() => changePhoto(() => ({ [half]: undefined }))}
      />
    </>
  );
}
