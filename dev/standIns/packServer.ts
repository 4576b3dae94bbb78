/** A pack location on loopback. It serves a folder of packs, well or in one of the ways that real ones fail. */
import { once } from 'node:events';
import fs from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';

export const SERVINGS = [
  'good',
  'slow',
  'dropping',
  'refusing',
  'corrupt',
  'rangeless',
] as const;
export type Serving = (typeof SERVINGS)[number];

const SLOW_BYTES_PER_MS = 1000;

export async function servePacks(
  folder: string,
  serving: Serving,
): Promise<{ location: string; server: Server }> {
  /** Each file is dropped once, at its middle, so that a retry can finish it. */
  const dropped = new Set<string>();
  const app = express().get('/:name', async (request, response) => {
    const { name } = request.params;
    if (serving === 'refusing' || !fs.readdirSync(folder).includes(name)) {
      response.sendStatus(serving === 'refusing' ? 503 : 404);
      return;
    }
    const file = path.join(folder, name);
    const { size } = fs.statSync(file);
    const ranges = serving === 'rangeless' ? undefined : request.range(size);
    const [{ start, end }] = Array.isArray(ranges)
      ? ranges
      : [{ start: 0, end: size - 1 }];
    if (Array.isArray(ranges)) {
      response
        .status(206)
        .set('Content-Range', `bytes ${start}-${end}/${size}`);
    }
    response.set('Content-Length', String(end - start + 1)).flushHeaders();

    async function* send(): AsyncGenerator<Buffer> {
      let reached = start;
      for await (const chunk of fs.createReadStream(file, { start, end })) {
        const holdsMiddle =
          reached <= size / 2 && reached + chunk.length > size / 2;
        reached += chunk.length;
        if (serving === 'dropping' && holdsMiddle && !dropped.has(name)) {
          dropped.add(name);
          throw new Error('Dropped');
        }
        if (serving === 'slow') {
          await sleep(chunk.length / SLOW_BYTES_PER_MS);
        }
        yield serving === 'corrupt' && holdsMiddle ? chunk.fill('?') : chunk;
      }
    }
    // Either end may hang up, and the pipeline then closes the connection.
    await pipeline(send(), response).catch(() => {});
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { location: `http://127.0.0.1:${port}`, server };
}
