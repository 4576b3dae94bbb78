/** A paragraph and its small heading, grouped as one screen reader element. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/measures';
import { Text } from '../ui/Text';

type Props = { name: string; text: string };

export function Passage({ name, text }: Props): ReactElement {
  return (
    <View accessible style={styles.passage}>
      <Text type="caps" tone="secondary">
        {name}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ passage: { gap: SPACE.xs } });
