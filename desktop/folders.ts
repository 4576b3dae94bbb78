/** Where things are on a desktop. */
import path from 'node:path';
import envPaths from 'env-paths';
import { PACKS_FOLDER } from '../src/packs/folders';

const usual = envPaths('linnet', { suffix: '' });

/** The package's root, which is the parent both of this folder and of the bundle's. */
export const ROOT = path.resolve(__dirname, '..');
export const ASSETS = path.join(ROOT, 'assets');
export const LIBRARY_HOME = path.resolve(process.env.LINNET_HOME || usual.data);
export const MODELS = path.resolve(process.env.LINNET_MODELS || usual.cache);
/** The command line and the preview share their packs. */
export const PACKS = path.join(LIBRARY_HOME, PACKS_FOLDER);
