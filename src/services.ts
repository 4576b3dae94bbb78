/** What screens work with, built once from an entry point's adapters. */
import { openRecordings, type Recordings } from './audition/recordings';
import { openJobs, type Jobs } from './generation/jobs';
import type { Platform } from './platform/platform';
import { openJobRecords } from './storage/jobRecords';
import { openLibrary, type Library } from './storage/library';
import { migrate } from './storage/schema';

export type Services = {
  platform: Platform;
  library: Library;
  jobs: Jobs;
  auditions: Recordings;
};

export async function startServices(platform: Platform): Promise<Services> {
  await migrate(platform.database);
  const library = openLibrary(platform.database);
  return {
    platform,
    library,
    auditions: openRecordings(platform),
    jobs: await openJobs(platform, openJobRecords(platform), library),
  };
}
