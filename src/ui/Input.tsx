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
  /** One line of text that wraps when it is long. Return ends the typing. */
  wraps?: boolean;
};

export function Input({
  label,
  type = 'body',
  multiline = false,
  wraps = false,
  onFocus,
  onBlur,
  onChangeText,
  ...rest
}: InputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      multiline={multiline || wraps}
      submitBehavior={multiline ? 'newline' : 'blurAndSubmit'}
      returnKeyType={multiline ? 'default' : 'done'}
      // A tall box grows with its text, and the page does the scrolling.
      scrollEnabled={!multiline && !wraps}
      maxFontSizeMultiplier={TYPE[type].maxScale}
      placeholderTextColor={palette.tertiary}
      cursorColor={palette.ink}
      onChangeText={text =>
        onChangeText?.(wraps ? text.replace(/[\r\n]+/g, ' ') : text)
      }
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
    paddingVertical: SPACE.sm + SPACE.xs,
    borderWidth: STROKE.outline,
    borderRadius: CORNER,
    borderColor: palette.tertiary,
    color: palette.ink,
  },
  tall: { minHeight: 2 * SIZE.target, textAlignVertical: 'top' },
  focused: {
    borderColor: palette.ink,
    outlineColor: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: STROKE.outline,
  },
}));
