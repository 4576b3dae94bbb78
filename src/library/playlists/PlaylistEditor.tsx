/** A playlist's name, and either its songs in order or its rules. Nothing is stored until Save. */
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n';
import { LeaveGuard } from '../../navigation/LeaveGuard';
import { Problem } from '../../problem';
import type { Playlist, Song } from '../../storage/records';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Labelled } from '../../ui/Labelled';
import { Screen } from '../../ui/Screen';
import { Toggle } from '../../ui/Toggle';
import { TopBar } from '../../ui/TopBar';
import { browse, EVERYTHING } from '../browsing/browsing';
import { Failure } from '../Failure';
import { useLibraryChange } from '../queries';
import { OrderedSongs } from './OrderedSongs';
import { savePlaylist } from './queries';
import { RuleTicks } from './RuleTicks';
import { SongPicker } from './SongPicker';

type Form = Playlist & { songs: Song[] };
type Props = { opened: Form; isNew: boolean; onLeave(): void };

function contentsOf({ songs, ...playlist }: Form): [Playlist, string[]] {
  return [playlist, songs.map(({ id }) => id)];
}

export function PlaylistEditor({
  opened,
  isNew,
  onLeave,
}: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'playlists' });
  const [form, setForm] = useState(opened);
  const [picking, setPicking] = useState(false);
  const [asking, setAsking] = useState(false);
  const saving = useLibraryChange(async services => {
    await savePlaylist(services, ...contentsOf(form));
    if (isNew) {
      browse({ ...EVERYTHING, shelf: form.id });
    }
  });
  const removing = useLibraryChange(({ playlists }) =>
    playlists.remove(form.id),
  );
  const finished = saving.isSuccess || removing.isSuccess;
  const leave = useEffectEvent(onLeave);
  useEffect(() => {
    if (finished) {
      leave();
    }
  }, [finished]);

  const edit = (changes: Partial<Form>): void => {
    saving.reset();
    setForm({ ...form, ...changes });
  };
  const { name, smart, rules, songs } = form;
  const changed =
    JSON.stringify(contentsOf(form)) !== JSON.stringify(contentsOf(opened));
  const refusal = saving.error instanceof Problem ? saving.error : null;
  return (
    <>
      {picking ? (
        <SongPicker
          chosen={songs}
          onChange={chosen => edit({ songs: chosen })}
          onDone={() => setPicking(false)}
        />
      ) : (
        <Screen
          bar={
            <TopBar
              onBack={onLeave}
              title={t(isNew ? 'new' : 'edit')}
              action={
                !isNew && (
                  <IconButton
                    icon="trash"
                    label={t('editor.delete')}
                    onPress={() => setAsking(true)}
                  />
                )
              }
            />
          }
          footer={
            <>
              {!refusal && <Failure error={saving.error ?? removing.error} />}
              <Button
                look="filled"
                label={t('editor.save')}
                disabled={smart && !rules.hearted && !rules.mostPlayed}
                onPress={saving.mutate}
              />
            </>
          }
        >
          <OrderedSongs
            songs={smart ? [] : songs}
            onChange={ordered => edit({ songs: ordered })}
            fault={refusal}
          >
            <Field
              label={t('editor.name')}
              value={name}
              error={refusal ? describeError(refusal) : undefined}
              onChangeText={typed => edit({ name: typed })}
            />
            <Toggle
              label={t('editor.smart')}
              hint={t('editor.smartHint')}
              value={smart}
              onChange={on => edit({ smart: on })}
            />
            {smart ? (
              <RuleTicks
                rules={rules}
                onChange={ticked => edit({ rules: ticked })}
              />
            ) : (
              <Labelled
                label={t('editor.songs')}
                hint={songs.length === 0 ? t('editor.noSongs') : undefined}
              >
                <Button
                  icon="add"
                  label={t('editor.add')}
                  onPress={() => setPicking(true)}
                />
              </Labelled>
            )}
          </OrderedSongs>
        </Screen>
      )}
      <LeaveGuard wording="playlists.editor" unsaved={changed && !finished} />
      <Confirm
        visible={asking}
        title={t('editor.deleteQuestion', { name: opened.name })}
        message={t('editor.deleteWarning')}
        confirmLabel={t('editor.confirmDelete')}
        keepLabel={t('editor.keepPlaylist')}
        onConfirm={removing.mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
