/** Every playlist that songs are put in by hand, ticked if it holds this one. */
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../navigation/servicesContext';
import type { Song } from '../../storage/records';
import { Toggle } from '../../ui/Toggle';
import { Failure } from '../Failure';
import { usePlaylists } from '../playlists/queries';
import { LISTS, useLibraryChange } from '../queries';

export function PlaylistTicks({ song }: { song: Song }): ReactElement {
  const { playlists } = useServices();
  const all = usePlaylists();
  const holding = useQuery({
    queryKey: [...LISTS, 'playlists', song.id],
    queryFn: () => playlists.idsHolding(song.id),
  });
  const change = useLibraryChange((_, [id, on]: [string, boolean]) =>
    on ? playlists.addSong(id, song.id) : playlists.removeSong(id, song.id),
  );
  return (
    <View>
      {all.data
        ?.filter(({ smart }) => !smart)
        .map(({ id, name }) => (
          <Toggle
            key={id}
            role="checkbox"
            label={name}
            value={holding.data?.includes(id) ?? false}
            onChange={on => change.mutate([id, on])}
          />
        ))}
      <Failure error={change.error ?? holding.error ?? all.error} />
    </View>
  );
}
