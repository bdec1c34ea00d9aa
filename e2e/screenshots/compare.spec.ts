import {TYPICAL_MARKS} from '../../test/factories/marks';
import {openExploreRecord} from '../support/exploreActions';
import {test} from '../support/fixtures';

test('compare with marks', async ({app, t, captureScreen}) => {
  await app.openApp({marks: TYPICAL_MARKS});
  await app.openTab(t('common.tabs.Explore'));
  for (const institutionName of [
    'Witwatersrand',
    'University of Johannesburg',
    'Tshwane University',
  ]) {
    await openExploreRecord(app, t, 'course', 'Computer Science', institutionName);
    await app.pressButton(t('compare.title'));
    await app.pressButton(t('common.back'));
  }
  await app.pressButton(t('compare.view'));
  await captureScreen('compare-three');
  await app.findText(t('courses.requirements.noGuarantee')).scrollIntoViewIfNeeded();
  await captureScreen('compare-three-end');
});

test('compare without marks', async ({app, t, captureScreen}) => {
  await app.openApp();
  await app.openTab(t('common.tabs.Explore'));
  await app.pressButton(t('compare.title'));
  await captureScreen('compare-empty');

  await app.pressButton(t('compare.empty.action'));
  await openExploreRecord(app, t, 'course', 'Bachelor of Nursing', 'Durban University');
  await app.pressButton(t('compare.title'));
  await app.pressButton(t('compare.view'));
  await captureScreen('compare-one');
});
