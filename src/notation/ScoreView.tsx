/** The Score tab of a song: notation or tablature, and the export of whichever is shown. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExportButton } from '../exports/screens/ExportButton';
import { useFlags } from '../settings/flags';
import type { WholeSong } from '../storage/records';
import { SPACE } from '../theme/measures';
import { useLargeText } from '../theme/type';
import { ChipGroup } from '../ui/Chips';
import { usePageStyle } from '../ui/page';
import type { Choice } from '../ui/RadioGroup';
import { ScrollBody } from '../ui/ScrollBody';
import { Menu } from '../ui/Select';
import { ErrorState, LoadingState } from '../ui/states';
import { STAVES, type Staff } from './staff';
import { Systems } from './Systems';
import { useScroll } from './useScroll';

export function ScoreView({ song }: { song: WholeSong }): ReactElement {
  const { t } = useTranslation();
  const page = usePageStyle();
  const staff = useFlags(flags => flags.staff);
  const {
    data: scroll,
    dataUpdatedAt,
    error,
    refetch,
  } = useScroll(song, staff);
  const largeText = useLargeText();
  const choice: Choice<Staff> = {
    label: t('notation.shownAs'),
    options: STAVES.map(value => ({
      value,
      label: t(`notation.staves.${value}`),
    })),
    value: staff,
    onChange: value => useFlags.setState({ staff: value }),
  };
  return (
    <View style={styles.fill}>
      <View style={[page, styles.tools]}>
        <View style={styles.fill}>
          {largeText ? (
            <Menu {...choice} look="heading" />
          ) : (
            <ChipGroup {...choice} />
          )}
        </View>
        <ExportButton song={song} score={staff} />
      </View>
      {scroll ? (
        <Systems key={dataUpdatedAt} song={song} scroll={scroll} />
      ) : (
        <ScrollBody>
          {error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <LoadingState label={t('notation.engraving')} />
          )}
        </ScrollBody>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    gap: SPACE.sm,
  },
});
