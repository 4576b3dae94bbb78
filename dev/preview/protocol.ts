/** What the preview's page and its process say to each other, as MessagePack. */
import type { Problem } from '../../src/problem';

export const CALL_ROUTE = '/call';
export const FILES_ROUTE = '/files';
export const CALL_TYPE = 'application/msgpack';

/** With `abortable`, the method's last argument is a signal that fires when the page hangs up. */
export type Call = {
  adapter: string;
  method: string;
  args: unknown[];
  abortable: boolean;
};

export type Reply = {
  value?: unknown;
  problem?: Pick<Problem, 'key' | 'values'>;
  error?: string;
};
