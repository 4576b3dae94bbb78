/** The notes that were found, to see and to hear. They have their own loudspeaker, since they are no song of the library's. */
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { describeError } from '../../i18n';
import type { Tune } from '../../music/score/tune';
import { useServices } from '../../navigation/servicesContext';
import type { PlaybackHandle } from '../../platform/playback';
import { player } from '../../player/playerStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { renderNotes } from '../renderNotes';
import { discardHumFile, newHumPath } from './draftHum';
import { detailsOf } from './summary';
import { TuneDrawing } from './TuneDrawing';

/** The cursor heads for where the loudspeaker's next report should find it. */
const REPORT_SEC = 0.25;
const GLIDE = { duration: 1000 * REPORT_SEC, easing: Easing.linear };

type Props = { tune: Tune; playAtOnce: boolean };

export function FoundTune({ tune, playAtOnce }: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'hum.found' });
  const { platform } = useServices();
  const { Playback, files } = platform;
  const [status, setStatus] = useState<'playing' | 'stopped' | 'failed'>(
    playAtOnce ? 'playing' : 'stopped',
  );
  const handle = useRef<PlaybackHandle>(null);
  const cursorSec = useSharedValue(0);
  const {
    mutateAsync: render,
    data: path,
    error,
  } = useMutation({
    mutationFn: async (notes: Tune) => {
      const to = await newHumPath(files, 'flac');
      await renderNotes(platform, notes, to);
      return to;
    },
  });
  useEffect(() => {
    const rendering = render(tune).catch(() => undefined);
    return () => {
      rendering.then(made => made && discardHumFile(files, made));
    };
  }, [render, tune, files]);

  const playing = status === 'playing' && !error;
  const stop = (): void => setStatus('stopped');
  function play(): void {
    player.pause();
    cursorSec.set(0);
    setStatus('playing');
  }

  return (
    <>
      <View>
        <Text type="mono" tone="secondary">
          {detailsOf(tune).join(' · ')}
        </Text>
        {playing && path && (
          <Playback
            ref={handle}
            uri={files.uri(path)}
            paused={false}
            onPosition={seconds =>
              cursorSec.set(withTiming(seconds + REPORT_SEC, GLIDE))
            }
            onInterrupted={stop}
            onEnd={stop}
            onError={() => setStatus('failed')}
          />
        )}
      </View>
      <Button
        icon={playing ? undefined : 'play'}
        label={t(playing ? 'stop' : 'play')}
        disabled={error !== null}
        onPress={playing ? stop : play}
      />
      {error && <Notice kind="error" message={describeError(error)} />}
      {status === 'failed' && <Notice kind="error" message={t('unplayable')} />}
      <TuneDrawing tune={tune} cursorSec={playing ? cursorSec : undefined} />
    </>
  );
}
