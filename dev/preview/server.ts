/** The preview's process: it serves the page and the library's files, and runs the page's adapter calls. */
import { once } from 'node:events';
import type { Server } from 'node:http';
import { decode, encode } from '@msgpack/msgpack';
import express, { type RequestHandler } from 'express';
import { Problem } from '../../src/problem';
import {
  CALL_ROUTE,
  CALL_TYPE,
  FILES_ROUTE,
  type Call,
  type Reply,
} from './protocol';

const MAX_CALL_SIZE = '256mb';
const PAGE_POLICY =
  "default-src 'self' blob: data: 'unsafe-inline' 'unsafe-eval'; frame-ancestors 'none'";

/** Other sites can send requests to loopback too, by its address or by pointing a name of their own at it. */
const ownPageOnly: RequestHandler = (request, response, next) => {
  const { host, origin } = request.headers;
  const ownHost = ['localhost', '127.0.0.1'].some(
    name => host === `${name}:${request.socket.localPort}`,
  );
  const ownOrigin =
    origin === `http://${host}` ||
    (origin === undefined && request.method !== 'POST');
  if (!ownHost || !ownOrigin) {
    response.sendStatus(403);
    return;
  }
  response.set({
    'Cross-Origin-Resource-Policy': 'same-origin',
    'Content-Security-Policy': PAGE_POLICY,
  });
  next();
};

async function answer(
  adapters: Record<string, object>,
  call: Call,
  signal: AbortSignal,
): Promise<Reply> {
  try {
    const adapter = new Map(Object.entries(adapters)).get(call.adapter) ?? {};
    const method = new Map(Object.entries(adapter)).get(call.method);
    if (typeof method !== 'function') {
      return { error: `There is no ${call.adapter}.${call.method}` };
    }
    return {
      value: await method(...call.args, ...(call.abortable ? [signal] : [])),
    };
  } catch (error) {
    return error instanceof Problem
      ? { problem: { key: error.key, values: error.values } }
      : { error: (error as Error).message };
  }
}

export async function serve(options: {
  adapters: Record<string, object>;
  page: string;
  home: string;
  port: number;
}): Promise<Server> {
  const server = express()
    .use(ownPageOnly)
    .use(express.static(options.page))
    .use(FILES_ROUTE, express.static(options.home))
    .post(
      CALL_ROUTE,
      express.raw({ type: CALL_TYPE, limit: MAX_CALL_SIZE }),
      async (request, response) => {
        const hangUp = new AbortController();
        response.on('close', () => hangUp.abort());
        const reply = await answer(
          options.adapters,
          decode(request.body) as Call,
          hangUp.signal,
        );
        response.type(CALL_TYPE).end(encode(reply, { ignoreUndefined: true }));
      },
    )
    .listen(options.port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
