import { openFiles } from '../../../desktop/files';
import { newFolder } from '../../../test/folders';
import { localBilling } from '../billing';

test('a purchase is held once, and outlasts a restart', async () => {
  const files = openFiles(newFolder());
  const billing = localBilling(files);
  expect(await billing.getEntitlements()).toEqual([]);
  await billing.purchase('voices/extra');
  expect(await billing.purchase('voices/extra')).toEqual(['voices/extra']);
  expect(await localBilling(files).restore()).toEqual(['voices/extra']);
});
