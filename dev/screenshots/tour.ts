import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { texts } from '../../app/src/i18n/texts/index.ts';
import { type Preview, test as base } from '../../e2e/preview.ts';

const FOLDER = path.join(import.meta.dirname, '../../screenshots');
const SAFE_AREA = { top: 50, bottom: 34 };
const SETTLE_MILLIS = 500;

export function projectFolder(): string {
  return path.join(FOLDER, base.info().project.name);
}

/** A tour walks through the app in one language and takes screenshots. */
export class Tour {
  readonly texts: typeof texts.en;

  constructor(
    private readonly page: Page,
    private readonly preview: Preview,
    locale: string | undefined,
  ) {
    this.texts = locale === 'de-DE' ? texts.de : texts.en;
  }

  async start(switches: Record<string, string> = {}): Promise<void> {
    await this.preview.open(switches);
    await this.page
      .getByRole('button', { name: this.texts.map.myLocation })
      .waitFor({ timeout: 60_000 });
  }

  async screenshot(name: string): Promise<void> {
    await this.page.waitForTimeout(SETTLE_MILLIS);
    await this.page.screenshot({
      path: path.join(projectFolder(), `${name}.png`),
    });
  }

  /** Takes a screenshot with the element scrolled to the top. */
  async screenshotFrom(element: Locator, name: string): Promise<void> {
    await element.evaluate((found) => found.scrollIntoView());
    await this.screenshot(name);
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  tap(
    name: string | RegExp,
    role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' = 'button',
  ): Promise<void> {
    return this.page.getByRole(role, { name }).first().click();
  }

  fill(label: string, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async search(query: string): Promise<void> {
    await this.tap(this.texts.tabs.Search, 'tab');
    await this.page.getByRole('searchbox').fill(query);
    await this.page.waitForTimeout(2 * SETTLE_MILLIS);
  }

  async openTurbine(query: string, index = 0): Promise<void> {
    await this.search(query);
    await this.page.getByRole('button', { name: /[kM]W/ }).nth(index).click();
    await this.text(this.texts.turbine.hubHeight).waitFor();
    await this.text(this.texts.weather.loading).waitFor({ state: 'hidden' });
  }

  back(): Promise<void> {
    return this.page.getByRole('button', { name: this.texts.common.back, exact: true }).click();
  }
}

export const test = base.extend<{ tour: Tour }>({
  tour: async ({ page, preview, locale }, provide) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA });

    await provide(new Tour(page, preview, locale));
  },
});
