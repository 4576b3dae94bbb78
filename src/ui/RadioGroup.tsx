/** What every control that picks one of several values is made of. Each gives it a look. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from './Touchable';

export type Option<T> = { value: T; label: string };

export type Choice<T> = {
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange(value: T): void;
};

type Props<T> = Choice<T> & {
  style?: StyleProp<ViewStyle>;
  optionStyle: ViewStyle;
  chosenStyle?: ViewStyle;
  /** Laid out after the last option. */
  trailing?: ReactNode;
  children(label: string, chosen: boolean): ReactNode;
};

export function RadioGroup<T extends string>({
  label,
  options,
  value,
  onChange,
  style,
  optionStyle,
  chosenStyle,
  trailing,
  children,
}: Props<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[optionStyle, chosen && chosenStyle]}
          >
            {children(option.label, chosen)}
          </Touchable>
        );
      })}
      {trailing}
    </View>
  );
}
