/** A labelled box that shows one choice and opens the others in a sheet. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { CORNER, SIZE, SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { RadioGroup } from './RadioGroup';
import type { Choice } from './RadioGroup';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import type { Labels } from './Labelled';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Select<T extends string>({
  hint,
  error,
  ...choice
}: Choice<T> & Labels): ReactElement {
  return (
    <Labelled label={choice.label} hint={hint} error={error}>
      <Menu {...choice} look="box" />
    </Labelled>
  );
}

/** The control alone. As a `heading`, it is the small heading of whatever it describes. */
export function Menu<T extends string>({
  look,
  onChange,
  ...choice
}: Choice<T> & { look: 'box' | 'heading' }): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const shown =
    choice.options.find(option => option.value === choice.value)?.label ??
    choice.value ??
    '';
  return (
    <>
      <Touchable
        label={`${choice.label}: ${shown}`}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={[styles.row, look === 'box' && styles.box]}
      >
        <Text type={look === 'box' ? 'body' : 'caps'} style={styles.value}>
          {shown}
        </Text>
        <Icon name="down" size={SIZE.smallIcon} />
      </Touchable>
      <Sheet visible={open} title={choice.label} onClose={() => setOpen(false)}>
        <RadioGroup
          {...choice}
          onChange={value => {
            setOpen(false);
            onChange(value);
          }}
          optionStyle={styles.option}
        >
          {(label, chosen) => (
            <>
              <Text style={styles.value}>{label}</Text>
              {chosen && <Icon name="check" />}
            </>
          )}
        </RadioGroup>
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  box: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
    borderWidth: STROKE.outline,
    borderRadius: CORNER,
    borderColor: palette.tertiary,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderTopWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
  value: { flexShrink: 1 },
}));
