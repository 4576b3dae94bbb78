/** The pack location: the only host that the app ever calls, and only when the user asks. */
import type { Manifest } from '../packs/manifest';

/** Bytes `from` up to `end` of a file that has `sizeBytes` in all. */
export type Piece = {
  name: string;
  from: number;
  end: number;
  sizeBytes: number;
};

/** A server that ignores Range answers 200, with the whole file. */
export type Fetched = { status: number; bytes: number };

/** A connection that brings nothing for this long has dropped. */
export const STALL_MS = 30_000;

export function headersFor({ from, end }: Piece): Record<string, string> {
  return { Range: `bytes=${from}-${end - 1}`, 'Accept-Encoding': 'identity' };
}

export function addressOf(location: string, { name }: Piece): string {
  return `${location.trim().replace(/\/+$/, '')}/${name}`;
}

export interface Downloads {
  /** What the location holds, or null if the build has none. It opens no connection. */
  manifest(): Promise<Manifest | null>;
  /** As the system sees it. It opens no connection. */
  isOnline(): Promise<boolean>;
  /**
   * Streams the reply into a file, as in `Files`, and gives up on one that runs past `sizeBytes`.
   * Rejects if the connection fails, drops or stalls.
   */
  fetch(piece: Piece, path: string, signal: AbortSignal): Promise<Fetched>;
}
