/** What screens work with, built once from an entry point's adapters. */
import { openRecordings, type Recordings } from './audition/recordings';
import { openCompressor, type Compressor } from './compression/compressor';
import { clearLeftovers } from './compression/leftovers';
import { openExporter, type Exporter } from './exports/exporter';
import { openJobs, type Jobs } from './generation/jobs';
import { reopenPacks, type Packs } from './packs/packs';
import type { Platform } from './platform/platform';
import { openSearch, type Search } from './search/search';
import { openJobRecords } from './storage/jobRecords';
import { openLibrary, type Library } from './storage/library';
import { openPlaylists, type Playlists } from './storage/playlists';
import { migrate, requireDatabase } from './storage/schema';
import { openSearchEntries } from './storage/searchEntries';
import { openSignals, type Signals } from './storage/signals';
import { openTags, type Tags } from './storage/tags';

export type Services = {
  platform: Platform;
  library: Library;
  tags: Tags;
  playlists: Playlists;
  signals: Signals;
  jobs: Jobs;
  auditions: Recordings;
  packs: Packs;
  search: Search;
  compressor: Compressor;
  exporter: Exporter;
};

export async function startServices(platform: Platform): Promise<Services> {
  await requireDatabase(platform);
  await migrate(platform.database);
  await clearLeftovers(platform);
  const library = openLibrary(platform.database);
  return {
    platform,
    library,
    tags: openTags(platform.database),
    playlists: openPlaylists(platform.database),
    signals: openSignals(platform.database),
    auditions: openRecordings(platform),
    packs: await reopenPacks(platform),
    search: openSearch(openSearchEntries(platform.database), platform.engine),
    compressor: openCompressor(platform, library),
    exporter: openExporter(platform, library),
    jobs: await openJobs(platform, openJobRecords(platform), library),
  };
}
