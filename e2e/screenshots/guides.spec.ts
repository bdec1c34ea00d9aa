import {test} from '../support/fixtures';
import {openSearchResult, scrollToHeading} from '../support/search';

test('guide', async ({app, t, captureScreen}) => {
  await app.openApp();
  await openSearchResult(app, t, 'Spot a bogus college');
  await captureScreen('guide-reader');
  await app.findText(t('guides.table.expand')).scrollIntoViewIfNeeded();
  await captureScreen('guide-table-two-columns');
  await scrollToHeading(app, t('guides.related'));
  await captureScreen('guide-related');
});

test('guide table', async ({app, t, captureScreen}) => {
  await app.openApp();
  await openSearchResult(app, t, 'NC(V), N4 to N6 or an occupational certificate?');
  // Three columns show in the text at 390 points, and as a card at 320.
  const openControl = app
    .findText(t('guides.table.expand'))
    .or(app.findText(t('guides.table.open')));
  await openControl.scrollIntoViewIfNeeded();
  await captureScreen('guide-table-three-columns');
  await openControl.click();
  await captureScreen('guide-table');
});
