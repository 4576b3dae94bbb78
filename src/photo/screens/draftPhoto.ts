/** The changes that are made to the draft's photo. */
import { v4 as uuid } from 'uuid';
import { deriveBrief } from '../../create/draft';
import { editDraft, useDraft } from '../../create/draftStore';
import { withPhoto } from '../../create/lyrics/stanzas';
import type { Original } from '../../platform/camera';
import { exists, type Files } from '../../platform/files';
import type { Platform } from '../../platform/platform';
import type { SongOrder } from '../../storage/records';
import { keepPhoto } from '../readPhoto';
import type { PhotoEdits, SongPhoto } from '../songPhoto';

/** Holds the draft's photo and nothing else. */
export const DRAFT_PHOTO_FOLDER = 'draft-photo';

export type Half = 'scene' | 'page';

/** Image views cache by address, so no name is used twice. */
const newPath = (): string => `${DRAFT_PHOTO_FOLDER}/${uuid()}.jpg`;

export function replacePhoto(photo: SongPhoto | undefined): void {
  editDraft(draft => withPhoto(draft, photo));
}

export function changePhoto(
  change: (photo: SongPhoto) => Partial<SongPhoto>,
): void {
  const { photo } = useDraft.getState();
  if (photo) {
    replacePhoto({ ...photo, ...change(photo) });
  }
}

export function editPhoto(changes: PhotoEdits): void {
  changePhoto(({ edits }) => ({ edits: { ...edits, ...changes } }));
}

/** Makes a clean copy of `original` the draft's photo. If that throws, the draft is as it was. */
export async function adoptPhoto(
  { images, languageModel }: Platform,
  original: Original,
): Promise<void> {
  const [picture, availability] = await Promise.all([
    keepPhoto(images, original.uri, newPath()).finally(original.release),
    languageModel
      .availability(deriveBrief(useDraft.getState()).language)
      .catch(() => 'notReady'),
  ]);
  replacePhoto({ picture, proposes: availability === 'available', edits: {} });
}

/** A job's photo, copied for a draft, since cancelling the job deletes its own. */
export async function reclaimPhoto(
  files: Files,
  { photo, source }: SongOrder,
): Promise<SongPhoto | undefined> {
  // A crash or a restored backup can leave a job without its file, and it must still be possible to cancel it.
  if (!photo || !source.mediaPath || !(await exists(files, source.mediaPath))) {
    return undefined;
  }
  const path = newPath();
  await files.makeFolder(DRAFT_PHOTO_FOLDER);
  await files.copy(source.mediaPath, path);
  return { ...photo, picture: { ...photo.picture, path } };
}
