/** The app as a screen reader meets it: every control is found by its role and label. */
import { expect, type Page } from '@playwright/test';

/** Timeout options for steps that wait on rendering or recognition under CPU load. */
export const LONG_TIMEOUT = { timeout: 200_000 };

const STEPS = ['Source', 'Format', 'Music', 'Lyrics', 'Proposal'] as const;
type Step = (typeof STEPS)[number];
type Name = string | RegExp;

export class App {
  constructor(readonly page: Page) {}

  private find(role: Parameters<Page['getByRole']>[0], name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button = (name: Name) => this.find('button', name);
  field = (name: Name) => this.find('textbox', name);
  option = (name: Name) => this.find('radio', name);
  heading = (name: Name) => this.find('heading', name);
  alert = () => this.find('alert');
  progress = () => this.find('progressbar', 'Progress');
  position = () => this.find('slider', 'Position');
  lyrics = () => this.find('region', 'Lyrics').getByRole('button');
  sungWord = () => this.page.getByTestId('sung-word');

  press = (name: Name) => this.button(name).click();
  seconds = async () =>
    Number(await this.position().getAttribute('aria-valuenow'));
  percent = async () =>
    Number(await this.progress().getAttribute('aria-valuenow'));

  /** From Home to a step of Create, accepting every guess on the way. */
  async create(text: string, to: Step) {
    await this.press('Create');
    await this.field('A sentence or a poem').fill(text);
    await this.advance('Source', to);
  }

  async advance(from: Step, to: Step) {
    for (
      let step = STEPS.indexOf(from) + 1;
      step <= STEPS.indexOf(to);
      step++
    ) {
      await this.button('Next').click(LONG_TIMEOUT);
      await expect(this.heading(`Step ${step + 1} of 5`)).toBeVisible();
    }
  }

  async expectPlaying() {
    // A job that fails should show its message in the report, and not run out the clock.
    await expect(this.button('Pause').or(this.alert())).toBeVisible(
      LONG_TIMEOUT,
    );
    await expect(this.alert()).toHaveText([]);
    await expect(this.button('Pause')).toBeVisible(LONG_TIMEOUT);
    await expect.poll(this.seconds).toBeGreaterThan(await this.seconds());
  }

  /** The browser's form of leaving the app and coming back. */
  async setVisibility(state: 'hidden' | 'visible') {
    await this.page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}
