/** Runs the built `linnet` command, with no language model unless `env` names one. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

export function linnet(args: string[], env = {}) {
  return spawnSync(
    process.execPath,
    [path.join(__dirname, '../desktop/linnet.js'), ...args],
    {
      encoding: 'utf8',
      env: { ...process.env, LINNET_LANGUAGE_MODEL: 'none', ...env },
    },
  );
}
