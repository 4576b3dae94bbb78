/** Stands in for a screen until the covers pack is installed, and offers that pack. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PackOffer } from '../../packs/screens/PackOffer';
import { usePack } from '../../packs/screens/usePack';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { TopBar } from '../../ui/TopBar';
import type { Original } from '../original';

type Props = { kind: Original['kind']; children: ReactElement };

export function NeedsPack({ kind, children }: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'covers' });
  const navigation = useNavigation();
  return usePack('covers').state === 'installed' ? (
    children
  ) : (
    <Screen
      bar={<TopBar onBack={navigation.goBack} title={t(`${kind}.title`)} />}
    >
      <ScrollBody>
        <PackOffer id="covers" />
      </ScrollBody>
    </Screen>
  );
}
