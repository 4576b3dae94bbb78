/** The ways to a cover, in the Source step. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Labelled } from '../../ui/Labelled';
import { SideBySide } from '../../ui/SideBySide';
import type { Original } from '../original';

export function CoverSource({
  onOpen,
}: {
  onOpen(kind: Original['kind']): void;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'covers' });
  return (
    <Labelled label={t('label')} hint={t('hint')}>
      <SideBySide>
        <Button
          icon="file"
          label={t('import.title')}
          onPress={() => onOpen('import')}
        />
        <Button
          icon="wave"
          label={t('capture.title')}
          onPress={() => onOpen('capture')}
        />
      </SideBySide>
    </Labelled>
  );
}
