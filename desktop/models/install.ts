/** Installs the models that are missing. One that can't be fetched is skipped, since Linnet works without it. */
import type { DesktopModel } from './desktopModel';
import { HubUnreachable } from './hub';

const PROGRESS_STEP_PERCENT = 10;

function describeSize(bytes: number): string {
  return bytes >= 1e9
    ? `${(bytes / 1e9).toFixed(1)} GB`
    : `${Math.ceil(bytes / 1e6)} MB`;
}

export async function installModels(
  models: readonly DesktopModel[],
  print: (text: string) => void,
): Promise<void> {
  let unreachable: HubUnreachable | undefined;
  for (const model of models.filter(each => !each.isInstalled())) {
    if (unreachable) {
      print(`${model.name}: skipped, because ${unreachable.message}.\n`);
      continue;
    }
    print(`${model.name}: fetching ${describeSize(model.downloadBytes)}`);
    let shown = 0;
    try {
      await model.install(fraction => {
        while (100 * fraction >= shown + PROGRESS_STEP_PERCENT) {
          shown += PROGRESS_STEP_PERCENT;
          print(` ${shown}%`);
        }
      });
      print(', installed.\n');
    } catch (error) {
      unreachable = error instanceof HubUnreachable ? error : undefined;
      print(`, skipped, because ${(error as Error).message}.\n`);
    }
  }
  if (models.some(model => !model.isInstalled())) {
    print(
      'Songs are made without what was skipped. `npm run setup` tries again.\n',
    );
  }
}
