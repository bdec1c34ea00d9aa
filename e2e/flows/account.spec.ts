import {createI18n} from '../../src/i18n';
import {AppPage} from '../support/AppPage';
import {expect, test} from '../support/fixtures';
import {generateEmail, getSignedInOptions, submitSignIn} from '../support/signIn';

test('a new learner signs in, changes language and deletes the account', async ({app, page}) => {
  const email = generateEmail();
  const {t} = createI18n('zu');
  await app.openApp({profile: null});
  await app.selectOption('Learner');
  await app.selectOption('11');
  await app.pressButton('Sign in to back up your plan');
  await submitSignIn(app, email);
  await app.pressButton('Settings');
  await expect(app.findText('Your plan is backed up')).toBeVisible();

  await app.pressCard('Language');
  await app.selectOption(/isiZulu/);
  await app.pressButton(t('common.back'));
  await app.pressCard(t('settings.deleteAccount.action'));
  await app.pressButton(t('settings.deleteAccount.confirm'));

  await expect(app.findText(t('settings.guest.none.title'))).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(email);
});

test('deleting the account signs out its other phone', async ({app, browser, request}) => {
  const options = await getSignedInOptions(request, generateEmail());
  await app.openApp(options);
  await app.pressButton('Settings');
  await app.pressCard('Delete account');
  await app.pressButton('Delete my account');
  await expect(app.findText('Your plan has no backup')).toBeVisible();

  const otherPhone = new AppPage(await browser.newPage());
  await otherPhone.openApp(options);

  await expect(otherPhone.findText("You've been signed out")).toBeVisible();
  await otherPhone.page.close();
});
