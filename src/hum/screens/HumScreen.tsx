/** Hum: records a tune while drawing it, and then shows and plays the notes that were found. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../create/draftStore';
import { describeError } from '../../i18n';
import { FRAMES_PER_SEC } from '../../music/listening/pitchTrack';
import { MAX_TUNE_SEC } from '../../music/score/tune';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { clockTime } from '../../ui/figures';
import { Heading } from '../../ui/Heading';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SideBySide } from '../../ui/SideBySide';
import { Text } from '../../ui/Text';
import { TopBar } from '../../ui/TopBar';
import { FoundTune } from './FoundTune';
import { LiveDrawing } from './LiveDrawing';
import { NoMicrophone } from './NoMicrophone';
import { useTake, type Take } from './useTake';

export function HumScreen({ navigation }: ScreenProps<'Hum'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'hum' });
  const take = useTake();
  const idle = take.phase === 'idle';
  const kept = useDraft(({ hum }) => hum?.tune);
  const tune = idle ? kept : undefined;
  const moments = idle ? [] : take.moments;
  const page = tune ? 'found' : 'record';

  return (
    <Screen
      bar={<TopBar onBack={navigation.goBack} title={t('title')} />}
      footer={
        tune ? (
          <SideBySide>
            <Button
              icon="again"
              label={t('found.retake')}
              onPress={take.start}
            />
            <Button
              look="filled"
              label={t('found.use')}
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
          above={t(
            take.phase === 'recording' ? 'record.listening' : `${page}.above`,
          )}
          title={t(`${page}.title`)}
        />
        <Outcome take={take} keptEarlier={kept !== undefined} />
        {tune ? (
          <FoundTune tune={tune} playAtOnce={take.outcome === 'stopped'} />
        ) : (
          <>
            <Text type="mono" role="timer" tone={idle ? 'secondary' : 'ink'}>
              {clockTime(moments.length / FRAMES_PER_SEC)} /{' '}
              {clockTime(MAX_TUNE_SEC)}
            </Text>
            <LiveDrawing moments={moments} />
            <Text tone="secondary">{t('record.hint')}</Text>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

function Outcome({
  take: { error, outcome },
  keptEarlier,
}: {
  take: Take;
  keptEarlier: boolean;
}): ReactElement | undefined {
  const { t } = useTranslation('translation', { keyPrefix: 'hum.record' });
  if (error) {
    const cause = describeError(error);
    return (
      <Notice
        kind="error"
        message={keptEarlier ? t('keptEarlier', { cause }) : cause}
      />
    );
  }
  if (outcome === 'denied' || outcome === 'absent') {
    return <NoMicrophone access={outcome} />;
  }
  if (outcome === 'full' || outcome === 'interrupted') {
    return <Notice kind="info" message={t(outcome, { max: MAX_TUNE_SEC })} />;
  }
}
