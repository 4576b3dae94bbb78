/** The app's one player. Any screen may read and command it; `Loudspeaker` makes it heard. */
import { create } from 'zustand';
import { clamp } from '../arithmetic';
import type { Song } from '../storage/records';
import { afterReport, heldAt, readClock } from './clock';
import type { Clock } from './clock';

export type Track = Pick<Song, 'id' | 'audioPath' | 'durationSec'>;

type PlayerState = {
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
};

const AT_REST: PlayerState = {
  track: null,
  status: 'paused',
  positionSec: 0,
  clock: heldAt(0, 0),
  scrubbing: false,
  jump: null,
  stopSec: null,
};

export const usePlayer = create<PlayerState>(() => AT_REST);
const { getState, setState } = usePlayer;

function withinTrack(seconds: number): number {
  return clamp(seconds, 0, getState().track?.durationSec ?? 0);
}

function holding(seconds: number): Pick<PlayerState, 'positionSec' | 'clock'> {
  const positionSec = withinTrack(seconds);
  return { positionSec, clock: heldAt(positionSec, Date.now()) };
}

export const player = {
  /** Goes on from where this track was left, or from its start if it is new or over. */
  play(track: Track): void {
    const { track: loaded, status, positionSec } = getState();
    if (loaded?.id !== track.id || status === 'failed') {
      setState({ ...AT_REST, track });
    } else if (positionSec >= track.durationSec) {
      player.seek(0);
    }
    setState({ status: 'playing', stopSec: null });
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
};

/** What the loudspeaker tells the player. */
export const reports = {
  position(seconds: number): void {
    const { status, clock, scrubbing } = getState();
    if (status === 'playing' && !scrubbing) {
      setState({ clock: afterReport(clock, seconds, Date.now()) });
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
    setState({ status: 'paused', ...holding(Infinity) });
  },

  failed(): void {
    setState({ status: 'failed' });
  },
};
