/** A song's menu and the pages that it leads to. They share one sheet, since iOS can't open one as another closes. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../i18n';
import type { Services } from '../../services';
import type { Song } from '../../storage/records';
import { SPACE, STROKE } from '../../theme/measures';
import { themedStyles } from '../../theme/palette';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { newPlaylist, savePlaylist } from '../playlists/queries';
import { useLibraryChange } from '../queries';
import { Deleting } from './Deleting';
import { MENU_ITEMS } from './items';
import type { MenuItem } from './items';
import { PlaylistTicks } from './PlaylistTicks';
import { TagTicks } from './TagTicks';

export type MenuPage = 'menu' | Exclude<MenuItem, 'open'>;

type Props = {
  song: Song;
  page: MenuPage;
  onChoose(item: MenuItem): void;
  onClose(): void;
};

function saveName(
  services: Services,
  { song, page }: Pick<Props, 'song' | 'page'>,
  name: string,
): Promise<void> {
  switch (page) {
    case 'tags':
      return services.tags.add(song.groupId, name);
    case 'playlists':
      return savePlaylist(services, newPlaylist(name), [song.id]);
    default:
      return services.library.rename(song.groupId, name);
  }
}

export function SongMenu({
  song,
  page,
  onChoose,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'library.sheets' });
  const renaming = page === 'rename';
  const [typed = renaming ? song.title : '', setTyped] = useState<string>();
  const naming = useLibraryChange((services, name: string) =>
    saveName(services, { song, page }, name),
  );
  const submit = (onSuccess: () => void): void => {
    if (!naming.isPending) {
      naming.mutate(typed, { onSuccess });
    }
  };
  const confirm = (): void => submit(renaming ? onClose : () => setTyped(''));
  // Done also means the tag or playlist that is typed and not yet added, unless that was just refused.
  const close = (): void =>
    !renaming && typed.trim() && !naming.error ? submit(onClose) : onClose();

  return (
    <Sheet
      visible
      title={t(`${page}.title`, { title: song.title })}
      closeLabel={t(`${page}.close`)}
      onClose={close}
    >
      {page === 'menu' ? (
        <Items onChoose={onChoose} />
      ) : page === 'delete' ? (
        <Deleting song={song} onDeleted={onClose} />
      ) : (
        <>
          {page === 'tags' && <TagTicks song={song} />}
          {page === 'playlists' && <PlaylistTicks song={song} />}
          <Field
            label={t(`${page}.field`)}
            value={typed}
            error={naming.error ? describeError(naming.error) : undefined}
            autoFocus={renaming}
            selectTextOnFocus={renaming}
            autoCapitalize={page === 'tags' ? 'none' : 'sentences'}
            onChangeText={text => {
              naming.reset();
              setTyped(text);
            }}
            onSubmitEditing={confirm}
          />
          <Button
            look={renaming ? 'filled' : 'outlined'}
            label={t(`${page}.confirm`)}
            onPress={confirm}
          />
        </>
      )}
    </Sheet>
  );
}

function Items({ onChoose }: Pick<Props, 'onChoose'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'library.menu' });
  const styles = useStyles();
  return (
    <View>
      {MENU_ITEMS.map(({ name, icon }) => (
        <Touchable
          key={name}
          label={t(name)}
          onPress={() => onChoose(name)}
          style={styles.item}
        >
          <Icon name={icon} />
          <Text style={styles.name}>{t(name)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
  name: { flexShrink: 1 },
}));
