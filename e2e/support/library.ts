/** Home's rows, as a screen reader meets them. */
import { expect, type Page } from '@playwright/test';
import type { Copy } from '../../dev/copySongs';

export async function chooseFromMenu(page: Page, title: string, item: string) {
  await page
    .getByRole('button', { name: `More for ${title}`, exact: true })
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: item, exact: true })
    .click();
}

export function openSong(page: Page, title: string) {
  return chooseFromMenu(page, title, 'Open song');
}

/** The titles of the rows that are drawn, from the top. */
export function shownTitles(page: Page) {
  return page
    .getByRole('button', { name: /^More for / })
    .evaluateAll(buttons =>
      buttons.map(button => button.ariaLabel!.replace('More for ', '')),
    );
}

export function expectTitles(page: Page, titles: string[]) {
  return expect.poll(() => shownTitles(page)).toEqual(titles);
}

export function toggle(page: Page, name: string) {
  const exactly = { name, exact: true };
  return page
    .getByRole('switch', exactly)
    .or(page.getByRole('checkbox', exactly));
}

/** Oldest first. Harbour Lantern has two versions. */
export const FOUR_SONGS: Copy[] = [
  {
    id: 'harbour',
    title: 'Harbour Lantern',
    lines: ['Waves are breaking on the shore', 'The tide brings sailors home'],
  },
  {
    id: 'mia',
    title: 'Été for Mia',
    format: 'lullaby',
    playCount: 2,
    lines: ['Close your eyes my little one', 'Sleep until the morning'],
  },
  {
    id: 'crumb',
    title: 'Crumb',
    format: 'jingle15',
    styleId: 'pop',
    playCount: 9,
    lines: ['Fresh bread from the oven', 'Butter, flour and jam'],
  },
  {
    id: 'harbour2',
    groupId: 'harbour',
    parentId: 'harbour',
    versionKind: 'take',
    title: 'Harbour Lantern',
    lines: ['Waves are breaking on the shore', 'The tide brings sailors home'],
  },
  {
    id: 'drive',
    title: 'Ocean Drive',
    styleId: 'pop',
    lines: ['Engines roar along the road', 'Headlights in the traffic'],
  },
];
