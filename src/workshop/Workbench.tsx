/** The Workshop's form. What would not fit is shown as it is typed. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n';
import { findStyle, STYLES } from '../music/styles/catalogue';
import { LeaveGuard } from '../navigation/LeaveGuard';
import type { WholeSong } from '../storage/records';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Heading } from '../ui/Heading';
import { Labelled } from '../ui/Labelled';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Segmented } from '../ui/Segmented';
import { Select } from '../ui/Select';
import { TopBar } from '../ui/TopBar';
import {
  changeOf,
  changesNothing,
  formOf,
  hasNewLyrics,
  tryOut,
  type Form,
} from './form';
import { MissingPack } from './MissingPack';
import { useNewVersion } from './useNewVersion';

const VOICINGS = ['sung', 'instrumental'] as const;

type Props = { song: WholeSong; onBack(): void };

export function Workbench({ song, onBack }: Props): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'versions.workshop',
  });
  const [score] = useState(song.score);
  const [form, setForm] = useState(() => formOf(score));
  // The page scrolls to an error when Generate is pressed, and never from under the user's typing.
  const [presses, setPresses] = useState(0);
  const change = useMemo(() => changeOf(score, form), [score, form]);
  const { data: findings } = useQuery({
    queryKey: ['workshop', song.id, form],
    queryFn: () => tryOut(score, change),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const { start, starting, started, error } = useNewVersion(song);
  const unchanged = changesNothing(score, change);
  const style = findStyle(form.styleId)!;

  const tempoError = findings?.tempoFault && describeError(findings.tempoFault);
  const lyricsError = findings?.lyricsFaults.map(describeError).join('\n');
  const failure = unchanged ? t('unchanged') : error && describeError(error);

  function set(changes: Partial<Form>): void {
    setForm({ ...form, ...changes });
    setPresses(0);
  }

  function generate(): void {
    setPresses(presses + 1);
    if (!unchanged) {
      start(change);
    }
  }

  return (
    <Screen
      bar={<TopBar onBack={onBack} />}
      footer={
        <Button
          look="filled"
          label={t('generate')}
          disabled={starting}
          onPress={generate}
        />
      }
    >
      <ScrollBody errorKey={presses || null}>
        <Heading above={t('above')} title={song.title} />
        {presses > 0 && failure && !tempoError && !lyricsError && (
          <Notice kind="error" message={failure} />
        )}
        <MissingPack song={song} />
        <Select
          label={t('style')}
          hint={style.about}
          options={STYLES.map(({ id, name }) => ({ value: id, label: name }))}
          value={form.styleId}
          onChange={styleId => set({ styleId })}
        />
        <Field
          label={t('tempo')}
          hint={
            findings &&
            t('tempoHint', {
              ...findings.tempoRange,
              style: style.name,
              low: style.tempo.min,
              high: style.tempo.max,
            })
          }
          error={tempoError}
          inputMode="numeric"
          placeholder={String(findings?.tempo ?? score.tempo)}
          value={form.tempo ?? String(findings?.tempo ?? score.tempo)}
          onChangeText={tempo => set({ tempo })}
        />
        <Labelled
          label={t('voice')}
          hint={form.instrumental ? t('instrumentalHint') : undefined}
        >
          <Segmented
            label={t('voice')}
            options={VOICINGS.map(value => ({ value, label: t(value) }))}
            value={form.instrumental ? 'instrumental' : 'sung'}
            onChange={voicing =>
              set({ instrumental: voicing === 'instrumental' })
            }
          />
        </Labelled>
        {!form.instrumental && (
          <Field
            multiline
            type="writing"
            label={t('lyrics')}
            hint={t('lyricsHint')}
            error={lyricsError || undefined}
            value={form.lyrics}
            onChangeText={lyrics => set({ lyrics })}
          />
        )}
      </ScrollBody>
      <LeaveGuard
        wording="versions.workshop"
        unsaved={hasNewLyrics(score, form) && started !== change}
      />
    </Screen>
  );
}
