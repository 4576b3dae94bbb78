/** The five versions that take one tap. */
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rewriteScore } from '../generation/makeVersion';
import { describeError } from '../i18n';
import { newSeed } from '../music/random';
import { getNextQuality, type Change } from '../music/versions/change';
import { PackOffer } from '../packs/screens/PackOffer';
import { usePack } from '../packs/screens/usePack';
import type { WholeSong } from '../storage/records';
import { Button } from '../ui/Button';
import { clockTime } from '../ui/figures';
import { Sheet } from '../ui/Sheet';
import { Moments } from './Moments';
import { OptionRow } from './OptionRow';

type Props = { song: WholeSong; onChoose(change: Change): void };

export function VersionKinds({ song, onChoose }: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'versions' });
  const [asking, setAsking] = useState<'moment' | 'pack'>();
  const hasPack = usePack('quality').state === 'installed';
  const higher = getNextQuality(song.quality);
  const longer = useQuery({
    queryKey: ['longer', song.id],
    queryFn: async () =>
      (await rewriteScore(song.score, { kind: 'longer' })).durationSec,
  });
  const close = (): void => setAsking(undefined);
  const choose = (change: Change): void => {
    close();
    onChoose(change);
  };

  return (
    <View>
      <OptionRow
        name={t('take.name')}
        about={t(song.score.tune ? 'take.aboutHummed' : 'take.about')}
        onPress={() => choose({ kind: 'take', seed: newSeed() })}
      />
      <OptionRow
        name={t('variation.name')}
        about={t('variation.about')}
        onPress={() => choose({ kind: 'variation', seed: newSeed() })}
      />
      <OptionRow
        name={t('redoFrom.name')}
        about={t('redoFrom.about')}
        onPress={() => setAsking('moment')}
      />
      <OptionRow
        name={t('longer.name')}
        about={
          longer.error
            ? describeError(longer.error)
            : t(longer.data ? 'longer.aboutWithLength' : 'longer.about', {
                before: clockTime(song.durationSec),
                after: clockTime(longer.data ?? 0),
              })
        }
        disabled={longer.isError}
        onPress={() => choose({ kind: 'longer' })}
      />
      <OptionRow
        name={t('hq.name')}
        about={t(`hq.from.${song.quality}`)}
        disabled={!higher}
        onPress={() =>
          higher === 'quality' && !hasPack
            ? setAsking('pack')
            : choose({ kind: 'hq' })
        }
      />
      <Sheet
        visible={asking === 'moment'}
        title={t('redoFrom.question')}
        onClose={close}
      >
        <Moments
          song={song}
          onChoose={fromSec =>
            choose({ kind: 'redoFrom', fromSec, seed: newSeed() })
          }
        />
      </Sheet>
      <Sheet
        visible={asking === 'pack'}
        title={t(hasPack ? 'hq.ready' : 'hq.needsPack')}
        onClose={close}
      >
        {hasPack ? (
          <Button
            look="filled"
            label={t('hq.generate')}
            onPress={() => choose({ kind: 'hq' })}
          />
        ) : (
          <PackOffer id="quality" />
        )}
      </Sheet>
    </View>
  );
}
