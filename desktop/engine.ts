/** The engine on a desktop: the Node-API addon that set-up compiles from engine/. */
import { createRequire } from 'node:module';
import path from 'node:path';
import { createEngine, type Engine } from '../src/platform/engine';
import { ASSETS, PACKS, ROOT } from './folders';

const ADDON = path.join(ROOT, 'build', 'engine', 'linnet.node');

export function openEngine(home: string, packs: string = PACKS): Engine {
  return createEngine(createRequire(ADDON)(ADDON), async () => ({
    assets: ASSETS,
    home: path.resolve(home),
    packs: path.resolve(packs),
  }));
}
