/** The ways to a pack that is not installed, under whatever stands in the way. */
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../i18n';
import { useServices } from '../../navigation/servicesContext';
import { Problem } from '../../problem';
import { SPACE } from '../../theme/measures';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { packFileName } from '../manifest';
import type { Pack } from '../packs';

const ONLINE_CHECK_MS = 3000;

export function GetPack({ pack }: { pack: Pack }): ReactElement {
  const { t } = useTranslation();
  const { packs, platform } = useServices();
  const { id } = pack;
  const { data: isOnline = true } = useQuery({
    queryKey: ['online'],
    queryFn: () => platform.downloads.isOnline(),
    refetchInterval: ONLINE_CHECK_MS,
    gcTime: 0,
  });
  const picking = useMutation({
    async mutationFn() {
      const file = await platform.documents.pick('any');
      if (file) {
        await packs.installFromFile(id, file);
        await file.release();
      }
    },
  });
  const error = picking.error ?? pack.error;
  const cause = error instanceof Problem ? error.key : '';
  const downloadFailed =
    packs.canDownload &&
    pack.state === 'failed' &&
    !cause.startsWith('packs.file.');

  return (
    <>
      {error !== undefined && (
        <Notice kind="error" message={describeError(error)} />
      )}
      {!isOnline && cause !== 'packs.offline' && (
        <Notice kind="info" message={t('packs.offline')} />
      )}
      {!packs.canDownload && (
        <Notice
          kind="info"
          message={t('packs.noLocation', { file: packFileName(id) })}
        />
      )}
      <View style={styles.actions}>
        {packs.canDownload && (
          <Button
            icon={downloadFailed ? 'again' : 'download'}
            label={t(downloadFailed ? 'common.retry' : 'packs.download')}
            onPress={() => packs.downloadPack(id)}
          />
        )}
        <Button
          look={packs.canDownload ? 'bare' : 'outlined'}
          icon="file"
          label={t('packs.fromFile')}
          onPress={() => picking.mutate()}
        />
        {downloadFailed && (
          <Button
            look="bare"
            label={t('packs.cancel')}
            onPress={() => packs.cancelDownload(id)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACE.sm } });
