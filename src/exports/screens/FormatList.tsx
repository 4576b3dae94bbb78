/** The formats on offer, in groups, each with what it is good for. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkRow } from '../../settings/LinkRow';
import type { WholeSong } from '../../storage/records';
import { SPACE } from '../../theme/measures';
import { Text } from '../../ui/Text';
import { canExport, type ExportFormat } from '../formats';

export type Group = {
  name?: 'audio' | 'score' | 'studio';
  formats: ExportFormat[];
};

type Props = {
  song: WholeSong;
  groups: Group[];
  onChoose(format: ExportFormat): void;
};

export function FormatList({ song, groups, onChoose }: Props): ReactElement[] {
  const { t } = useTranslation('translation', { keyPrefix: 'exporting' });
  return groups.map(({ name, formats }) => (
    <View key={formats[0]}>
      {name && (
        <Text type="caps" tone="secondary" role="heading" style={styles.name}>
          {t(`groups.${name}`)}
        </Text>
      )}
      {formats
        .filter(format => canExport(song.score, format))
        .map(format => (
          <LinkRow
            key={format}
            type="body"
            title={t(`formats.${format}.name`)}
            about={
              song.audioCodec === 'aac' &&
              (format === 'flac' || format === 'wav')
                ? t('performedAgain')
                : t(`formats.${format}.about`)
            }
            onPress={() => onChoose(format)}
          />
        ))}
    </View>
  ));
}

const styles = StyleSheet.create({ name: { paddingBottom: SPACE.sm } });
