/** The local `Billing` stand-in. No screen sells anything, so the test calls it through the preview's adapter route. */
import { decode, encode } from '@msgpack/msgpack';
import { expect, test } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import { CALL_ROUTE, CALL_TYPE } from '../dev/preview/protocol';
import { startPreview } from './support/preview';

async function callBillingInNewProcess(
  home: string,
  method: string,
  ...args: string[]
) {
  const preview = await startPreview({
    LINNET_HOME: home,
    LINNET_BILLING: 'stand-in:local',
    LINNET_LANGUAGE_MODEL: 'stand-in:good',
    LINNET_RECOGNITION: 'stand-in:fixed',
  });
  try {
    const url = new URL(CALL_ROUTE, preview.address);
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': CALL_TYPE, Origin: url.origin },
      body: encode({ adapter: 'billing', method, args }).slice(),
    });
    return decode(await response.arrayBuffer());
  } finally {
    await preview.stop();
  }
}

test('a local purchase is restored after a restart', async () => {
  const home = test.info().outputPath('home');
  mkdirSync(home);
  await callBillingInNewProcess(home, 'purchase', 'studio');
  expect(await callBillingInNewProcess(home, 'restore')).toEqual({
    value: ['studio'],
  });
});
