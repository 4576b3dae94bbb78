import { createHash } from 'node:crypto';
import { once } from 'node:events';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { downloadFiles } from '../hub';
import { installModels } from '../install';

const WEIGHTS = Buffer.alloc(2_000_000, 7);
const FILE = {
  name: 'weights',
  bytes: WEIGHTS.length,
  sha256: createHash('sha256').update(WEIGHTS).digest('hex'),
};

let folder;
let hub;

beforeEach(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'linnet-models-'));
  hub = createServer().listen(0, '127.0.0.1');
  await once(hub, 'listening');
  process.env.HF_ENDPOINT = `http://127.0.0.1:${hub.address().port}/`;
});

afterEach(() => {
  hub.close();
  hub.closeAllConnections();
  rmSync(folder, { recursive: true });
});

async function install() {
  let printed = '';
  const model = {
    name: 'Toy',
    downloadBytes: FILE.bytes,
    isInstalled: () => existsSync(path.join(folder, FILE.name)),
    install: onProgress =>
      downloadFiles('maker/toy', [FILE], folder, onProgress),
  };
  await installModels([model], text => (printed += text));
  return printed;
}

test('a model is fetched once, with its size and progress shown', async () => {
  const urls = [];
  hub.on('request', (request, response) => {
    urls.push(request.url);
    response.end(WEIGHTS);
  });
  expect(await install()).toMatch(/^Toy: fetching 2 MB 10% .* 100%, installed/);
  expect(await install()).toBe('');
  expect(urls).toEqual(['/maker/toy/resolve/main/weights']);
  expect(readFileSync(path.join(folder, FILE.name)).equals(WEIGHTS)).toBe(true);
});

test.each([
  ['is refused', response => response.writeHead(403).end(), /answered 403/],
  ['is damaged', response => response.end(WEIGHTS.subarray(1)), /checksum/],
  [
    'breaks off',
    response => response.write(WEIGHTS.subarray(1), () => response.destroy()),
    /skipped/,
  ],
])('a download that %s leaves no file', async (_, answer, message) => {
  hub.on('request', (_request, response) => answer(response));
  expect(await install()).toMatch(message);
  expect(readdirSync(folder)).toEqual([]);
});

test('with no hub, set-up goes on and says what it skipped', async () => {
  hub.on('connection', socket => socket.destroy());
  expect(await install()).toMatch(/Toy.*skipped.*out of reach/);
});
