/** `Documents` on @react-native-documents/picker. */
import { exists, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Problem } from '../../problem';
import type { Documents } from '../documents';
import { absolute } from './files';

const pathOf = (uri: string): string =>
  decodeURIComponent(uri.replace('file://', ''));

async function keep(uri: string, path: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Problem('covers.notHandedOver');
  }
  // The picker gives each copy a folder of its own.
  const cached = pathOf(copy.localUri);
  await moveFile(cached, absolute(path)).finally(() =>
    unlink(cached.slice(0, cached.lastIndexOf('/'))),
  );
}

/** iOS hands over a temporary copy. Android hands over the user's own file, which must stay. */
async function release(uri: string): Promise<void> {
  if (Platform.OS === 'ios' && (await exists(pathOf(uri)))) {
    await unlink(pathOf(uri));
  }
}

export const documents: Documents = {
  async pick(kind) {
    try {
      const [{ uri, name, size }] = await pick({
        mode: 'import',
        type: kind === 'audio' ? types.audio : types.allFiles,
      });
      return {
        name: name ?? '',
        sizeBytes: size ?? 0,
        keep: path => keep(uri, path),
        release: () => release(uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return undefined;
      }
      throw new Problem('covers.notHandedOver');
    }
  },
};
