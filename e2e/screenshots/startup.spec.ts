import {USER_KEY_PREFIX} from '../../dev/preview/storageKeys';
import {buildExchangeActions} from '../../test/factories/chat';
import {expect, test} from '../support/fixtures';

test('a failed load', async ({app, t, captureScreen}) => {
  await app.openApp({localStorageEntries: {[`${USER_KEY_PREFIX}profile/0`]: '{'}});
  // The language is part of the profile, so this screen is always in English.
  const resetButton = app.findByRole('button', t('errors.load.reset', {lng: 'en'}));
  await expect(resetButton).toBeVisible();
  await captureScreen('startup-load-failed');

  await resetButton.click();
  await captureScreen('startup-erase');
});

test('a crash', async ({app, t, captureScreen}) => {
  const unrenderableReply = null as never;
  await app.openApp({actions: buildExchangeActions('Question', unrenderableReply)});
  await app.openTab(t('common.tabs.Advisor'));
  await expect(app.findText(t('errors.crash.title'))).toBeVisible();
  await captureScreen('startup-crash');
});

test('a failed write', async ({app, page, t, captureScreen}) => {
  await app.openApp();
  await app.openTab(t('common.tabs.Advisor'));
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage quota exceeded');
    };
  });
  await app.findText(t('advisor.profile.toggle')).click();
  await app.openTab(t('common.tabs.Home'));
  await expect(app.findText(t('errors.write'))).toBeVisible();
  await captureScreen('startup-write-failed');
});
