/** The set-up step that fetches the desktop's models: `npx tsx desktop/models/main.ts [--for-tests]`. */
import { parseArgs } from 'node:util';
import { installModels } from './install';
import { DESKTOP_MODELS, TEST_MODELS } from './registry';

const { values } = parseArgs({ options: { 'for-tests': { type: 'boolean' } } });

installModels(values['for-tests'] ? TEST_MODELS : DESKTOP_MODELS, text =>
  process.stderr.write(text),
);
