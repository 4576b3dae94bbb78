/** `Playback` on react-native-video, which also plays audio-only files. */
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { PlaybackProps } from '../playback';

/**
 * While the screen is locked, Android executes imperative commands but defers prop updates until it
 * resumes. A deferred `source` update would restart the song, so on Android that prop is constant.
 */
const USES_COMMANDS = Platform.OS === 'android';

export function Playback({
  ref,
  uri,
  paused,
  isPreview = false,
  onPosition,
  onInterrupted,
  onEnd,
  onError,
}: PlaybackProps): ReactElement {
  const video = useRef<VideoRef>(null);
  const [initialUri] = useState(uri);
  // Until `onLoad`, the native players drop seeks and may still emit events for the previous file.
  const isLoaded = useRef(false);
  const pendingSeekSec = useRef<number>(null);

  useEffect(() => {
    isLoaded.current = false;
    pendingSeekSec.current = null;
    if (USES_COMMANDS) {
      video.current?.setSource({ uri });
    }
  }, [uri]);
  useEffect(() => {
    if (USES_COMMANDS) {
      video.current?.[paused ? 'pause' : 'resume']();
    }
  }, [paused, uri]);
  useImperativeHandle(ref, () => ({
    seek(seconds) {
      if (isLoaded.current) {
        video.current?.seek(seconds, 0);
      } else {
        pendingSeekSec.current = seconds;
      }
    },
  }));

  function handleLoad(): void {
    isLoaded.current = true;
    if (pendingSeekSec.current !== null) {
      video.current?.seek(pendingSeekSec.current, 0);
      pendingSeekSec.current = null;
    }
  }

  return (
    <View aria-hidden style={styles.unseen}>
      <Video
        ref={video}
        source={{ uri: USES_COMMANDS ? initialUri : uri }}
        paused={paused}
        playInBackground
        playWhenInactive
        // AudioFocus.kt holds the focus for songs.
        disableFocus={!isPreview}
        preventsDisplaySleepDuringVideoPlayback={false}
        onLoad={handleLoad}
        onProgress={({ currentTime }) =>
          isLoaded.current && onPosition(currentTime)
        }
        onAudioBecomingNoisy={onInterrupted}
        onAudioFocusChanged={({ hasAudioFocus }) =>
          hasAudioFocus || onInterrupted()
        }
        onEnd={() => isLoaded.current && onEnd()}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
});
