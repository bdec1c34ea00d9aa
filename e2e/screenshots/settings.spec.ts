import {saveApplication} from '../../src/store/applications';
import {buildApplication} from '../../test/factories/applications';
import {expect, test} from '../support/fixtures';
import {EDITOR_EMAIL, generateEmail, getSignedInOptions} from '../support/signIn';

test('settings for a guest', async ({app, t, captureScreen}) => {
  await app.openApp();
  await app.pressButton(t('home.settings'));
  await captureScreen('settings-guest');

  await app.pressCard(t('settings.profile'));
  await captureScreen('settings-profile');
  await app.pressButton(t('common.back'));

  await app.pressCard(t('settings.language.title'));
  await captureScreen('settings-language');
  await app.pressButton(t('common.back'));

  await app.pressCard(t('settings.about.title'));
  await captureScreen('settings-about');
  await app.findText(t('settings.about.saqa')).scrollIntoViewIfNeeded();
  await captureScreen('settings-about-credits');
  await app.pressButton(t('common.back'));

  await app.pressCard(t('settings.clearData.action'));
  await captureScreen('settings-clear-data');
});

test('settings for an editor', async ({app, request, t, captureScreen}) => {
  await app.openApp(await getSignedInOptions(request, EDITOR_EMAIL));
  await app.pressButton(t('home.settings'));
  await expect(app.findText(t('settings.sync.status.idle'))).toBeVisible();
  await captureScreen('settings-signed-in');

  await app.setOnline(false);
  await captureScreen('settings-offline');

  await app.pressButton(t('settings.signOut.action'));
  await captureScreen('settings-sign-out');
  await app.pressButton(t('common.cancel'));

  await app.pressCard(t('settings.deleteAccount.action'));
  await captureScreen('settings-delete-account');
});

test('settings with sync problems', async ({app, page, request, t, captureScreen}) => {
  const invalidRow = buildApplication({title: 'Funza Lushaka Bursary', notes: 'a'.repeat(5_001)});
  const email = `nomthandazo.mahlangu.${generateEmail()}`;
  await app.openApp(await getSignedInOptions(request, email, [saveApplication(invalidRow)]));
  await app.pressButton(t('home.settings'));
  await expect(app.findText(t('settings.rejected.title', {count: 1}))).toBeVisible();
  await captureScreen('settings-sync-rejected');

  await page.route('**/api/sync', route => route.abort());
  await app.pressButton(t('settings.sync.now'));
  await expect(app.findText(t('settings.sync.status.failed'))).toBeVisible();
  await captureScreen('settings-sync-failed');
});

test('account deletion', async ({app, request, t, captureScreen}) => {
  await app.openApp(await getSignedInOptions(request, generateEmail()));
  await app.pressButton(t('home.settings'));
  await app.pressCard(t('settings.deleteAccount.action'));
  await app.setOnline(false);
  await app.pressButton(t('settings.deleteAccount.confirm'));
  await expect(app.findText(t('settings.deleteAccount.failed'))).toBeVisible();
  await captureScreen('settings-delete-failed');

  await app.setOnline(true);
  await app.pressButton(t('settings.deleteAccount.confirm'));
  await expect(app.findText(t('settings.deleteAccount.done'))).toBeVisible();
  await captureScreen('settings-deleted');
});
