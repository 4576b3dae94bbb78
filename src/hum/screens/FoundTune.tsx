/** The notes that were found, to see and to hear beside any song that they came from. They have their own loudspeaker, since they are no song of the library's. */
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import type { DraftTune } from '../../create/draft';
import { describeError } from '../../i18n';
import { spanOfFrames } from '../../music/listening/pitchTrack';
import type { Tune } from '../../music/score/tune';
import { useServices } from '../../navigation/servicesContext';
import type { PlaybackHandle } from '../../platform/playback';
import { player } from '../../player/playerStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SideBySide } from '../../ui/SideBySide';
import { Text } from '../../ui/Text';
import { renderNotes } from '../renderNotes';
import { discardHumFile, newHumPath } from './draftHum';
import { detailsOf } from './summary';
import { TuneDrawing } from './TuneDrawing';

/** The cursor heads for where the loudspeaker's next report should find it. */
const REPORT_SEC = 0.25;
const GLIDE = { duration: 1000 * REPORT_SEC, easing: Easing.linear };

export type FoundProps = { found: DraftTune; playAtOnce: boolean };

type Sound = 'notes' | 'original';

export function FoundTune({ found, playAtOnce }: FoundProps): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices();
  const { Playback, files } = platform;
  const { tune, original } = found;
  const [status, setStatus] = useState<Sound | 'stopped' | 'failed'>(
    playAtOnce ? 'notes' : 'stopped',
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

  const part =
    status === 'original' && original && spanOfFrames(original.stretch);
  const startSec = part ? part.startSec : 0;
  const file = part ? found.path : status === 'notes' && path;
  useEffect(() => {
    if (file) {
      player.pause();
      cursorSec.set(0);
      handle.current?.seek(startSec);
    }
  }, [file, startSec, cursorSec]);

  const stop = (): void => setStatus('stopped');
  function follow(seconds: number): void {
    if (!part) {
      cursorSec.set(withTiming(seconds + REPORT_SEC, GLIDE));
    } else if (seconds >= part.startSec + part.durSec) {
      stop();
    }
  }
  const buttonFor = (
    sound: Sound,
    label: string,
    disabled = false,
  ): ReactElement =>
    status === sound && !disabled ? (
      <Button label={t('hum.found.stop')} onPress={stop} />
    ) : (
      <Button
        icon="play"
        label={label}
        disabled={disabled}
        onPress={() => setStatus(sound)}
      />
    );

  return (
    <>
      <View>
        <Text type="mono" tone="secondary">
          {detailsOf(tune).join(' · ')}
        </Text>
        {file && (
          <Playback
            isPreview
            key={`${file} ${startSec}`}
            ref={handle}
            uri={files.uri(file)}
            paused={false}
            onPosition={follow}
            onInterrupted={stop}
            onEnd={stop}
            onError={() => setStatus('failed')}
          />
        )}
      </View>
      <SideBySide>
        {buttonFor('notes', t('hum.found.play'), error !== null)}
        {original &&
          found.path &&
          buttonFor('original', t('covers.found.playOriginal'))}
      </SideBySide>
      {error && <Notice kind="error" message={describeError(error)} />}
      {status === 'failed' && (
        <Notice kind="error" message={t('hum.found.unplayable')} />
      )}
      <TuneDrawing
        tune={tune}
        cursorSec={file && !part ? cursorSec : undefined}
      />
    </>
  );
}
