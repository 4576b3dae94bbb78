/** Calls from the page to the adapters in the preview's process. */
import { decode, encode } from '@msgpack/msgpack';
import { Problem } from '../../../src/problem';
import { CALL_ROUTE, CALL_TYPE, type Call, type Reply } from '../protocol';

const CLOSING_MS = 200;

/** Closing the page breaks its calls. It is gone before they report that, so a reload fails no job. */
function failUnlessClosing(error: unknown): Promise<never> {
  return new Promise((_, reject) =>
    setTimeout(() => reject(error), CLOSING_MS),
  );
}

export async function call<T>(
  adapter: string,
  method: string,
  given: unknown[],
): Promise<T> {
  const signal = given.find(argument => argument instanceof AbortSignal);
  // MessagePack would turn a trailing `undefined` into `null`, which defeats default arguments.
  const args = given.slice(
    0,
    given.findLastIndex(
      argument => argument !== undefined && argument !== signal,
    ) + 1,
  );
  const request: Call = {
    adapter,
    method,
    args,
    abortable: signal !== undefined,
  };
  const response = await fetch(CALL_ROUTE, {
    method: 'POST',
    headers: { 'Content-Type': CALL_TYPE },
    body: encode(request, { ignoreUndefined: true }).slice(),
    signal,
  }).catch(failUnlessClosing);
  if (!response.ok) {
    throw new Error(response.statusText);
  }
  const { value, problem, error } = decode(
    await response.arrayBuffer(),
  ) as Reply;
  if (problem) {
    throw new Problem(problem.key, problem.values);
  }
  if (error !== undefined) {
    throw new Error(error);
  }
  return value as T;
}

/** An adapter whose every method is a call, but for those in `local`. */
export function remote<Adapter extends object>(
  adapter: string,
  local: Partial<Adapter> = {},
): Adapter {
  return new Proxy(local as Adapter, {
    get: (target, method) =>
      typeof method === 'symbol' ||
      method in target ||
      method === 'then' ||
      method === 'toJSON'
        ? Reflect.get(target, method)
        : (...args: unknown[]) => call(adapter, method, args),
  });
}
