/** Every tag, ticked if the song has it. */
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../navigation/servicesContext';
import { compareNames } from '../../storage/names';
import type { Song } from '../../storage/records';
import { Toggle } from '../../ui/Toggle';
import { Failure } from '../Failure';
import { LISTS, useLibraryChange, useTags } from '../queries';

export function TagTicks({ song }: { song: Song }): ReactElement {
  const { tags } = useServices();
  const all = useTags();
  const own = useQuery({
    queryKey: [...LISTS, 'tags', song.id],
    queryFn: () => tags.namesOn(song.id),
  });
  // A tag ends with its last song, but stays here so that a slip can be undone.
  const [touched, setTouched] = useState<string[]>([]);
  const change = useLibraryChange((_, [name, on]: [string, boolean]) =>
    on ? tags.add(song.groupId, name) : tags.remove(song.groupId, name),
  );
  const names = new Set([...(all.data ?? []).map(tag => tag.name), ...touched]);
  return (
    <View>
      {[...names].sort(compareNames).map(name => (
        <Toggle
          key={name}
          role="checkbox"
          label={name}
          value={own.data?.includes(name) ?? false}
          onChange={on => {
            setTouched([...touched, name]);
            change.mutate([name, on]);
          }}
        />
      ))}
      <Failure error={change.error ?? own.error ?? all.error} />
    </View>
  );
}
