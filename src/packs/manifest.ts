/** The packs that this build knows. `npm run packs` writes manifest.json. */
import manifest from './manifest.json';

export const PACK_IDS = ['quality', 'covers'] as const;
export type PackId = (typeof PACK_IDS)[number];

/** Of the pack's file, as the location serves it. */
export type Listing = { sizeBytes: number; sha256: string };
export type Manifest = Record<PackId, Listing>;

export const MANIFEST: Manifest = manifest;

export const packFileName = (id: PackId): string => `${id}.linnetpack`;
