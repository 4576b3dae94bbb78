import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { decode, encode } from '@msgpack/msgpack';
import { newFolder } from '../../../test/folders';
import { openAdapters } from '../adapters';
import { serve } from '../server';

const outside = newFolder();
const home = path.join(outside, 'home');
let server;

beforeAll(async () => {
  fs.mkdirSync(home);
  fs.writeFileSync(path.join(home, 'inside.txt'), '0123456789');
  fs.writeFileSync(path.join(outside, 'private.txt'), 'private');
  server = await serve({
    adapters: openAdapters(home, newFolder()),
    page: newFolder(),
    home,
    port: 0,
  });
});
afterAll(() => server.close());

function request(route, headers = {}, body = undefined) {
  const options = {
    host: '127.0.0.1',
    port: server.address().port,
    path: route,
    method: body ? 'POST' : 'GET',
    headers,
  };
  return new Promise(resolve =>
    http
      .request(options, async response =>
        resolve({ status: response.statusCode, body: await buffer(response) }),
      )
      .end(body),
  );
}

function call(
  adapter,
  method,
  args,
  origin = `http://127.0.0.1:${server.address().port}`,
) {
  return request(
    '/call',
    { origin, 'content-type': 'application/msgpack' },
    encode({ adapter, method, args }),
  );
}

test('it listens on loopback alone', () => {
  expect(server.address().address).toBe('127.0.0.1');
});

test("it serves ranges of the library's files", async () => {
  const { status, body } = await request('/files/inside.txt', {
    range: 'bytes=2-4',
  });
  expect([status, String(body)]).toEqual([206, '234']);
});

test('it refuses another Host and another Origin', async () => {
  expect(
    (await request('/files/inside.txt', { host: 'elsewhere.example' })).status,
  ).toBe(403);
  expect(
    (
      await call(
        'files',
        'readText',
        ['inside.txt'],
        'http://elsewhere.example',
      )
    ).status,
  ).toBe(403);
  expect(
    decode((await call('files', 'readText', ['inside.txt'])).body),
  ).toEqual({ value: '0123456789' });
});

test("nothing outside the library's folder is in reach", async () => {
  expect((await request('/files/../private.txt')).status).toBe(404);
  for (const [adapter, method, args] of [
    ['files', 'readText', ['../private.txt']],
    ['files', 'remove', [path.join(outside, 'private.txt')]],
    [
      'database',
      'write',
      [[['ATTACH ? AS other', [path.join(outside, 'other.sqlite')]]]],
    ],
  ]) {
    expect(decode((await call(adapter, method, args)).body)).toEqual({
      error: expect.stringContaining('outside'),
    });
  }
  expect(fs.readdirSync(outside)).toEqual(['home', 'private.txt']);
});
