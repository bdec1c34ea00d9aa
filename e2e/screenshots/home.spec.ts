import {expect, test} from '../support/fixtures';
import {TYPICAL_MARKS} from '../support/marks';

test('home without marks', async ({app, t, captureScreen}) => {
  await app.openApp();
  await expect(app.findText(t('home.aps.promptTitle'))).toBeVisible();
  await captureScreen('home-empty');
});

test('home with marks', async ({app, t, captureScreen}) => {
  await app.openApp({marks: TYPICAL_MARKS});
  await expect(app.findText(t('home.search'))).toBeVisible();
  await expect(app.findText(t('home.aps.seeOptions'))).toBeHidden();
  await captureScreen('home-marks');
});

test('home for a professional', async ({app, t, captureScreen}) => {
  await app.openApp({profile: {role: 'professional', grade: null}});
  await expect(app.findText(t('home.reflection.promptTitle'))).toBeVisible();
  await captureScreen('home-professional');
});
