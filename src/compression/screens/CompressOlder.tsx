/** Choosing an age, confirming, and watching the older songs being compressed. */
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTask } from '../../exports/screens/useTask';
import { describeError } from '../../i18n';
import { SONGS } from '../../library/queries';
import { useServices } from '../../navigation/servicesContext';
import { useFlags } from '../../settings/flags';
import type { LosslessSong } from '../../storage/losslessSongs';
import { sizeInWords } from '../../storage/space';
import { SPACE } from '../../theme/measures';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { MOST_DAYS, planCompression, readDays, type Survey } from '../survey';
import { Result } from './Result';

type RunProps = { songs: LosslessSong[]; done: number; onStop(): void };

function Run({ songs, done, onStop }: RunProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'storage' });
  const index = songs.findIndex((_, at) => done < (at + 1) / songs.length);
  return (
    <>
      <Text>
        {t('compressing', {
          number: index + 1,
          total: songs.length,
          title: songs[index].title,
        })}
      </Text>
      <ProgressBar label={t('progress')} progress={done} />
      <Text type="note" tone="secondary">
        {t('stay')}
      </Text>
      <Button label={t('stop')} icon="stop" onPress={onStop} />
    </>
  );
}

type ChoiceProps = { survey: Survey; onConfirm(songs: LosslessSong[]): void };

function Choice({ survey, onConfirm }: ChoiceProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'storage' });
  const [typed, setTyped] = useState(
    `${useFlags.getState().compressAfterDays}`,
  );
  const [asking, setAsking] = useState(false);
  const days = readDays(typed);
  const { songs, freedBytes } = planCompression(
    survey,
    days ?? Infinity,
    Date.now(),
  );
  const figures = { count: songs.length, size: sizeInWords(freedBytes) };

  function type(text: string): void {
    setTyped(text);
    useFlags.setState(flags => ({
      compressAfterDays: readDays(text) ?? flags.compressAfterDays,
    }));
  }

  return (
    <>
      <Field
        label={t('days')}
        inputMode="numeric"
        value={typed}
        onChangeText={type}
        hint={
          days === undefined
            ? t('daysRule', { max: MOST_DAYS })
            : t('plan', figures)
        }
        error={
          typed && days === undefined
            ? t('daysRule', { max: MOST_DAYS })
            : undefined
        }
      />
      <Button
        label={t('compress', figures)}
        disabled={songs.length === 0}
        onPress={() => {
          Keyboard.dismiss();
          setAsking(true);
        }}
      />
      <Confirm
        visible={asking}
        title={t('confirm.title', figures)}
        message={t('confirm.message', figures)}
        confirmLabel={t('confirm.yes')}
        keepLabel={t('confirm.no')}
        onConfirm={() => onConfirm(songs)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

type Props = { survey: Survey; onChanged(): Promise<unknown> };

export function CompressOlder({ survey, onChanged }: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'storage' });
  const { compressor } = useServices();
  const client = useQueryClient();
  const { state, start, stop } = useTask((songs: LosslessSong[], task) =>
    compressor
      .compress(songs, {
        ...task,
        afterSong: () => client.invalidateQueries({ queryKey: SONGS }),
      })
      .finally(onChanged),
  );
  return (
    <View style={styles.part}>
      <Text type="heading" role="heading">
        {t('older')}
      </Text>
      <Text tone="secondary">{t('about')}</Text>
      {state.phase === 'running' ? (
        <Run songs={state.order} done={state.done} onStop={stop} />
      ) : (
        <Choice survey={survey} onConfirm={start} />
      )}
      {state.phase === 'ended' && <Result outcome={state.result} />}
      {state.phase === 'failed' && (
        <Notice kind="error" message={describeError(state.error)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ part: { gap: SPACE.md } });
