/** Text in one of the theme's sizes and colours. */
import type { ComponentRef, ReactElement, Ref } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps } from 'react-native';
import { usePalette } from '../theme/palette';
import { TYPE } from '../theme/type';
import type { TypeName } from '../theme/type';

export type Tone = 'ink' | 'secondary' | 'tertiary' | 'paper';

export type TextInstance = ComponentRef<typeof NativeText>;

type Props = TextProps & {
  type?: TypeName;
  tone?: Tone;
  ref?: Ref<TextInstance>;
};

export function Text({
  type = 'body',
  tone = 'ink',
  style,
  ...rest
}: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[type].maxScale}
      style={[TYPE[type].style, { color }, style]}
      {...rest}
    />
  );
}
