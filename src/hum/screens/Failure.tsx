/** Why a try at a tune failed, and that it cost the draft nothing. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../create/draftStore';
import { describeError } from '../../i18n';
import { Notice } from '../../ui/Notice';

export function Failure({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'hum.record' });
  const keptEarlier = useDraft(({ hum }) => hum !== undefined);
  const cause = describeError(error);
  return (
    <Notice
      kind="error"
      message={keptEarlier ? t('keptEarlier', { cause }) : cause}
    />
  );
}
