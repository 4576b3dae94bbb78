/** Folds each line of standard input as the app's search does. */
import { readFileSync } from 'node:fs';
import { fold } from '../../src/search/fold';

process.stdout.write(readFileSync(0, 'utf8').split('\n').map(fold).join('\n'));
