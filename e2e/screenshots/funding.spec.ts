import {expect, test} from '../support/fixtures';
import {openSearchResult, scrollToHeading} from '../support/search';

test('funding list', async ({app, t, captureScreen}) => {
  await app.openApp();
  await app.openTab(t('common.tabs.Funding'));
  await expect(app.findText('NSFAS Bursary')).toBeVisible();
  await captureScreen('funding-list');

  await app.pressButton(t('funding.filters.field'));
  await captureScreen('funding-field-sheet');
  await app.selectOption(t('catalogue.fields.engineering'));
  await expect(app.findText(t('funding.sections.mayBeOpen.title'))).toBeVisible();
  await captureScreen('funding-may-be-open');

  await app.findByRole('checkbox', t('funding.filters.closingSoon')).click();
  await captureScreen('funding-no-results');

  await app.pressButton(t('common.clearFilters'));
  await app.enterText(t('funding.search'), 'capitec');
  await captureScreen('funding-closed');

  await app.pressButton(t('common.clearSearch'));
  await app.setOnline(false);
  await expect(app.findText(t('funding.sections.current.title'))).toBeVisible();
  await captureScreen('funding-offline');
});

test('featured bursary', async ({app, t, captureScreen}) => {
  await app.openApp();
  await openSearchResult(app, t, 'NSFAS Bursary');
  await captureScreen('bursary-featured');
  await scrollToHeading(app, t('funding.detail.eligibility'));
  await captureScreen('bursary-featured-end');
});

for (const [name, title] of [
  ['open', 'Funza Lushaka Bursary (new applicants)'],
  ['undated', 'Limpopo Department of Health Bursary'],
] as const) {
  test(`${name} bursary`, async ({app, t, captureScreen}) => {
    await app.openApp();
    await openSearchResult(app, t, title);
    await captureScreen(`bursary-${name}`);
    await app
      .findText(new RegExp(`^${t('catalogue.source', {note: ''})}`))
      .scrollIntoViewIfNeeded();
    await captureScreen(`bursary-${name}-source`);
  });
}
