/** A box to type in. Forms use `Field`, which also shows the label. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { CORNER, SIZE, SPACE, STROKE } from '../theme/measures';
import { themedStyles, usePalette } from '../theme/palette';
import { TYPE } from '../theme/type';
import type { TypeName } from '../theme/type';

export type InputProps = Omit<TextInputProps, 'style' | 'aria-label'> & {
  label: string;
  type?: TypeName;
};

export function Input({
  label,
  type = 'body',
  multiline,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      // A tall box grows with its text, and the page does the scrolling.
      scrollEnabled={!multiline}
      maxFontSizeMultiplier={TYPE[type].maxScale}
      placeholderTextColor={palette.tertiary}
      cursorColor={palette.ink}
      onFocus={event => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        TYPE[type].style,
        styles.box,
        multiline && styles.tall,
        focused && styles.focused,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: STROKE.outline,
    borderRadius: CORNER,
    borderColor: palette.tertiary,
    color: palette.ink,
  },
  tall: { minHeight: 2 * SIZE.largeTarget, textAlignVertical: 'top' },
  focused: {
    borderColor: palette.ink,
    outlineColor: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: STROKE.outline,
  },
}));
