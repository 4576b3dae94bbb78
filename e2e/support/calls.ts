/** Delays or breaks the page's calls to the real adapters, to reach states that pass too quickly or too seldom. */
import { decode, encode } from '@msgpack/msgpack';
import type { Page, Route } from '@playwright/test';
import { CALL_ROUTE, type Call, type Reply } from '../../dev/preview/protocol';

/** Returns the function that undoes it. */
async function intercept(
  page: Page,
  name: RegExp,
  meet: (route: Route) => Promise<void>,
) {
  let active = true;
  await page.route(CALL_ROUTE, route => {
    const { adapter, method } = decode(
      route.request().postDataBuffer()!,
    ) as Call;
    return active && name.test(`${adapter}.${method}`)
      ? meet(route)
      : route.fallback();
  });
  return () => {
    active = false;
  };
}

/** The matching calls, `after` the first few, wait until the returned function is called. */
export async function holdCalls(page: Page, name: RegExp, { after = 0 } = {}) {
  let calls = 0;
  const held: Route[] = [];
  const undo = await intercept(page, name, async route => {
    if (++calls > after) {
      held.push(route);
    } else {
      await route.fallback();
    }
  });
  return async () => {
    undo();
    await Promise.all(held.map(route => route.fallback()));
  };
}

/** The matching calls fail until the returned function is called. */
export function failCalls(page: Page, name: RegExp, error: string) {
  const reply: Reply = { error };
  return intercept(page, name, route =>
    route.fulfill({ body: Buffer.from(encode(reply)) }),
  );
}
