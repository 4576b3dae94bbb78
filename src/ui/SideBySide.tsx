/** Gives its children equal shares of a row, or stacks them under large text. */
import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/measures';
import { useLargeText } from '../theme/type';

export function SideBySide({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const beside = !useLargeText();
  return (
    <View style={[styles.group, beside && styles.row]}>
      {Children.map(
        children,
        child => child && <View style={beside && styles.share}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  row: { flexDirection: 'row' },
  share: { flex: 1 },
});
