/** Import audio: reads the melody of a song in a file, and then shows and plays the notes that were found. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftTune } from '../../hum/screens/draftHum';
import { Failure } from '../../hum/screens/Failure';
import { MAX_TUNE_SEC } from '../../music/score/tune';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { percent } from '../../ui/figures';
import { Heading } from '../../ui/Heading';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SideBySide } from '../../ui/SideBySide';
import { Text } from '../../ui/Text';
import { TopBar } from '../../ui/TopBar';
import { MAX_IMPORT_MINUTES } from '../original';
import { FoundMelody } from './FoundMelody';
import { NeedsPack } from './NeedsPack';
import { useImport } from './useImport';

export function ImportScreen({
  navigation,
}: ScreenProps<'Import'>): ReactElement {
  return (
    <NeedsPack kind="import">
      <Importer onDone={navigation.goBack} />
    </NeedsPack>
  );
}

function Importer({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'covers' });
  const { reading, busy, error, start, cancel } = useImport();
  const found = useDraftTune('import');
  const bar = <TopBar onBack={onDone} title={t('import.title')} />;

  if (reading) {
    return (
      <Screen
        bar={bar}
        footer={<Button label={t('import.cancel')} onPress={cancel} />}
      >
        <ScrollBody pageKey="reading">
          <Heading above={t('label')} title={t('import.reading')} />
          <Text tone="secondary">{reading.name}</Text>
          <ProgressBar
            label={t('import.reading')}
            progress={reading.progress}
          />
          <Text aria-hidden type="mono">
            {percent(reading.progress)}%
          </Text>
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      bar={bar}
      footer={
        found ? (
          <SideBySide>
            <Button label={t('import.again')} disabled={busy} onPress={start} />
            <Button look="filled" label={t('found.use')} onPress={onDone} />
          </SideBySide>
        ) : (
          <Button
            look="filled"
            icon="file"
            label={t('import.choose')}
            disabled={busy}
            onPress={start}
          />
        )
      }
    >
      <ScrollBody pageKey="idle">
        <Heading
          above={found?.original?.name || t('label')}
          title={t(found ? 'found.title' : 'import.heading')}
        />
        {error && <Failure error={error} />}
        {found ? (
          <FoundMelody found={found} playAtOnce={false} />
        ) : (
          <>
            <Text>
              {t('import.hint', {
                minutes: MAX_IMPORT_MINUTES,
                seconds: MAX_TUNE_SEC,
              })}
            </Text>
            <Text type="note" tone="secondary">
              {t('import.note')}
            </Text>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
