/** Downloads a pack as byte ranges. Each complete piece is a file, so a retry requests only the missing ones. */
import { clamp, sum } from '../arithmetic';
import type { Fetched, Piece } from '../platform/downloads';
import type { Platform } from '../platform/platform';
import { Problem } from '../problem';
import { piecesFolder, scratchFolder } from './folders';
import { packFileName, type Listing, type PackId } from './manifest';
import { requireSpaceForPack } from './space';

/** iOS reports no progress within a 206 response, so a piece is about 1% of the pack. */
const TARGET_PIECE_COUNT = 100;
const MIN_PIECE_BYTES = 2 ** 18;
const MAX_PIECE_BYTES = 2 ** 23;
const HTTP_OK = 200;
const HTTP_PARTIAL_CONTENT = 206;

type Adapters = Pick<Platform, 'downloads' | 'files'>;

const getByteLength = ({ from, end }: Piece): number => end - from;

function splitIntoPieces(entireFile: Piece): Piece[] {
  const { sizeBytes } = entireFile;
  const pieceBytes = clamp(
    Math.ceil(sizeBytes / TARGET_PIECE_COUNT),
    MIN_PIECE_BYTES,
    MAX_PIECE_BYTES,
  );
  const pieces: Piece[] = [];
  for (let from = 0; from < sizeBytes; from += pieceBytes) {
    const end = Math.min(from + pieceBytes, sizeBytes);
    pieces.push({ ...entireFile, from, end });
  }
  return pieces;
}

/** Returns the range that `path` now holds: `piece`, or the entire file if the server ignores Range. */
async function fetchPiece(
  { downloads, files }: Adapters,
  piece: Piece,
  path: string,
  signal: AbortSignal,
): Promise<Piece> {
  let response: Fetched;
  try {
    response = await downloads.fetch(piece, path, signal);
  } catch {
    // The adapter rejects in the same way for a full disk as for a network error.
    await requireSpaceForPack(files, piece.sizeBytes, piece.from);
    throw new Problem(
      (await downloads.isOnline()) ? 'packs.dropped' : 'packs.offline',
    );
  }
  const { status, bytes } = response;
  if (status !== HTTP_OK && status !== HTTP_PARTIAL_CONTENT) {
    throw new Problem('packs.refused', { status });
  }
  const received =
    status === HTTP_OK ? { ...piece, from: 0, end: piece.sizeBytes } : piece;
  if (bytes !== getByteLength(received)) {
    throw new Problem('packs.wrongReply');
  }
  return received;
}

/** Returns the paths of the files that, concatenated, are the pack. */
export async function downloadPieces(
  adapters: Adapters,
  { id, sizeBytes, sha256 }: Listing & { id: PackId },
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<string[]> {
  const { downloads, files } = adapters;
  const directory = `${piecesFolder(id)}/${sha256}`;
  const getName = ({ from, end }: Piece): string => `${from}-${end}`;
  const getPath = (piece: Piece): string => `${directory}/${getName(piece)}`;
  const storedNames = new Set(await files.list(directory));
  const isStored = (piece: Piece): boolean => storedNames.has(getName(piece));
  if (storedNames.size === 0) {
    // Any other pieces belong to a release of the pack with a different hash.
    await files.remove(piecesFolder(id));
  }

  const name = packFileName(id);
  const entireFile = { name, from: 0, end: sizeBytes, sizeBytes };
  const pieces = isStored(entireFile)
    ? [entireFile]
    : splitIntoPieces(entireFile);
  const missingPieces = pieces.filter(piece => !isStored(piece));
  let storedBytes = sum(pieces.filter(isStored).map(getByteLength));
  onProgress(storedBytes / sizeBytes);

  await requireSpaceForPack(files, sizeBytes, storedBytes);
  if (missingPieces.length > 0 && !(await downloads.isOnline())) {
    throw new Problem('packs.offline');
  }
  await files.makeFolder(directory);
  const partialPath = `${scratchFolder(id)}/piece`;
  for (const piece of missingPieces) {
    const received = await fetchPiece(adapters, piece, partialPath, signal);
    await files.move(partialPath, getPath(received));
    if (getByteLength(received) === sizeBytes) {
      return [getPath(received)];
    }
    storedBytes += getByteLength(received);
    onProgress(storedBytes / sizeBytes);
  }
  return pieces.map(getPath);
}
