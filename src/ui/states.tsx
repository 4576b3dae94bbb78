/** What a screen shows when it has nothing yet, is waiting, or has failed. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeError } from '../i18n';
import { SPACE } from '../theme/measures';
import { usePalette } from '../theme/palette';
import { Button } from './Button';
import { Notice } from './Notice';
import { ScrollBody } from './Screen';
import { Text } from './Text';

function Middle({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollBody>
      <View style={styles.middle}>{children}</View>
    </ScrollBody>
  );
}

export function EmptyState({
  drawing,
  message,
}: {
  drawing?: ReactNode;
  message: string;
}): ReactElement {
  return (
    <Middle>
      {drawing}
      <Text type="heading" style={styles.centred}>
        {message}
      </Text>
    </Middle>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <Middle>
      <ActivityIndicator aria-label={label} color={palette.ink} />
      <Text aria-hidden tone="secondary" style={styles.centred}>
        {label}
      </Text>
    </Middle>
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
    <Middle>
      <Notice kind="error" message={describeError(error)} />
      <Button label={t('common.retry')} onPress={onRetry} />
    </Middle>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg },
  centred: { textAlign: 'center' },
});
