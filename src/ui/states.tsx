/** What a screen shows when it has nothing yet, is waiting, or has failed. Each fills a scrolling body. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeError } from '../i18n';
import { FadeIn } from '../motion/FadeIn';
import { SPACE } from '../theme/measures';
import { usePalette } from '../theme/palette';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

export function EmptyState({
  drawing,
  message,
  children,
}: {
  drawing?: ReactNode;
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.middle}>
      {drawing}
      <Text type="heading" style={styles.centred}>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** A wait within a page. */
export function Waiting({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.waiting}>
      <ActivityIndicator accessible aria-label={label} color={palette.ink} />
      <Text aria-hidden tone="secondary" style={styles.wrapping}>
        {label}
      </Text>
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <FadeIn style={styles.loading}>
      <Waiting label={label} />
    </FadeIn>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.middle}>
      <Notice kind="error" message={describeError(error)} />
      <Button label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.lg,
    paddingVertical: SPACE.lg,
  },
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  waiting: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    maxWidth: '100%',
  },
  wrapping: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
