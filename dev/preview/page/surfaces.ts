/**
 * `Surfaces` in a browser. The Media Session is its lock screen, the tab's title shows progress, and
 * an address that ends in `#create/hum` sends the link `linnet://create/hum`.
 */
import type {
  Action,
  NowPlaying,
  Surfaces,
} from '../../../src/platform/surfaces';

declare global {
  interface Window {
    viewport?: { segments: DOMRect[] | null };
  }
}

const TITLE = document.title;
const { mediaSession } = navigator;

let playing: NowPlaying | null = null;
let wakeLock: Promise<WakeLockSentinel | undefined> | undefined;
let send: (action: Action) => void = () => {};

function sendLink(): void {
  const { hash, pathname, search } = window.location;
  if (hash) {
    window.history.replaceState(null, '', pathname + search);
    send({ kind: 'link', url: `linnet://${hash.slice(1)}` });
  }
}

/** The Media Session has no like, so Alt+L stands for the lock screen's heart. */
function sendLike({ altKey, code }: KeyboardEvent): void {
  if (altKey && code === 'KeyL' && playing) {
    send({ kind: 'like', songId: playing.songId, hearted: !playing.hearted });
  }
}

function offer(
  button: MediaSessionAction,
  offered: boolean,
  actionOf: (details: MediaSessionActionDetails) => Action,
): void {
  mediaSession.setActionHandler(
    button,
    offered ? details => send(actionOf(details)) : null,
  );
}

export const surfaces: Surfaces = {
  listen(handle) {
    const listening = new AbortController();
    const { signal } = listening;
    send = action => handle(action).catch(console.warn);
    window.addEventListener('hashchange', sendLink, { signal });
    window.addEventListener('keydown', sendLike, { signal });
    // As on a phone, the link that opened the app comes after its first screen.
    setTimeout(sendLink);
    return () => listening.abort();
  },

  showPlaying(song) {
    playing = song;
    mediaSession.metadata =
      song &&
      new MediaMetadata({
        title: song.title,
        artist: song.subtitle,
        artwork: song.coverUri ? [{ src: song.coverUri }] : [],
      });
    mediaSession.playbackState = !song
      ? 'none'
      : song.playing
        ? 'playing'
        : 'paused';
    mediaSession.setPositionState(
      song ? { duration: song.durationSec, position: song.positionSec } : {},
    );
    const loaded = song !== null;
    offer('play', loaded, () => ({ kind: 'play' }));
    offer('pause', loaded, () => ({ kind: 'pause' }));
    offer('previoustrack', loaded, () => ({ kind: 'previous' }));
    offer('nexttrack', loaded && song.hasNext, () => ({ kind: 'next' }));
    offer('seekto', loaded, ({ seekTime = 0 }) => ({
      kind: 'seek',
      seconds: seekTime,
    }));
  },

  showProgress(progress) {
    document.title = progress
      ? `${progress.percent}% · ${progress.title} · ${progress.status}`
      : TITLE;
  },

  keepAwake(awake) {
    wakeLock?.then(lock => lock?.release());
    // A hidden tab is refused one.
    wakeLock = awake
      ? navigator.wakeLock.request().catch(() => undefined)
      : undefined;
  },

  async finishFirst(work) {
    await work;
  },

  async findFold() {
    const [first, second] = window.viewport?.segments ?? [];
    if (!second) {
      return null;
    }
    const { x, y, width, height, right, bottom } = first;
    return second.x > x
      ? { x: right, y, width: second.x - right, height }
      : { x, y: bottom, width, height: second.y - bottom };
  },
};
