/** A page's title under its small heading. A screen reader says it when it changes. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/measures';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function Heading({
  above,
  title,
}: {
  above: string;
  title: string;
}): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Text type="caps" tone="secondary">
        {above}
      </Text>
      <Text type="title" role="heading">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACE.sm } });
