/** One of the tools in a screen's bar: an icon over its name. Where the names would crowd each other, the icon stands alone. */
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE } from '../theme/measures';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The width that a bar of four named tools needs at the usual text size. */
const BAR_WIDTH = 360;
/** Larger names would outgrow the widest bar. */
const MAX_SCALE = 2;

type Props = { icon: IconName; label: string; onPress(): void };

export function Tool({ icon, label, onPress }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.tool}>
      <Icon name={icon} />
      {width >= BAR_WIDTH * fontScale && (
        <Text type="note" maxFontSizeMultiplier={MAX_SCALE} style={styles.name}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: { alignItems: 'center', justifyContent: 'center' },
  name: { paddingHorizontal: SPACE.sm },
});
