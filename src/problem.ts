/** A failure that the user can understand and act on. The app and the command line word it through `describeError`. */
import type { ParseKeys } from 'i18next';

export class Problem extends Error {
  readonly key: ParseKeys;
  readonly values: Record<string, string | number>;

  constructor(key: ParseKeys, values: Record<string, string | number> = {}) {
    super(key);
    this.name = 'Problem';
    this.key = key;
    this.values = values;
  }
}
