/** A page's `title` under the overline `above`. Screen reader focus moves to `title` when it changes. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/measures';
import { Text } from './Text';
import { useAccessibilityFocus } from './useAccessibilityFocus';

export function Heading({
  above,
  title,
}: {
  above: string;
  title: string;
}): ReactElement {
  const titleRef = useAccessibilityFocus(title);
  return (
    <View style={styles.heading}>
      <Text type="caps" tone="secondary">
        {above}
      </Text>
      <Text ref={titleRef} type="title" role="heading">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACE.sm } });
