import type { ReactElement } from 'react';
import { describeError } from '../i18n';
import { Notice } from '../ui/Notice';

/** Says why something could not be read or saved, if it could not. */
export function Failure({
  error,
}: {
  error: Error | null;
}): ReactElement | null {
  return error && <Notice kind="error" message={describeError(error)} />;
}
