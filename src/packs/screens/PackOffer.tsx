/** A pack's description, size and state, with the actions that its state allows. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../navigation/servicesContext';
import { sizeInWords } from '../../storage/space';
import { useKeepAwake } from '../../surfaces/useKeepAwake';
import { SPACE } from '../../theme/measures';
import { Button } from '../../ui/Button';
import { percent } from '../../ui/figures';
import { ProgressBar } from '../../ui/ProgressBar';
import { Waiting } from '../../ui/states';
import { Text } from '../../ui/Text';
import type { PackId } from '../manifest';
import { packName } from '../using';
import { GetPack } from './GetPack';
import { RemovePack } from './RemovePack';
import { usePack } from './usePack';

export function PackOffer({ id }: { id: PackId }): ReactElement {
  const { t } = useTranslation();
  const { packs } = useServices();
  const pack = usePack(id);
  const { state, progress } = pack;
  const name = packName(id);
  useKeepAwake(state === 'downloading' || state === 'installing');
  return (
    <View role="group" aria-label={name} style={styles.pack}>
      <View style={styles.summary}>
        <Text type="heading" role="heading">
          {name}
        </Text>
        <Text tone="secondary">{t(`packs.${id}.about`)}</Text>
        <Text type="mono" tone="secondary">
          {t(`packs.status.${state}`, {
            size: sizeInWords(pack.sizeBytes),
            percent: percent(progress),
          })}
        </Text>
      </View>
      {(state === 'absent' || state === 'failed') && <GetPack pack={pack} />}
      {state === 'downloading' && (
        <>
          <ProgressBar
            label={t('packs.progress', { name })}
            progress={progress}
          />
          <Button
            label={t('packs.cancel')}
            onPress={() => packs.cancelDownload(id)}
          />
        </>
      )}
      {state === 'installing' && <Waiting label={t('packs.installing')} />}
      {state === 'installed' && <RemovePack pack={pack} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pack: { gap: SPACE.md },
  summary: { gap: SPACE.xs },
});
