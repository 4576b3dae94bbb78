/** The `linnet` command. Bad input exits with 2 and one line; anything else that fails, with 1. */
import { Command, CommanderError } from 'commander';
import { describeError, i18n } from '../../src/i18n';
import { en } from '../../src/i18n/en';
import { Problem } from '../../src/problem';

type RegisterCommand = (program: Command) => void;

const COMMAND_LOADERS: [name: string, load: () => Promise<RegisterCommand>][] =
  [
    ['make', async () => (await import('./make')).addMake],
    ['edit', async () => (await import('./edit')).addEdit],
    ['version', async () => (await import('./version')).addVersion],
    ['export', async () => (await import('./export')).addExport],
    ['read-photo', async () => (await import('./readPhoto')).addReadPhoto],
    ['read-tune', async () => (await import('./readTune')).addReadTune],
    ['styles', async () => (await import('./styles')).addStyles],
    ['pack', async () => (await import('./pack')).addPack],
  ];

/** Replaces the messages that refer to Settings with ones that refer to `linnet pack`. */
function overridePackMessages(): void {
  for (const [key, message] of Object.entries(en.packs.cli.advice)) {
    i18n.addResource('en', 'translation', `packs.${key}`, message);
  }
}

/** Loads only the requested command's modules. Help and usage errors need every command. */
async function runProgram(): Promise<void> {
  overridePackMessages();
  const program = new Command('linnet')
    .description('Makes a complete sung song on this machine.')
    .showSuggestionAfterError(false)
    .exitOverride();
  const requested = COMMAND_LOADERS.filter(
    ([name]) => name === process.argv[2],
  );
  for (const [, load] of requested.length > 0 ? requested : COMMAND_LOADERS) {
    const registerCommand = await load();
    registerCommand(program);
  }
  await program.parseAsync();
}

runProgram().catch((error: unknown) => {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode === 0 ? 0 : 2;
    return;
  }
  console.error(`error: ${describeError(error).replace(/\s+/g, ' ')}`);
  process.exitCode = error instanceof Problem ? 2 : 1;
});
