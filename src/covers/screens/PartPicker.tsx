/** Moves the draft's tune to another part of its song. */
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { editDraft } from '../../create/draftStore';
import { describeError } from '../../i18n';
import { FRAMES_PER_SEC } from '../../music/listening/pitchTrack';
import { nearestFirst, type Stretch } from '../../music/listening/stretches';
import { SIZE, SPACE } from '../../theme/measures';
import { clockTime } from '../../ui/figures';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { ErrorState, Waiting } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { Original } from '../original';
import { readFirstTune, type Melody } from '../readMelody';
import { useMelody } from './draftMelody';
import { SongMap } from './SongMap';

type Props = { path: string; original: Original };

const timeOf = (frame: number): string => clockTime(frame / FRAMES_PER_SEC);

export function PartPicker(props: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'covers.found' });
  const { data, error, refetch } = useMelody(props.path, props.original.frames);
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return data ? (
    <Parts {...props} melody={data} />
  ) : (
    <Waiting label={t('loading')} />
  );
}

function Parts({
  path,
  original,
  melody,
}: Props & { melody: Melody }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'covers.found' });
  const move = useMutation({
    // Moves run in the order of their taps.
    scope: { id: path },
    mutationFn: (choices: Stretch[]) => readFirstTune(melody, choices),
    onSuccess: ({ tune, stretch }) =>
      editDraft(({ hum }) =>
        hum?.path === path
          ? { hum: { tune, path, original: { ...original, stretch } } }
          : {},
      ),
  });
  const shown = move.isPending ? move.variables[0] : original.stretch;
  const earlier = melody.stretches
    .filter(({ from }) => from < shown.from)
    .reverse();
  const later = melody.stretches.filter(({ from }) => from > shown.from);
  const times = {
    from: timeOf(shown.from),
    to: timeOf(shown.to),
    length: timeOf(original.frames),
  };
  useAnnouncement(move.isIdle ? undefined : t('part', times));

  return (
    <View style={styles.picker}>
      <SongMap
        melody={melody}
        chosen={shown}
        label={t('map', times)}
        onTap={frame => move.mutate(nearestFirst(melody.stretches, frame))}
      />
      <View style={styles.steps}>
        <IconButton
          icon="left"
          label={t('earlier')}
          disabled={earlier.length === 0}
          onPress={() => move.mutate(earlier)}
        />
        <Text type="mono" style={styles.times}>
          {t('part', times)}
        </Text>
        <IconButton
          icon="forward"
          label={t('later')}
          disabled={later.length === 0}
          onPress={() => move.mutate(later)}
        />
      </View>
      {move.error && (
        <Notice kind="error" message={describeError(move.error)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.xs },
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: (SIZE.icon - SIZE.target) / 2,
  },
  times: { flex: 1, textAlign: 'center' },
});
