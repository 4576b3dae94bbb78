/** `Documents` in a browser. A file goes to the preview's process a piece at a time. */
import type { Documents } from '../../../src/platform/documents';
import { call } from './remote';

const PIECE_BYTES = 8 * 2 ** 20;
const ACCEPTED = { audio: 'audio/*,.flac,.m4a', any: '' };

/** Undefined if the user chose none. */
export async function chooseFile(accept: string): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return input.files?.[0];
}

async function send(file: File, path: string): Promise<void> {
  let offset = 0;
  do {
    const piece = await file.slice(offset, offset + PIECE_BYTES).arrayBuffer();
    await call('documents', 'receive', [path, offset, new Uint8Array(piece)]);
    offset += PIECE_BYTES;
  } while (offset < file.size);
}

export const documents: Documents = {
  async pick(kind) {
    const file = await chooseFile(ACCEPTED[kind]);
    return (
      file && {
        name: file.name,
        sizeBytes: file.size,
        keep: path => send(file, path),
        release: async () => {},
      }
    );
  },
};
