/** `Playback` on react-native-video, which also plays audio-only files. */
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { PlaybackProps } from '../playback';

/**
 * A locked Android phone obeys commands, but holds changed props back and replays them on waking.
 * A replayed `source` would start the song over, so there that prop never changes.
 */
const BY_COMMAND = Platform.OS === 'android';

export function Playback({
  ref,
  uri,
  paused,
  onPosition,
  onInterrupted,
  onEnd,
  onError,
}: PlaybackProps): ReactElement {
  const video = useRef<VideoRef>(null);
  const [firstUri] = useState(uri);
  // Until a file has loaded, the players drop seeks, and may still report on the one before.
  const loaded = useRef(false);
  const earlySeek = useRef<number>(null);

  useEffect(() => {
    loaded.current = false;
    earlySeek.current = null;
    if (BY_COMMAND) {
      video.current?.setSource({ uri });
    }
  }, [uri]);
  useEffect(() => {
    if (BY_COMMAND) {
      video.current?.[paused ? 'pause' : 'resume']();
    }
  }, [paused, uri]);
  useImperativeHandle(ref, () => ({
    seek(seconds) {
      if (loaded.current) {
        video.current?.seek(seconds, 0);
      } else {
        earlySeek.current = seconds;
      }
    },
  }));

  function onLoad(): void {
    loaded.current = true;
    if (earlySeek.current !== null) {
      video.current?.seek(earlySeek.current, 0);
      earlySeek.current = null;
    }
  }

  return (
    <View aria-hidden style={styles.unseen}>
      <Video
        ref={video}
        source={{ uri: BY_COMMAND ? firstUri : uri }}
        paused={paused}
        playInBackground
        playWhenInactive
        ignoreSilentSwitch="ignore"
        disableAudioSessionManagement
        preventsDisplaySleepDuringVideoPlayback={false}
        onLoad={onLoad}
        onProgress={({ currentTime }) =>
          loaded.current && onPosition(currentTime)
        }
        onAudioBecomingNoisy={onInterrupted}
        onAudioFocusChanged={({ hasAudioFocus }) =>
          hasAudioFocus || onInterrupted()
        }
        onEnd={() => loaded.current && onEnd()}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
});
