import {TYPICAL_MARKS} from '../../test/factories/marks';
import {expect, test} from '../support/fixtures';

test('explore lists', async ({app, t, captureScreen}) => {
  await app.openApp({marks: TYPICAL_MARKS});
  await app.openTab(t('common.tabs.Explore'));
  await expect(app.findText(t('admission.badge.qualified'))).toBeVisible();
  await captureScreen('explore-courses');

  await app.enterText(t('explore.search.course'), 'computer');
  await app.pressButton(t('explore.filters.province'));
  await app.selectOption(t('catalogue.provinces.Gauteng'));
  await captureScreen('explore-filtered');

  await app.enterText(t('explore.search.course'), 'wizardry');
  await expect(app.findText(t('catalogue.noResults.title'))).toBeVisible();
  await captureScreen('explore-no-results');
  await app.pressButton(t('common.clearFilters'));

  await app.selectOption(t('catalogue.kinds.career'));
  await captureScreen('explore-careers');

  await app.selectOption(t('catalogue.kinds.institution'));
  await app.pressButton(t('explore.filters.institutionType'));
  await app.selectOption(t('catalogue.institutionTypes.abroad'));
  await captureScreen('explore-abroad');

  await app.selectOption(t('catalogue.kinds.resource'));
  await app.setOnline(false);
  await captureScreen('explore-guides-offline');
});

test('explore before the first download', async ({app, page, t, captureScreen}) => {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(
    url => url.pathname.endsWith('/catalogue'),
    route => failure.then(() => route.abort()),
  );
  await app.openApp();
  await app.openTab(t('common.tabs.Explore'));
  await expect(app.findText(t('catalogue.status.downloading'))).toBeVisible();
  await captureScreen('explore-loading');

  failRequests();
  await expect(app.findText(t('catalogue.status.failedTitle'))).toBeVisible();
  await captureScreen('explore-failed');
});
