/** `Playback` on react-native-video, which also plays audio-only files. */
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { PlaybackProps } from '../playback';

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
  const loadedUri = useRef<string>(null);
  // The players drop a seek that comes before the file has loaded.
  const earlySeek = useRef<number>(null);

  useImperativeHandle(
    ref,
    () => ({
      seek(seconds) {
        if (loadedUri.current === uri) {
          video.current?.seek(seconds, 0);
        } else {
          earlySeek.current = seconds;
        }
      },
    }),
    [uri],
  );

  function onLoad(): void {
    loadedUri.current = uri;
    if (earlySeek.current !== null) {
      video.current?.seek(earlySeek.current, 0);
      earlySeek.current = null;
    }
  }

  return (
    <View aria-hidden style={styles.unseen}>
      <Video
        ref={video}
        source={{ uri }}
        paused={paused}
        playInBackground
        playWhenInactive
        ignoreSilentSwitch="ignore"
        onLoad={onLoad}
        onProgress={({ currentTime }) => onPosition(currentTime)}
        onAudioBecomingNoisy={onInterrupted}
        onAudioFocusChanged={({ hasAudioFocus }) =>
          hasAudioFocus || onInterrupted()
        }
        onEnd={onEnd}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
});
