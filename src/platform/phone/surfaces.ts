/** `Surfaces` on our own Swift and Kotlin. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Action, Surfaces } from '../surfaces';
import { runSystem } from './system';

const ASKED_KEY = 'askedToNotify';
const FIRST_ANDROID_THAT_ASKS = 33;

/** Once, as the first song is made. */
async function askToNotify(): Promise<void> {
  if (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_ANDROID_THAT_ASKS &&
    !(await AsyncStorage.getItem(ASKED_KEY))
  ) {
    await AsyncStorage.setItem(ASKED_KEY, 'yes');
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
}

/** Commands run side by side, so an earlier state could otherwise land on top of a later one. */
function inOrder<State>(
  show: (state: State) => Promise<unknown>,
): (state: State) => void {
  const inTurn = pLimit(1);
  return state => {
    // The app's own screens show all that a surface does.
    inTurn(show, state).catch(console.warn);
  };
}

async function deliver(
  handle: (action: Action) => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  for (;;) {
    const action = await runSystem('awaitAction', {}, signal);
    if (signal.aborted) {
      return;
    }
    await handle(action).catch(console.warn);
    await runSystem('dropAction', {});
  }
}

const oneListener = pLimit(1);

export const surfaces: Surfaces = {
  listen(handle) {
    const listening = new AbortController();
    // Cancelling the wait is how it ends.
    oneListener(deliver, handle, listening.signal).catch(() => {});
    return () => listening.abort();
  },
  showPlaying: inOrder(song =>
    runSystem('showPlaying', { song: song ?? undefined }),
  ),
  showProgress: inOrder(async progress => {
    if (progress) {
      await askToNotify();
    }
    await runSystem('showProgress', { progress: progress ?? undefined });
  }),
  keepAwake: inOrder(awake => runSystem('keepAwake', { awake })),
  async finishFirst(work) {
    const delay = new AbortController();
    runSystem('delaySuspension', {}, delay.signal).catch(() => {});
    await work.finally(() => delay.abort());
  },
  findFold: async () => (await runSystem('findFold', {})).fold ?? null,
};
