/** A job's stage, percent and estimate, or why it has stopped. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LiveJob } from '../../generation/jobs';
import { SPACE } from '../../theme/measures';
import { percent } from '../../ui/figures';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** A longer wait than this is told in minutes. */
const MOST_SECONDS = 90;

export function JobStatus({ job }: { job: LiveJob }): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'create.generating',
  });
  const { state, secondsLeft } = job;
  const status =
    state === 'running' ? t(`stages.${job.stage}`) : t(`states.${state}`);
  useAnnouncement(status);

  function outlook(): string {
    if (state === 'paused') {
      return t('pausedNote');
    }
    if (secondsLeft === undefined) {
      return t('estimating');
    }
    return secondsLeft > MOST_SECONDS
      ? t('minutesLeft', { count: Math.round(secondsLeft / 60) })
      : t('secondsLeft', { count: secondsLeft });
  }

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <Text style={styles.stage}>{status}</Text>
        <Text aria-hidden type="mono">
          {t('percent', { percent: percent(job.progress) })}
        </Text>
      </View>
      <ProgressBar label={t('progress')} progress={job.progress} />
      {state === 'failed' && job.error ? (
        <Notice kind="error" message={job.error} />
      ) : (
        <Text type="note" tone="secondary">
          {outlook()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACE.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  stage: { flexShrink: 1 },
});
