/** Fetches a pack as ranged pieces. Each finished piece is a file, so a second call fetches only what is left. */
import { clamp, sum } from '../arithmetic';
import type { Fetched, Piece } from '../platform/downloads';
import type { Platform } from '../platform/platform';
import { Problem } from '../problem';
import { piecesFolder, scratchFolder } from './folders';
import { packFileName, type Listing, type PackId } from './manifest';
import { requireSpaceForPack } from './sizes';

/** iOS reports no progress inside a ranged reply, so a piece is about one percent. */
const PIECES = 100;
const PIECE_BYTES = { min: 2 ** 18, max: 2 ** 23 };
const STATUS = { whole: 200, partial: 206 };

type Link = Pick<Platform, 'downloads' | 'files'>;

const lengthOf = ({ from, end }: Piece): number => end - from;

function cut(whole: Piece): Piece[] {
  const { min, max } = PIECE_BYTES;
  const step = clamp(Math.ceil(whole.end / PIECES), min, max);
  return Array.from({ length: Math.ceil(whole.end / step) }, (_, index) => ({
    ...whole,
    from: index * step,
    end: Math.min((index + 1) * step, whole.end),
  }));
}

/** Gives what came: the piece, or the whole file from a server that ignores Range. */
async function fetchPiece(
  { downloads, files }: Link,
  piece: Piece,
  path: string,
  signal: AbortSignal,
): Promise<Piece> {
  let reply: Fetched;
  try {
    reply = await downloads.fetch(piece, path, signal);
  } catch {
    await requireSpaceForPack(files, 2 * piece.sizeBytes - piece.from);
    throw new Problem(
      (await downloads.isOnline()) ? 'packs.dropped' : 'packs.offline',
    );
  }
  const { status, bytes } = reply;
  if (status !== STATUS.whole && status !== STATUS.partial) {
    throw new Problem('packs.refused', { status });
  }
  const sent =
    status === STATUS.whole
      ? { ...piece, from: 0, end: piece.sizeBytes }
      : piece;
  if (bytes !== lengthOf(sent)) {
    throw new Problem('packs.wrongReply');
  }
  return sent;
}

/** Gives the files that make up the pack, in order. */
export async function downloadPack(
  link: Link,
  { id, sizeBytes, sha256 }: Listing & { id: PackId },
  signal: AbortSignal,
  onProgress: (done: number) => void,
): Promise<string[]> {
  const { downloads, files } = link;
  const folder = `${piecesFolder(id)}/${sha256}`;
  const pathOf = ({ from, end }: Piece): string => `${folder}/${from}-${end}`;
  const kept = new Set(
    (await files.list(folder)).map(name => `${folder}/${name}`),
  );
  if (kept.size === 0) {
    // Pieces of another release of the pack are of no use.
    await files.remove(piecesFolder(id));
  }
  const whole = { name: packFileName(id), from: 0, end: sizeBytes, sizeBytes };
  const pieces = kept.has(pathOf(whole)) ? [whole] : cut(whole);
  const wanted = pieces.filter(piece => !kept.has(pathOf(piece)));
  let bytesLeft = sum(wanted.map(lengthOf));
  onProgress(1 - bytesLeft / sizeBytes);

  await requireSpaceForPack(files, bytesLeft + sizeBytes);
  if (bytesLeft > 0 && !(await downloads.isOnline())) {
    throw new Problem('packs.offline');
  }
  await files.makeFolder(folder);
  const arriving = `${scratchFolder(id)}/piece`;
  for (const piece of wanted) {
    const sent = await fetchPiece(link, piece, arriving, signal);
    await files.move(arriving, pathOf(sent));
    if (lengthOf(sent) === sizeBytes) {
      return [pathOf(sent)];
    }
    bytesLeft -= lengthOf(sent);
    onProgress(1 - bytesLeft / sizeBytes);
  }
  return pieces.map(pathOf);
}
