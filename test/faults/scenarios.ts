/** The user actions that the fault tests interrupt. Running one again completes it, as the user would. */
import { openDownloads } from '../../desktop/downloads';
import { deleteSongs } from '../../src/storage/deletion';
import { listCompressible } from '../../src/storage/losslessSongs';
import { anOrder, jobEnded, servicesAt } from '../services';
import { interceptWrites, type Interceptor } from './operations';

export const PHOTO_PATH = 'draft/photo.jpg';
export const PHOTO_SIDE = 512;
/** The initial library's groups. The photo song has a second version. */
export const TITLES = { text: 'Text Song', photo: 'Photo Song' };

/** Garbage collection would close a connection, and so delete its -wal and -shm files while a test lists them. */
const openDatabases = [];

export function openServices(
  home: string,
  { location, manifest },
  interceptor?: Interceptor,
) {
  return servicesAt(home, desktop => {
    openDatabases.push(desktop.database);
    const downloads = openDownloads(home, location, manifest);
    const platform = { ...desktop, downloads };
    return interceptor ? interceptWrites(platform, interceptor) : platform;
  });
}

export function createTextOrder(title: string) {
  const lines = [
    'The kettle sings',
    'The cat is asleep',
    'Come in',
    'Stay a while',
  ];
  return anOrder({
    title,
    durationSec: 15,
    passages: [{ kind: 'verse', lines }],
  });
}

export function createPhotoOrder(title: string) {
  return {
    ...createTextOrder(title),
    source: { kind: 'photo', text: null, mediaPath: PHOTO_PATH, ocrText: null },
    coverSquare: { x: 0, y: 0, width: PHOTO_SIDE, height: PHOTO_SIDE },
  };
}

export function createLineEditOrder({ id, title, styleId }) {
  const text = 'The dog is awake';
  return {
    parentId: id,
    title,
    styleId,
    change: { kind: 'lineEdit', line: 1, text, soundsLike: [] },
  };
}

/** Oldest first. Empty if no group has the title. */
export async function listVersionsByTitle({ library }, title: string) {
  const song = (await library.listSongs()).find(each => each.title === title);
  return song ? library.listVersions(song.groupId) : [];
}

/** Continues the unfinished job if there is one, and otherwise starts `order`. Throws the job's error message. */
export async function completeJob({ jobs }, order) {
  const unfinishedJob = Object.values(jobs.store.getState().jobs).find(
    job => job.state !== 'done',
  );
  const { id } = unfinishedJob ?? (await jobs.start(order));
  await jobs.resume();
  await jobs.retry(id);
  const { error } = await jobEnded(jobs, id);
  if (error) {
    throw new Error(error);
  }
}

/** Each throws if the action fails. */
export const SCENARIOS = {
  async generating(services) {
    const title = 'New Song';
    if ((await listVersionsByTitle(services, title)).length === 0) {
      await completeJob(services, createPhotoOrder(title));
    }
  },

  async editing(services) {
    const [parent, version] = await listVersionsByTitle(services, TITLES.text);
    if (!version) {
      await completeJob(services, createLineEditOrder(parent));
    }
  },

  async downloading({ packs }) {
    await packs.downloadPack('covers');
    const { error } = packs.store.getState().covers;
    if (error) {
      throw error;
    }
  },

  async compressing({ compressor, platform }) {
    const songs = (await listCompressible(platform.database)).filter(
      song => song.title === TITLES.text,
    );
    const { failures } = await compressor.compress(songs, {});
    if (failures.length > 0) {
      throw failures[0].error;
    }
  },

  async deleting(services) {
    const versions = await listVersionsByTitle(services, TITLES.photo);
    await deleteSongs(
      services.platform,
      versions.map(song => song.id),
    );
  },
};
