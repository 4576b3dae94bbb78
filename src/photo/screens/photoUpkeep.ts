/** Runs under every screen: reads the draft's photo, also after a restart, and deletes a photo that the draft lets go of. */
import { useEffect } from 'react';
import { useDraft } from '../../create/draftStore';
import { useServices } from '../../navigation/servicesContext';
import type { Files } from '../../platform/files';
import type { Picture } from '../../platform/images';
import { centreSquare, readScene, readWriting } from '../readPhoto';
import type { PhotoReaders } from '../readPhoto';
import type { SongPhoto } from '../songPhoto';
import { changePhoto, DRAFT_PHOTO_FOLDER } from './draftPhoto';
import type { Half } from './draftPhoto';

/** For start-up: a crash can leave a file with no draft, or a draft with no file. */
export async function tidyDraftPhotos(files: Files): Promise<void> {
  const kept = useDraft.getState().photo?.picture.path;
  const paths = (await files.list(DRAFT_PHOTO_FOLDER)).map(
    name => `${DRAFT_PHOTO_FOLDER}/${name}`,
  );
  if (kept && !paths.includes(kept)) {
    useDraft.setState({ photo: undefined });
  }
  paths.filter(path => path !== kept).forEach(path => discard(files, path));
}

export function usePhotoUpkeep(): void {
  const { files } = useServices().platform;
  useReading('page');
  useReading('scene');
  useEffect(
    () =>
      useDraft.subscribe(({ photo }, { photo: before }) => {
        if (before && before.picture.path !== photo?.picture.path) {
          discard(files, before.picture.path);
        }
      }),
    [files],
  );
}

function discard(files: Files, path: string): void {
  // The next start tries again.
  files.remove(path).catch(() => {});
}

function useReading(half: Half): void {
  const { platform } = useServices();
  const unread = useDraft(({ photo }) =>
    photo?.[half] ? undefined : photo?.picture,
  );
  useEffect(() => {
    if (unread) {
      read(platform, unread, half).then(found =>
        changePhoto(({ picture }) =>
          picture.path === unread.path ? { [half]: found } : {},
        ),
      );
    }
  }, [platform, unread, half]);
}

function read(
  readers: PhotoReaders,
  picture: Picture,
  half: Half,
): Promise<SongPhoto[Half]> {
  return half === 'scene'
    ? readScene(readers, picture).catch(() => ({
        subjects: [],
        cover: centreSquare(picture),
        failed: true,
      }))
    : readWriting(readers.recognition, picture).catch(() => ({
        lines: [],
        failed: true,
      }));
}
