/** `linnet styles` */
import type { Command } from 'commander';
import { STYLES } from '../../src/music/styles/catalogue';
import { printJson } from './print';

export function addStyles(program: Command): void {
  program
    .command('styles')
    .description('list the styles, as JSON')
    .action(() => printJson(STYLES.map(({ id, name }) => ({ id, name }))));
}
