import type {TFunction} from 'i18next';

import {TOKEN_KEY} from '../../dev/preview/storageKeys';
import {LANGUAGE_NAMES} from '../../src/i18n';
import type {AppPage} from '../support/AppPage';
import {expect, test} from '../support/fixtures';
import {generateEmail, getSignedInOptions, readSignInCode} from '../support/signIn';

async function requestCode(app: AppPage, t: TFunction, email: string): Promise<void> {
  await app.enterText(t('account.email.label'), email);
  await app.page.getByRole('checkbox').click();
  await app.pressButton(t('account.email.send'));
  await expect(app.findText(t('account.code.title'))).toBeVisible();
}

test('sign-in from onboarding', async ({app, page, request, language, t, captureScreen}) => {
  const email = generateEmail();
  await app.openApp({profile: null});
  await app.pressButton(t('onboarding.language', {lng: 'en', name: LANGUAGE_NAMES.en}));
  await app.selectOption(LANGUAGE_NAMES[language]);
  await app.pressButton(t('onboarding.signIn'));
  await captureScreen('account-email');

  await app.pressCard(t('account.privacy.heading'));
  await captureScreen('account-privacy');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('account.email.send'));
  await captureScreen('account-email-invalid');

  await requestCode(app, t, email);
  await captureScreen('account-code');

  const code = await readSignInCode(request, email);
  await app.enterText(t('account.code.label'), code === '482913' ? '482914' : '482913');
  await expect(app.findText(t('errors.api.wrong_code'))).toBeVisible();
  await captureScreen('account-code-wrong');

  await page.route('**/api/sync', route => route.abort());
  await app.enterText(t('account.code.label'), code);
  await expect(app.findText(t('onboarding.sync.failed'))).toBeVisible();
  await captureScreen('account-first-sync-failed');

  await page.unrouteAll();
  await app.setOnline(false);
  await app.setOnline(true);
  await expect(app.findText(t('onboarding.sync.empty'))).toBeVisible();
  await captureScreen('account-new');
});

test('expired session and shared phone', async ({app, request, t, captureScreen}) => {
  const options = await getSignedInOptions(request, 'sipho.dlamini@example.com');
  await app.openApp({...options, localStorageEntries: {[TOKEN_KEY]: 'expired'}});
  await expect(app.findText(t('account.expired.title'))).toBeVisible();
  await captureScreen('account-expired');

  const email = generateEmail();
  await requestCode(app, t, email);
  await app.enterText(t('account.code.label'), await readSignInCode(request, email));
  await expect(app.findText(t('account.sharedPhone.title'))).toBeVisible();
  await captureScreen('account-shared-phone');
});
