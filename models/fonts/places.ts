/** Where the typefaces come from, and where what is made of them goes. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { openSync, type Font } from '@cantoo/fontkit';

export const ROOT = join(__dirname, '../..');

/** `index` picks a face from a collection. */
export type Source = { file: string; index?: number };

export function packaged(path: string): string {
  return join(ROOT, 'node_modules', path);
}

export function openFace({ file, index = 0 }: Source): Font {
  const opened = openSync(file);
  return 'fonts' in opened ? opened.fonts[index] : opened;
}

export function save(path: string, content: string | Buffer): void {
  mkdirSync(dirname(join(ROOT, path)), { recursive: true });
  writeFileSync(join(ROOT, path), content);
}
