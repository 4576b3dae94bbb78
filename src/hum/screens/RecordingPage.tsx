/** Records while drawing the sound, and then shows and plays the notes that were found. */
import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftTune } from '../../create/draft';
import { FRAMES_PER_SEC } from '../../music/listening/pitchTrack';
import { MAX_TUNE_SEC } from '../../music/score/tune';
import { Button } from '../../ui/Button';
import { clockTime } from '../../ui/figures';
import { Heading } from '../../ui/Heading';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SideBySide } from '../../ui/SideBySide';
import { Text } from '../../ui/Text';
import { TopBar } from '../../ui/TopBar';
import { useDraftTune } from './draftHum';
import { Failure } from './Failure';
import type { FoundProps } from './FoundTune';
import { LiveDrawing } from './LiveDrawing';
import { NoMicrophone } from './NoMicrophone';
import { useTake, type Take } from './useTake';

type Props = {
  kind: 'hum' | 'capture';
  words: Record<
    'title' | 'above' | 'heading' | 'hint' | 'question' | 'use',
    string
  >;
  read(path: string): Promise<DraftTune>;
  Found: ComponentType<FoundProps>;
};

export function RecordingPage({
  kind,
  words,
  read,
  Found,
}: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'hum' });
  const navigation = useNavigation();
  const take = useTake(read);
  const idle = take.phase === 'idle';
  const kept = useDraftTune(kind);
  const found = idle ? kept : undefined;
  const moments = idle ? [] : take.moments;
  const above =
    take.phase === 'recording' ? t('record.listening') : words.above;

  return (
    <Screen
      bar={<TopBar onBack={navigation.goBack} title={words.title} />}
      footer={
        found ? (
          <SideBySide>
            <Button
              icon="again"
              label={t('found.retake')}
              onPress={take.start}
            />
            <Button
              look="filled"
              label={words.use}
              onPress={navigation.goBack}
            />
          </SideBySide>
        ) : (
          <Button
            look="filled"
            icon={idle ? 'microphone' : undefined}
            label={t(`record.action.${take.phase}`)}
            disabled={take.phase === 'reading'}
            onPress={idle ? take.start : take.stop}
          />
        )
      }
    >
      <ScrollBody pageKey={take.phase}>
        {/* The title stays as recording starts, or a screen reader would speak into the microphone. */}
        <Heading
          above={found ? t('found.above') : above}
          title={found ? words.question : words.heading}
        />
        <Outcome take={take} />
        {found ? (
          <Found found={found} playAtOnce={take.outcome === 'stopped'} />
        ) : (
          <>
            <Text type="mono" role="timer" tone={idle ? 'secondary' : 'ink'}>
              {clockTime(moments.length / FRAMES_PER_SEC)} /{' '}
              {clockTime(MAX_TUNE_SEC)}
            </Text>
            <LiveDrawing moments={moments} oneVoice={kind === 'hum'} />
            <Text tone="secondary">{words.hint}</Text>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

function Outcome({
  take: { error, outcome },
}: {
  take: Take;
}): ReactElement | undefined {
  const { t } = useTranslation('translation', { keyPrefix: 'hum.record' });
  if (error) {
    return <Failure error={error} />;
  }
  if (outcome === 'denied' || outcome === 'absent') {
    return <NoMicrophone access={outcome} />;
  }
  if (outcome === 'full' || outcome === 'interrupted') {
    return <Notice kind="info" message={t(outcome, { max: MAX_TUNE_SEC })} />;
  }
}
