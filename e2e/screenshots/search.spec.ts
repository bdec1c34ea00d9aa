import {expect, test} from '../support/fixtures';

test('search', async ({app, t, captureScreen}) => {
  await app.openApp();
  await app.pressButton(t('home.search'));
  await expect(app.findText(t('search.suggestions'))).toBeVisible();
  await captureScreen('search-suggestions');

  await app.pressButton('Wits');
  await captureScreen('search-results');

  await app.enterText(t('home.search'), 'nurse');
  await app.selectOption(new RegExp(`^${t('catalogue.kinds.course')}`));
  await captureScreen('search-one-kind');

  await app.enterText(t('home.search'), 'dragon tamer');
  await captureScreen('search-no-results');
});
