/** Streams files from the Hugging Face hub, or from the mirror that HF_ENDPOINT names. */
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { writeWhole } from './writeWhole';

const ANSWER_TIMEOUT_MS = 20_000;
const STALL_TIMEOUT_MS = 90_000;

export type HubFile = {
  /** Its path in the repository. */
  name: string;
  /** Near enough to weigh progress. */
  bytes: number;
  sha256?: string;
};

export class HubUnreachable extends Error {}

export function totalBytes(files: readonly HubFile[]): number {
  return files.reduce((sum, file) => sum + file.bytes, 0);
}

async function* fetchChunks(
  repo: string,
  { name, sha256 }: HubFile,
  onBytes: (received: number) => void,
): AsyncGenerator<Uint8Array> {
  const endpoint = process.env.HF_ENDPOINT || 'https://huggingface.co';
  const url = new URL(
    `${endpoint.replace(/\/$/, '')}/${repo}/resolve/main/${name}`,
  );
  const watchdog = new AbortController();
  const giveUp = (): void => watchdog.abort(new Error(`${name} stalled`));
  let timer = setTimeout(giveUp, ANSWER_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: watchdog.signal }).catch(() => {
      throw new HubUnreachable(`${url.host} is out of reach`);
    });
    if (!response.ok || !response.body) {
      throw new Error(`${url.host} answered ${response.status} for ${name}`);
    }
    const reader = response.body.getReader();
    const hash = createHash('sha256');
    for (let received = 0; ;) {
      clearTimeout(timer);
      timer = setTimeout(giveUp, STALL_TIMEOUT_MS);
      const { done, value } = await reader.read();
      if (done) {
        break;
      }
      hash.update(value);
      received += value.length;
      onBytes(received);
      yield value;
    }
    if (sha256 && hash.digest('hex') !== sha256) {
      throw new Error(`${name} does not match its checksum`);
    }
  } finally {
    clearTimeout(timer);
    watchdog.abort();
  }
}

/** Fetches the files that `folder` lacks, reporting progress from 0 to 1. */
export async function downloadFiles(
  repo: string,
  files: readonly HubFile[],
  folder: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const total = totalBytes(files);
  let finished = 0;
  for (const file of files) {
    const target = path.join(folder, file.name);
    if (!existsSync(target)) {
      await writeWhole(
        target,
        fetchChunks(repo, file, received =>
          onProgress((finished + Math.min(received, file.bytes)) / total),
        ),
      );
    }
    finished += file.bytes;
    onProgress(finished / total);
  }
}
