/** The app's one player. Any screen may read and command it; `Loudspeaker` makes it heard. */
import { create } from 'zustand';
import { clamp } from '../arithmetic';
import type { Song } from '../storage/records';
import { afterReport, heardBetween, heldAt, readClock } from './clock';
import type { Clock } from './clock';

/** Later in a song than this, Previous goes to its start and not to the song before. */
const RESTART_AFTER_SEC = 3;

export type Track = Song;

export type PlayerState = {
  queue: readonly Track[];
  index: number;
  /** `queue[index]`. */
  track: Track | null;
  status: 'paused' | 'playing' | 'failed';
  positionSec: number;
  clock: Clock;
  /** A finger holds the position, and the sound catches up when it lifts. */
  scrubbing: boolean;
  /** A new object for each jump that the loudspeaker is asked to make. */
  jump: { seconds: number } | null;
  /** Where playback pauses by itself, when only a part is being played. */
  stopSec: number | null;
  /** Goes up each time a song is begun. */
  turn: number;
  /** How long this turn has sounded. Jumps, and parts played alone, add nothing. */
  heardSec: number;
  /** Goes up when a file that failed is to be opened afresh. */
  retries: number;
  /** How many things on screen are at work on this song. The list waits for them. */
  stays: number;
};

const AT_START = {
  positionSec: 0,
  clock: heldAt(0, 0),
  scrubbing: false,
  jump: null,
  stopSec: null,
  heardSec: 0,
};

export const usePlayer = create<PlayerState>(() => ({
  ...AT_START,
  queue: [],
  index: 0,
  track: null,
  status: 'paused',
  turn: 0,
  retries: 0,
  stays: 0,
}));
const { getState, setState } = usePlayer;

export function hasNext({ queue, index }: PlayerState): boolean {
  return index + 1 < queue.length;
}

function withinTrack(seconds: number): number {
  return clamp(seconds, 0, getState().track?.durationSec ?? 0);
}

function holding(seconds: number): Pick<PlayerState, 'positionSec' | 'clock'> {
  const positionSec = withinTrack(seconds);
  return { positionSec, clock: heldAt(positionSec, Date.now()) };
}

/** An index past the list's end unloads the player. */
function begin(queue: readonly Track[], index: number, playing: boolean): void {
  const { track: before, status, turn, retries } = getState();
  const track = queue.at(index) ?? null;
  const again = track !== null && track.audioPath === before?.audioPath;
  setState({
    ...AT_START,
    queue: track ? queue : [],
    index: track ? index : 0,
    track,
    status: track && playing ? 'playing' : 'paused',
    jump: again ? { seconds: 0 } : null,
    turn: turn + 1,
    retries: retries + Number(again && status === 'failed'),
  });
}

export const player = {
  /** Loads a track in silence, unless it is loaded. Another version takes its song's place in the list. */
  load(track: Track): void {
    const { track: loaded, queue, index } = getState();
    if (loaded?.groupId !== track.groupId) {
      begin([track], 0, false);
    } else if (loaded.id !== track.id) {
      const changed = queue.map(each => (each === loaded ? track : each));
      begin(changed, index, false);
    }
  },

  /** Goes on from where the track was left, or from its start if it is over. */
  resume(): void {
    const { track, queue, index, status, positionSec } = getState();
    if (!track || status === 'failed' || positionSec >= track.durationSec) {
      begin(queue, index, true);
    } else {
      setState({ status: 'playing', stopSec: null });
    }
  },

  play(track: Track): void {
    player.load(track);
    player.resume();
  },

  /** Plays the list to its end. A song that is already loaded carries on. */
  playList(songs: readonly Track[], index: number): void {
    const { track } = getState();
    if (track && track.id === songs[index].id) {
      const queue = songs.map(song => (song.id === track.id ? track : song));
      setState({ queue, index });
      player.resume();
    } else {
      begin(songs, index, true);
    }
  },

  playPart(track: Track, fromSec: number, stopSec: number): void {
    player.play(track);
    player.seek(fromSec);
    setState({ stopSec });
  },

  pause(): void {
    const { status, positionSec } = getState();
    if (status === 'playing') {
      setState({ status: 'paused', ...holding(positionSec) });
    }
  },

  next(): void {
    const state = getState();
    if (hasNext(state)) {
      begin(state.queue, state.index + 1, true);
    }
  },

  previous(): void {
    const { queue, index, positionSec } = getState();
    const restart = index === 0 || positionSec > RESTART_AFTER_SEC;
    begin(queue, restart ? index : index - 1, true);
  },

  scrub(to: number): void {
    setState({ ...holding(to), scrubbing: true, stopSec: null });
  },

  seek(to: number): void {
    const held = holding(to);
    setState({
      ...held,
      scrubbing: false,
      stopSec: null,
      jump: { seconds: held.positionSec },
    });
  },

  /** Puts what a listed song has become in its place: itself changed, another version, or nothing. */
  replace(id: string, song: Track | undefined): void {
    const { track, status, positionSec, ...before } = getState();
    const replaced = (tracks: readonly Track[]): Track[] =>
      tracks.flatMap(each => (each.id === id ? (song ?? []) : each));
    const queue = replaced(before.queue);
    const index = replaced(before.queue.slice(0, before.index)).length;
    if (track?.id !== id) {
      setState({ queue, index });
    } else if (song?.id !== id) {
      begin(queue, index, status === 'playing');
    } else if (song.audioPath === track.audioPath) {
      setState({ queue, track: song });
    } else {
      setState({
        queue,
        track: song,
        status: status === 'failed' ? 'paused' : status,
        ...holding(positionSec),
        jump: { seconds: positionSec },
      });
    }
  },
};

/** What the loudspeaker tells the player. */
export const reports = {
  position(seconds: number): void {
    const { status, clock, scrubbing, stopSec, heardSec } = getState();
    if (status === 'playing' && !scrubbing) {
      const later = afterReport(clock, seconds, Date.now());
      const heard = stopSec === null ? heardBetween(clock, later) : 0;
      setState({ clock: later, heardSec: heardSec + heard });
      reports.tick();
    }
  },

  tick(): void {
    const { clock, positionSec, stopSec } = getState();
    setState({
      positionSec: withinTrack(readClock(clock, positionSec, Date.now())),
    });
    if (stopSec !== null && getState().positionSec >= stopSec) {
      player.pause();
      player.seek(stopSec);
    }
  },

  ended(): void {
    const state = getState();
    const { status, stopSec, stays } = state;
    if (status === 'playing' && stopSec === null && !stays && hasNext(state)) {
      player.next();
    } else {
      setState({ status: 'paused', ...holding(Infinity) });
    }
  },

  failed(): void {
    setState({ status: 'failed' });
  },
};
