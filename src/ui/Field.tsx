/** A labelled box to type in, with its error beside it. */
import type { ReactElement } from 'react';
import { Input } from './Input';
import type { InputProps } from './Input';
import { Labelled } from './Labelled';
import type { Labels } from './Labelled';

export function Field({
  label,
  hint,
  error,
  ...input
}: InputProps & Labels): ReactElement {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Input label={label} accessibilityHint={error ?? hint} {...input} />
    </Labelled>
  );
}
