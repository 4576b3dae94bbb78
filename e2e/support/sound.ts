/** What the page's loudspeakers are really doing. */
import type { Page } from '@playwright/test';

/** The files that can be heard. */
export function sounding(page: Page) {
  return page
    .locator('video')
    .evaluateAll((players: HTMLVideoElement[]) =>
      players
        .filter(player => !player.paused && player.currentTime > 0)
        .map(player => player.currentSrc),
    );
}

/** Plays this song and the next ones at four times their speed. */
export function hurry(page: Page) {
  return page.locator('video').evaluate((player: HTMLVideoElement) => {
    player.defaultPlaybackRate = player.playbackRate = 4;
  });
}
