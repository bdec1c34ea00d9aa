import {test} from '../support/fixtures';

test('onboarding', async ({app, t, captureScreen}) => {
  await app.openApp({profile: null});
  await app.pressButton(t('onboarding.continue'));
  await captureScreen('onboarding-role-missing');

  await app.selectOption(t('common.roles.learner'));
  await app.selectOption('11');
  await captureScreen('onboarding-learner');

  await app.selectOption(t('common.roles.parent'));
  await captureScreen('onboarding-parent');
});
