/** Keeps the draft's recording, and deletes every other. */
import { useEffect } from 'react';
import { v4 as uuid } from 'uuid';
import { kindOf, type DraftTune, type TuneKind } from '../../create/draft';
import { useDraft } from '../../create/draftStore';
import { useServices } from '../../navigation/servicesContext';
import { exists, type Files } from '../../platform/files';

const FOLDER = 'draft-hum';

/** The draft's tune, if it came this way. */
export function useDraftTune(kind: TuneKind): DraftTune | undefined {
  return useDraft(({ hum }) => (hum && kindOf(hum) === kind ? hum : undefined));
}

export async function newHumPath(
  files: Files,
  extension: 'wav' | 'flac',
): Promise<string> {
  await files.makeFolder(FOLDER);
  return `${FOLDER}/${uuid()}.${extension}`;
}

export function discardHumFile(files: Files, path: string): void {
  // The next start tries again.
  files.remove(path).catch(() => {});
}

/** For start-up: a crash can leave files that no draft holds, and a restored backup a tune with no recording. */
export async function tidyDraftHums(files: Files): Promise<void> {
  const { hum } = useDraft.getState();
  if (hum?.path && !(await exists(files, hum.path))) {
    useDraft.setState({ hum: { ...hum, path: undefined } });
  }
  (await files.list(FOLDER))
    .map(name => `${FOLDER}/${name}`)
    .filter(path => path !== hum?.path)
    .forEach(path => discardHumFile(files, path));
}

export function useHumUpkeep(): void {
  const { files } = useServices().platform;
  useEffect(
    () =>
      useDraft.subscribe(({ hum }, { hum: before }) => {
        if (before?.path && before.path !== hum?.path) {
          discardHumFile(files, before.path);
        }
      }),
    [files],
  );
}
