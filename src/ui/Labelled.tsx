/** The frame of a form's control: its label above, and its hint or error below. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/measures';
import { Notice } from './Notice';
import { Text } from './Text';

export type Labels = { label: string; hint?: string; error?: string };

export function Labelled({
  label,
  hint,
  error,
  children,
}: Labels & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      <Text type="caps" tone="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Notice kind="error" message={error} />
      ) : hint ? (
        <Text type="note" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: SPACE.sm } });
