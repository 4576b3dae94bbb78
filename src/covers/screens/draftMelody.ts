/** The melody of the draft's whole song. Only its tune is saved, so after a restart it is followed again. */
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { DraftTune } from '../../create/draft';
import { useServices } from '../../navigation/servicesContext';
import type { Original } from '../original';
import { trackSongMelody, readFirstTune, type Melody } from '../readMelody';

const keyOf = (path: string): string[] => ['melody', path];

export function useMelody(
  path: string,
  frames: number,
): UseQueryResult<Melody> {
  const { engine } = useServices().platform;
  return useQuery({
    queryKey: keyOf(path),
    queryFn: () => trackSongMelody(engine, path, frames),
  });
}

type Reader = (
  path: string,
  song: Omit<Original, 'stretch'>,
  onProgress?: (share: number) => void,
) => Promise<DraftTune>;

/** Reads a new song's best stretch. `frames` may be more than the song has. */
export function useMelodyReader(): Reader {
  const { engine } = useServices().platform;
  const client = useQueryClient();
  return async (path, song, onProgress) => {
    const melody = await trackSongMelody(engine, path, song.frames, onProgress);
    const { tune, stretch } = await readFirstTune(melody);
    client.setQueryData(keyOf(path), melody);
    const frames = melody.track.pitches.length;
    return { tune, path, original: { ...song, frames, stretch } };
  };
}
