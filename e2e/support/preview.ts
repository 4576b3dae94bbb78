/** Starts the preview's process, with the real engine and database, on a library of its own. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { ROOT } from '../../desktop/folders';

export async function startPreview(settings: Record<string, string>) {
  const child = spawn(
    process.execPath,
    [
      '--import',
      'tsx',
      'dev/preview/main.ts',
      '--page',
      process.env.LINNET_TEST_PAGE!,
    ],
    {
      cwd: ROOT,
      env: { ...process.env, PORT: '0', ...settings },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    const address = /http:\S+/.exec(line)?.[0];
    if (address) {
      return {
        address,
        async stop() {
          child.kill();
          await exited;
        },
      };
    }
  }
  throw new Error('The preview ended before it printed its address.');
}
