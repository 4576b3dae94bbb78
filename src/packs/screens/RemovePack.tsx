/** The button that removes an installed pack, and its confirmation dialog. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n';
import { useServices } from '../../navigation/servicesContext';
import { sizeInWords } from '../../storage/space';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Notice } from '../../ui/Notice';
import type { Pack } from '../packs';
import { packName } from '../using';

export function RemovePack({ pack }: { pack: Pack }): ReactElement {
  const { t } = useTranslation();
  const { packs } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, sizeBytes, error } = pack;
  return (
    <>
      {error !== undefined && (
        <Notice kind="error" message={describeError(error)} />
      )}
      <Button
        icon="trash"
        label={t('packs.remove')}
        onPress={() => setIsConfirming(true)}
      />
      <Confirm
        visible={isConfirming}
        title={t('packs.removal.title', { name: packName(id) })}
        message={t('packs.removal.message', { size: sizeInWords(sizeBytes) })}
        confirmLabel={t('packs.removal.confirm')}
        keepLabel={t('packs.removal.keep')}
        onConfirm={() => packs.removePack(id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
