/** The `linnet` command. Bad input exits with 2 and one line; anything else that fails, with 1. */
import { Command, CommanderError } from 'commander';
import { describeError } from '../../src/i18n';
import { Problem } from '../../src/problem';
import { addEdit } from './edit';
import { addExport } from './export';
import { addMake } from './make';
import { addPack } from './pack';
import { addReadPhoto } from './readPhoto';
import { addReadTune } from './readTune';
import { addStyles } from './styles';
import { addVersion } from './version';

const program = new Command('linnet')
  .description('Makes a complete sung song on this machine.')
  .showSuggestionAfterError(false)
  .exitOverride();

for (const add of [
  addMake,
  addEdit,
  addVersion,
  addExport,
  addReadPhoto,
  addReadTune,
  addStyles,
  addPack,
]) {
  add(program);
}

program.parseAsync().catch((error: unknown) => {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode === 0 ? 0 : 2;
    return;
  }
  console.error(`error: ${describeError(error).replace(/\s+/g, ' ')}`);
  process.exitCode = error instanceof Problem ? 2 : 1;
});
