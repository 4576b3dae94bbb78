/** Results go to standard output; progress and warnings to standard error. */
import type { Watcher } from '../../src/generation/progress';
import { i18n } from '../../src/i18n';
import type { Stage } from '../../src/storage/records';

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

export function printStages(): Watcher {
  let shown: Stage | undefined;
  return stage => {
    if (stage !== shown) {
      shown = stage;
      console.error(i18n.t(`cli.stage.${stage}`));
    }
  };
}
