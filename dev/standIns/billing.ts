/** `Billing` with no store behind it: a purchase is a flag, stored as an empty file in the library's folder. */
import type { Billing } from '../../src/platform/billing';
import type { Files } from '../../src/platform/files';

const FOLDER = 'purchases';

export function localBilling(files: Files): Billing {
  async function getEntitlements(): Promise<string[]> {
    const flags = await files.list(FOLDER);
    return flags.map(name => Buffer.from(name, 'hex').toString()).sort();
  }
  return {
    getEntitlements,
    async purchase(id) {
      await files.makeFolder(FOLDER);
      await files.writeText(`${FOLDER}/${Buffer.from(id).toString('hex')}`, '');
      return getEntitlements();
    },
    restore: getEntitlements,
  };
}
