/** Capture: records music that is playing nearby, and reads its melody. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordingPage } from '../../hum/screens/RecordingPage';
import { framesIn } from '../../music/listening/pitchTrack';
import { MAX_TUNE_SEC } from '../../music/score/tune';
import { useMelodyReader } from './draftMelody';
import { FoundMelody } from './FoundMelody';
import { NeedsPack } from './NeedsPack';

export function CaptureScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'covers' });
  const readMelody = useMelodyReader();
  return (
    <NeedsPack kind="capture">
      <RecordingPage
        kind="capture"
        words={{
          title: t('capture.title'),
          above: t('label'),
          heading: t('capture.heading'),
          hint: t('capture.hint'),
          question: t('found.title'),
          use: t('found.use'),
        }}
        read={path =>
          readMelody(path, { kind: 'capture', frames: framesIn(MAX_TUNE_SEC) })
        }
        Found={FoundMelody}
      />
    </NeedsPack>
  );
}
