/** The form for one line. On two pages, the words are on the left and their melody on the right. */
import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import type { Pronouncer } from '../music/lyrics/pronouncer';
import { sungLine, type LineEdit } from '../music/versions/lineEdit';
import { respellingsIn } from '../music/versions/soundsLike';
import { LeaveGuard } from '../navigation/LeaveGuard';
import type { WholeSong } from '../storage/records';
import { SPACE } from '../theme/measures';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Bar } from './Bar';
import { Fit } from './Fit';
import { Ideas } from './Ideas';
import { LinePreview } from './LinePreview';
import { SoundsLike } from './SoundsLike';
import { tryEdit } from './trial';
import { usePaper } from './usePaper';
import { useSaving } from './useSaving';

type Props = {
  song: WholeSong;
  line: number;
  pronouncer: Pronouncer;
  withIdea: boolean;
  onBack(): void;
  onSaved(songId: string): void;
};

export function LineEditor({
  song,
  line,
  pronouncer,
  withIdea,
  onBack,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'notebook.editor' });
  const paper = usePaper();
  const old = sungLine(song.score, line);
  const [edit, setEdit] = useState<LineEdit>({
    kind: 'lineEdit',
    line,
    text: old.text,
    soundsLike: respellingsIn(old.words),
  });
  const shown = useDeferredValue(edit);
  const trial = useMemo(
    () => tryEdit(song.score, shown, pronouncer),
    [song.score, shown, pronouncer],
  );
  const { save, progress, error } = useSaving(song, onSaved);
  const busy = progress !== undefined;
  const change = (changes: Partial<LineEdit>): void => {
    if (!busy) {
      setEdit(latest => ({ ...latest, ...changes }));
    }
  };

  const [first, last] = [paper.pages[0], paper.pages[paper.pages.length - 1]];
  const open = first !== last;
  const saveButton = (
    <Button
      look="filled"
      label={t(busy ? 'saving' : 'save')}
      disabled={busy || !trial.changed || trial.problem !== undefined}
      onPress={() => {
        Keyboard.dismiss();
        save(edit);
      }}
    />
  );
  const outcome = (
    <>
      {error && <Notice kind="error" message={error} />}
      {busy && <ProgressBar label={t('saving')} progress={progress} />}
    </>
  );
  return (
    <Screen
      bar={
        <Bar
          paper={paper}
          title={t('title', { number: line + 1 })}
          onBack={onBack}
        >
          {open && saveButton}
        </Bar>
      }
      footer={
        !open && (
          <>
            {outcome}
            {saveButton}
          </>
        )
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.body,
          open && styles.spread,
          { paddingHorizontal: first.left },
        ]}
      >
        <View style={[styles.column, { width: first.width }]}>
          {open && outcome}
          <View style={styles.words}>
            <Field
              wraps
              type="writing"
              label={t('words')}
              readOnly={busy}
              value={edit.text}
              onChangeText={text => change({ text })}
            />
            <Fit trial={trial} notes={old.notes.length} />
          </View>
          <Ideas
            song={song}
            line={line}
            askAtOnce={withIdea}
            text={edit.text}
            onText={text => change({ text })}
          />
        </View>
        <View style={[styles.column, { width: last.width }]}>
          <LinePreview
            score={trial.score}
            index={line}
            paper={paper}
            width={last.width}
          />
          {trial.words.length > 0 && (
            <SoundsLike
              words={trial.words}
              respellings={edit.soundsLike}
              onChange={soundsLike => change({ soundsLike })}
            />
          )}
          <Text type="note" tone="secondary">
            {t('saveNote')}
          </Text>
        </View>
      </ScrollView>
      <LeaveGuard wording="notebook.editor" unsaved={trial.changed && !busy} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { rowGap: SPACE.lg, paddingVertical: SPACE.md },
  spread: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { gap: SPACE.md },
  words: { gap: SPACE.sm },
});
