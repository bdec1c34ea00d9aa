import AxeBuilder from '@axe-core/playwright';
import {test as base, expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import type {Language} from '../../src/api/types';
import {createI18n} from '../../src/i18n';
import {AppPage} from './AppPage';

// Longer than the fade of a dialog or sheet.
const ANIMATION_MILLISECONDS = 400;

export interface AppOptions {
  language: Language;
  screenshotDirectory: string;
}

interface AppFixtures {
  app: AppPage;
  /** Screenshot tests name controls by translation key, so that they run in every language. */
  t: TFunction;
  /** Saves a picture of the screen, and fails on a crash or a serious accessibility violation. */
  captureScreen: (name: string) => Promise<void>;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({iframes: false})
    // A rule for hardware keyboards in a browser; a phone's screen reader scrolls any region.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

export const test = base.extend<AppOptions & AppFixtures>({
  language: ['en', {option: true}],
  screenshotDirectory: ['screenshots', {option: true}],

  app: async ({page, language}, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(new AppPage(page, language));
    expect(pageErrors).toEqual([]);
  },

  t: ({language}, provide) => provide(createI18n(language).t),

  captureScreen: ({page, t, screenshotDirectory}, provide) =>
    provide(async name => {
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(ANIMATION_MILLISECONDS);
      await page.screenshot({path: `${screenshotDirectory}/${name}.png`});
      await expect(page.getByText(t('errors.crash.title'))).toHaveCount(
        name.endsWith('crash') ? 1 : 0,
      );
      expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
    }),
});

export {expect};
