/** Bundles the app's real screens for a browser, through react-native-web. */
import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';
import { ROOT } from '../../desktop/folders';

const PAGE = path.join(__dirname, 'page');
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

/** Reanimated learns what an animated style depends on from the worklets plugin. */
const worklets: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    if (
      id.includes('node_modules') ||
      !/react-native-(reanimated|gesture-handler)/.test(code)
    ) {
      return null;
    }
    const options = {
      filename: id,
      cwd: ROOT,
      configFile: false,
      plugins: ['react-native-worklets/plugin'],
    };
    return (await transformAsync(code, options))?.code;
  },
};

export async function buildPage(outDir: string): Promise<void> {
  const { build } = await import('vite');
  await build({
    root: PAGE,
    configFile: false,
    logLevel: 'error',
    plugins: [worklets],
    oxc: { jsx: { runtime: 'automatic' } },
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: {
      alias: [
        {
          find: /^react-native$/,
          replacement: path.join(PAGE, 'reactNative.jsx'),
        },
      ],
      extensions: [
        ...EXTENSIONS.map(extension => `.web${extension}`),
        ...EXTENSIONS,
        '.json',
      ],
    },
    build: { outDir, emptyOutDir: true, reportCompressedSize: false },
  });
}
