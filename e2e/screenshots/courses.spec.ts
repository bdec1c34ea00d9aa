import {TYPICAL_MARKS} from '../../test/factories/marks';
import type {AppPage} from '../support/AppPage';
import {openExploreRecord} from '../support/exploreActions';
import {test} from '../support/fixtures';

function scrollToText(app: AppPage, text: string) {
  return app.findText(text).evaluate(element => element.scrollIntoView({block: 'center'}));
}

test('course detail with marks', async ({app, t, captureScreen}) => {
  await app.openApp({marks: TYPICAL_MARKS});
  await app.openTab(t('common.tabs.Explore'));
  for (const [screenshotName, courseName, institutionName] of [
    ['qualified', 'Diploma in Computer Science', 'Tshwane University'],
    ['short', 'Bachelor of Laws', 'University of Pretoria'],
    ['gaps', 'Computer Science', 'University of Cape Town'],
    ['selection', 'Bachelor of Medicine', 'Witwatersrand'],
  ] as const) {
    await openExploreRecord(app, t, 'course', courseName, institutionName);
    await captureScreen(`course-${screenshotName}`);
    await app.pressButton(t('common.back'));
  }
});

test('course detail with overlapping subject groups', async ({app, t, captureScreen}) => {
  await app.openApp({marks: TYPICAL_MARKS});
  await app.openTab(t('common.tabs.Explore'));
  for (const [screenshotName, courseName, institutionName] of [
    ['any-two', 'Bachelor of Commerce in Tourism', 'University of Venda'],
    ['two-minimums', 'Forensic Accountancy', 'North-West University'],
    ['unconfirmed', 'Bachelor of Commerce in Accounting', 'Sol Plaatje'],
  ] as const) {
    await openExploreRecord(app, t, 'course', courseName, institutionName);
    await scrollToText(app, t('courses.requirements.actual'));
    await captureScreen(`course-${screenshotName}`);
    await app.pressButton(t('compare.title'));
    // The toast's action also dismisses it, so that it covers no later capture.
    await app.pressButton(t('compare.view'));
    await app.pressButton(t('common.back'));
    await app.pressButton(t('common.back'));
  }
  await captureScreen('explore-unconfirmed');
  await app.pressButton(t('compare.titleWithCount', {courseCount: 3}));
  await scrollToText(app, t('compare.rows.score'));
  await captureScreen('compare-overlapping-groups');
});

test('course detail without marks', async ({app, t, captureScreen}) => {
  await app.openApp();
  await app.openTab(t('common.tabs.Explore'));
  await openExploreRecord(app, t, 'course', 'Bachelor of Nursing', 'Durban University');
  await captureScreen('course-no-marks');
  await scrollToText(app, t('courses.application.website'));
  await captureScreen('course-application');
  await app.pressButton(t('common.back'));

  await openExploreRecord(app, t, 'course', 'Civil Engineering N4');
  await captureScreen('course-tvet');
  await scrollToText(app, t('courses.bursaries'));
  await captureScreen('course-related');
});

test('institution detail', async ({app, t, captureScreen}) => {
  await app.openApp({marks: TYPICAL_MARKS});
  await app.openTab(t('common.tabs.Explore'));
  await openExploreRecord(app, t, 'institution', 'AAA School of Advertising');
  await captureScreen('institution-private');
  await app.pressButton(t('common.back'));

  await openExploreRecord(app, t, 'institution', 'University of the Witwatersrand');
  await captureScreen('institution-university');
  await scrollToText(app, t('courses.institution.guide'));
  await captureScreen('institution-guide');
  await app.pressCard(t('courses.institution.score'));
  await captureScreen('institution-course-list');
});
