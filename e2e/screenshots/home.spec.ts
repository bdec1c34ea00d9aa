import {saveApplication} from '../../src/store/applications';
import {buildApplication} from '../../test/factories/applications';
import {TYPICAL_MARKS} from '../../test/factories/marks';
import {buildTypicalApplications} from '../support/applications';
import {expect, test} from '../support/fixtures';

test('home without marks', async ({app, t, captureScreen}) => {
  await app.openApp();
  await expect(app.findText(t('home.aps.promptTitle'))).toBeVisible();
  await captureScreen('home-empty');
});

test('home with marks and deadlines', async ({app, page, t, captureScreen}) => {
  const applications = await buildTypicalApplications(page);
  await app.openApp({marks: TYPICAL_MARKS, actions: applications.map(saveApplication)});
  await expect(app.findText(t('home.search'))).toBeVisible();
  await expect(app.findText(t('home.aps.seeOptions'))).toBeHidden();
  await captureScreen('home-marks');
});

test('home for a professional', async ({app, t, captureScreen}) => {
  await app.openApp({
    profile: {role: 'professional', grade: null},
    actions: [saveApplication(buildApplication({status: 'submitted'}))],
  });
  await expect(app.findText(t('home.reflection.promptTitle'))).toBeVisible();
  await captureScreen('home-professional');
});

test('home for a parent with an overdue application', async ({app, t, captureScreen}) => {
  await app.openApp({
    profile: {role: 'parent', grade: null, childName: 'Naledi'},
    actions: [buildApplication({deadline: '2027-01-04'}), buildApplication()].map(saveApplication),
  });
  await expect(app.findText(t('home.deadlines.overdue', {count: 1}))).toBeVisible();
  await captureScreen('home-overdue');
});
