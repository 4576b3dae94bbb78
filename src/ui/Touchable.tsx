/** The base of every control: it must have a spoken label, fits a thumb, and shows that it was pressed. */
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { SIZE } from '../theme/measures';

type Props = Omit<PressableProps, 'style' | 'children' | 'aria-label'> & {
  /** Voice control listens for this, so it starts with the words that the control shows. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Touchable({ label, style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.target, minHeight: SIZE.target },
  pressed: { opacity: 0.5 },
});
