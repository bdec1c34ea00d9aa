import {test} from '../support/fixtures';
import {openSearchResult, scrollToHeading} from '../support/search';

test('guide', async ({app, t, captureScreen}) => {
  await app.openApp();
  await openSearchResult(app, t, 'Spot a bogus college');
  await captureScreen('guide-reader');
  await app.findText(t('guides.table.open')).scrollIntoViewIfNeeded();
  await captureScreen('guide-table-card');
  await scrollToHeading(app, t('guides.related'));
  await captureScreen('guide-related');
});

test('guide table', async ({app, t, captureScreen}) => {
  await app.openApp();
  await openSearchResult(app, t, 'NC(V), N4 to N6 or an occupational certificate?');
  await app.pressCard(t('guides.table.open'));
  await captureScreen('guide-table');
});
