/** Where the song is between the loudspeaker's reports, which come too seldom to time words. */

/** The clock runs no further than this past a report, so the words wait when the sound stalls. */
const MAX_COAST_SEC = 0.6;
/** A report this close behind the shown position is jitter, and the words don't step back for it. */
const JITTER_SEC = 0.3;
/** For this long after a jump, a report may still come from before it. */
const SETTLE_MS = 1000;
/** Reports further apart than this have a jump between them. */
const MAX_STEP_SEC = 2;

export type Clock = {
  seconds: number;
  atMs: number;
  /** False until the loudspeaker has confirmed the position. */
  heard: boolean;
};

export function heldAt(seconds: number, nowMs: number): Clock {
  return { seconds, atMs: nowMs, heard: false };
}

export function afterReport(
  clock: Clock,
  seconds: number,
  nowMs: number,
): Clock {
  const stale =
    !clock.heard &&
    nowMs - clock.atMs < SETTLE_MS &&
    Math.abs(seconds - clock.seconds) > MAX_COAST_SEC;
  return stale ? clock : { seconds, atMs: nowMs, heard: true };
}

/** How long the song sounded from one report to the next. */
export function heardBetween(earlier: Clock, later: Clock): number {
  const step = later.seconds - earlier.seconds;
  return earlier.heard && step > 0 && step <= MAX_STEP_SEC ? step : 0;
}

export function readClock(
  clock: Clock,
  shownSec: number,
  nowMs: number,
): number {
  if (!clock.heard) {
    return clock.seconds;
  }
  const seconds =
    clock.seconds +
    Math.min(Math.max(nowMs - clock.atMs, 0) / 1000, MAX_COAST_SEC);
  return seconds < shownSec && shownSec - seconds < JITTER_SEC
    ? shownSec
    : seconds;
}
