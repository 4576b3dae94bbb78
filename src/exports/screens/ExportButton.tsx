/** The button that exports a song, and its sheet: the formats, then the work, then the system's share sheet. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n';
import { useServices } from '../../navigation/servicesContext';
import type { Staff } from '../../notation/staff';
import { useStayOnSong } from '../../player/useStayOnSong';
import type { WholeSong } from '../../storage/records';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Waiting } from '../../ui/states';
import { Text } from '../../ui/Text';
import { Tool } from '../../ui/Tool';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { ExportFormat } from '../formats';
import { FormatList, type Group } from './FormatList';
import { useTask } from './useTask';

const EVERYTHING: Group[] = [
  { name: 'audio', formats: ['m4a', 'flac', 'wav'] },
  { name: 'score', formats: ['pdf', 'tablature', 'abc'] },
  { name: 'studio', formats: ['stems', 'midi', 'lrc'] },
];

const SCORES: Record<Staff, Group[]> = {
  notation: [{ formats: ['pdf', 'abc'] }],
  tablature: [{ formats: ['tablature', 'abc'] }],
};

function Preparing({
  format,
  done,
}: {
  format: ExportFormat;
  done: number;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'exporting' });
  const label = t(`formats.${format}.preparing`);
  useAnnouncement(label);
  return (
    <>
      <Waiting label={label} />
      <ProgressBar label={t('progress')} progress={done} />
    </>
  );
}

type Props = {
  song: WholeSong;
  /** Offers only the score, on this staff. */
  score?: Staff;
};

export function ExportButton({ song, score }: Props): ReactElement {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const [open, setOpen] = useState(false);
  // The sheet stays up under the system's, since iOS shows nothing over a view that is leaving.
  const { state, start, abandon } = useTask(
    async (format: ExportFormat, task) => {
      await exporter.share(song.id, format, task);
      if (!task.signal?.aborted) {
        setOpen(false);
      }
    },
  );
  useStayOnSong(open);

  const title = t(score ? 'exporting.exportScore' : 'exporting.export');
  const trigger = {
    icon: 'share',
    label: title,
    onPress: () => setOpen(true),
  } as const;
  const choosing = state.phase === 'idle' || state.phase === 'ended';
  return (
    <>
      {score ? <IconButton {...trigger} /> : <Tool {...trigger} />}
      <Sheet
        visible={open}
        title={title}
        closeLabel={choosing ? undefined : t('exporting.cancel')}
        onClose={choosing ? () => setOpen(false) : abandon}
      >
        {state.phase === 'running' && (
          <Preparing format={state.order} done={state.done} />
        )}
        {state.phase === 'failed' && (
          <>
            <Notice kind="error" message={describeError(state.error)} />
            <Button
              label={t('common.retry')}
              onPress={() => start(state.order)}
            />
          </>
        )}
        {choosing && (
          <>
            <FormatList
              song={song}
              groups={score ? SCORES[score] : EVERYTHING}
              onChoose={start}
            />
            <Text type="note" tone="secondary">
              {t('exporting.marked')}
            </Text>
          </>
        )}
      </Sheet>
    </>
  );
}
