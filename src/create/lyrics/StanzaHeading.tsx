/** A section's kind, which opens a menu of the others, with room for one action. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECTION_KINDS } from '../../music/score/proposal';
import { Menu } from '../../ui/Select';
import type { Stanza } from '../draft';

type Props = {
  stanza: Stanza;
  number: number;
  onChange(stanza: Stanza): void;
  action?: ReactNode;
};

export function StanzaHeading({
  stanza,
  number,
  onChange,
  action,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Menu
        look="heading"
        label={t('create.lyrics.section', { number })}
        options={SECTION_KINDS.map(value => ({
          value,
          label: t(`common.sections.${value}`),
        }))}
        value={stanza.kind}
        onChange={kind => onChange({ ...stanza, kind, kindChosen: true })}
      />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
