/** Imports a picked file into the draft. A failed or cancelled import leaves the draft unchanged. */
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { editDraft } from '../../create/draftStore';
import { discardHumFile, newHumPath } from '../../hum/screens/draftHum';
import { useServices } from '../../navigation/servicesContext';
import type { PickedFile } from '../../platform/documents';
import { useKeepAwake } from '../../surfaces/useKeepAwake';
import { importSong, splitName } from '../importSong';
import { useMelodyReader } from './draftMelody';

type Reading = { name: string; progress: number };

export type Import = {
  reading?: Reading;
  busy: boolean;
  error: Error | null;
  start(): void;
  cancel(): void;
};

export function useImport(): Import {
  const { platform } = useServices();
  const readMelody = useMelodyReader();
  const [reading, setReading] = useState<Reading>();
  const attempt = useRef<AbortController>(undefined);

  async function importPickedFile(
    picked: PickedFile,
    signal: AbortSignal,
  ): Promise<void> {
    const [name] = splitName(picked.name);
    function reportProgress(progress: number): void {
      if (signal.aborted) {
        throw new Error('Import aborted');
      }
      setReading({ name, progress });
    }

    const path = await newHumPath(platform.files, 'wav');
    try {
      reportProgress(0);
      const frames = await importSong(platform, picked, path, signal);
      const hum = await readMelody(
        path,
        { kind: 'import', name, frames },
        reportProgress,
      );
      reportProgress(1);
      editDraft({ hum });
    } catch (importError) {
      discardHumFile(platform.files, path);
      if (!signal.aborted) {
        throw importError;
      }
    }
  }

  const { mutate, error, isPending } = useMutation({
    async mutationFn() {
      const { signal } = (attempt.current = new AbortController());
      const picked = await platform.documents.pick('audio');
      await (picked &&
        importPickedFile(picked, signal).finally(picked.release));
    },
    onSettled: () => setReading(undefined),
  });
  useKeepAwake(reading !== undefined);
  useEffect(() => () => attempt.current?.abort(), []);

  return {
    reading,
    busy: isPending,
    error,
    start: mutate,
    cancel() {
      attempt.current?.abort();
      setReading(undefined);
    },
  };
}
