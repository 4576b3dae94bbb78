/** A paragraph under its small heading. It takes the focus, so that a keyboard can scroll a page of them. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/measures';
import { Text } from '../ui/Text';

type Props = { name: string; text: string };

export function Passage({ name, text }: Props): ReactElement {
  return (
    <View accessible tabIndex={0} style={styles.passage}>
      <Text type="caps" tone="secondary">
        {name}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ passage: { gap: SPACE.xs } });
