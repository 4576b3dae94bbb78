/** One signal: its switch, its source and reuse, what it has learned, and a way to forget that. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError, i18n } from '../i18n';
import { styleName } from '../library/styleName';
import type { Format, Mood, Quality } from '../music/score/proposal';
import { findVoice } from '../music/singer/voices';
import { Passage } from '../settings/Passage';
import { fieldsOf } from '../storage/signals';
import type { Field, Learned, SignalKind } from '../storage/signals';
import { SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { Button } from '../ui/Button';
import { Confirm } from '../ui/Confirm';
import { Notice } from '../ui/Notice';
import { Toggle } from '../ui/Toggle';
import { useAnnouncement } from '../ui/useAnnouncement';
import { LISTEN_SEC } from './listens';
import { useForget, useListenCount, useSwitch } from './queries';

const NAMES: Record<Field, (value: string) => string> = {
  style: styleName,
  mood: mood => i18n.t(`common.moods.${mood as Mood}`),
  singer: id => findVoice(id)?.name ?? id,
  quality: quality => i18n.t(`create.qualities.${quality as Quality}.name`),
  format: format => i18n.t(`create.formats.${format as Format}.name`),
};

function choicesInWords(kind: SignalKind, { choices }: Learned): string {
  return fieldsOf(kind)
    .flatMap(field => choices.filter(choice => choice.field === field))
    .map(({ field, value }) => NAMES[field](value))
    .join(', ');
}

type Props = { kind: SignalKind; learned: Learned };

export function Signal({ kind, learned }: Props): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'settings.learning',
  });
  const styles = useStyles();
  const [asking, setAsking] = useState(false);
  const switching = useSwitch(kind);
  const forgetting = useForget();
  const { data: count = 0 } = useListenCount();
  useAnnouncement(forgetting.isSuccess ? t('forgotten') : undefined);

  const on = !learned.off.includes(kind);
  const listens = count > 0 ? t('listens', { count }) : '';
  const soFar = kind === 'listen' ? listens : choicesInWords(kind, learned);
  const facts = [
    [t('source'), t(`${kind}.source`, { seconds: LISTEN_SEC })],
    [t('reuse'), t(`${kind}.reuse`)],
    [t('soFar'), on ? soFar || t('nothing') : t('off')],
  ];
  const error = switching.error ?? forgetting.error;
  return (
    <View role="group" aria-label={t(`${kind}.name`)} style={styles.signal}>
      <Toggle
        type="heading"
        label={t(`${kind}.name`)}
        value={switching.isPending ? switching.variables : on}
        onChange={switching.mutate}
      />
      {facts.map(([name, fact]) => (
        <Passage key={name} name={name} text={fact} />
      ))}
      {error && <Notice kind="error" message={describeError(error)} />}
      {(!on || soFar !== '') && (
        <Button label={t(`${kind}.forget`)} onPress={() => setAsking(true)} />
      )}
      <Confirm
        visible={asking}
        title={t(`${kind}.question`)}
        message={t(kind === 'listen' ? 'listen.warning' : 'warning')}
        confirmLabel={t('confirm')}
        keepLabel={t('keep')}
        onConfirm={() => forgetting.mutate(kind)}
        onClose={() => setAsking(false)}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  signal: {
    gap: SPACE.md,
    paddingTop: SPACE.sm,
    borderTopWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
}));
