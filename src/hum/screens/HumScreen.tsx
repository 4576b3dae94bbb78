/** Hum: records one voice, and reads its tune. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../navigation/servicesContext';
import { readRecording } from '../readTune';
import { FoundTune } from './FoundTune';
import { RecordingPage } from './RecordingPage';

export function HumScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'hum' });
  const { engine } = useServices().platform;
  return (
    <RecordingPage
      kind="hum"
      words={{
        title: t('title'),
        above: t('record.above'),
        heading: t('record.title'),
        hint: t('record.hint'),
        question: t('found.title'),
        use: t('found.use'),
      }}
      read={async path => ({
        tune: (await readRecording(engine, path)).tune,
        path,
      })}
      Found={FoundTune}
    />
  );
}
