/** Playlists, as screens read and save them. */
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import { i18n } from '../../i18n';
import { useServices } from '../../navigation/servicesContext';
import { Problem } from '../../problem';
import type { Services } from '../../services';
import { isSameName } from '../../storage/names';
import type { Playlist } from '../../storage/records';
import { LISTS } from '../queries';

/** The chips that every library has, ahead of its playlists. */
export const BUILT_IN_SHELVES = ['all', 'favorites'] as const;

export function usePlaylists(): UseQueryResult<Playlist[]> {
  const { playlists } = useServices();
  return useQuery({
    queryKey: [...LISTS, 'playlists'],
    queryFn: () => playlists.list(),
  });
}

export function newPlaylist(name: string): Playlist {
  const rules = { hearted: true, mostPlayed: false };
  return { id: uuid(), name, smart: false, rules };
}

export async function savePlaylist(
  { playlists }: Services,
  playlist: Playlist,
  songIds: string[],
): Promise<void> {
  const name = BUILT_IN_SHELVES.map(shelf => i18n.t(`playlists.${shelf}`)).find(
    taken => isSameName(taken, playlist.name.trim()),
  );
  if (name) {
    throw new Problem('playlists.nameTaken', { name });
  }
  await playlists.save(playlist, songIds);
}
