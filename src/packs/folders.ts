/** Where packs lie in the library's folder. */
import type { PackId } from './manifest';

export const PACKS_FOLDER = 'packs';

/** It appears and goes by one rename, so a pack is installed whole or not at all. */
export const packFolder = (id: PackId): string => `${PACKS_FOLDER}/${id}`;

/** The finished pieces of a download, which outlast a failure or a kill. */
export const piecesFolder = (id: PackId): string => `downloads/${id}`;

/** Whatever is half fetched, half unpacked or half removed. Nothing in it is ever needed again. */
export const scratchFolder = (id: PackId): string => `downloads/${id}-scratch`;
