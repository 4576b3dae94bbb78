/** The themes and text sizes that screens are checked in, and the check. */
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type TestInfo } from '@playwright/test';

const SMALL_PHONE = { width: 320, height: 640 };
const SETTLE_MS = 700;

export const LOOKS = [
  { name: 'light', fontScale: 1, options: { deviceScaleFactor: 2 } },
  {
    name: 'dark',
    fontScale: 1,
    options: { colorScheme: 'dark', reducedMotion: 'reduce' },
  },
  { name: 'large text', fontScale: 2, options: { viewport: SMALL_PHONE } },
  { name: 'largest text', fontScale: 3.5, options: { viewport: SMALL_PHONE } },
] as const;

/** The returned function saves a picture, and expects that axe finds nothing and nothing runs off the side. */
export function inspector(page: Page, info: TestInfo) {
  let count = 0;
  return async function inspect(screen: string) {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: info.outputPath(
        `${String(++count).padStart(2, '0')}-${screen}.png`,
      ),
    });
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
      .analyze();
    expect
      .soft(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        screen,
      )
      .toEqual([]);
    const overflowing = await page
      .locator('[dir=auto]:visible')
      .evaluateAll(texts =>
        texts
          .filter(
            text =>
              text.getBoundingClientRect().right > window.innerWidth &&
              !text.closest('[data-testid=sideways]'),
          )
          .map(text => text.textContent),
      );
    expect.soft(overflowing, screen).toEqual([]);
  };
}
