import {LANGUAGE_NAMES} from '../../src/i18n';
import {test} from '../support/fixtures';

test('onboarding', async ({app, language, t, captureScreen}) => {
  await app.openApp({profile: null});
  await app.pressButton(t('onboarding.language', {lng: 'en', name: LANGUAGE_NAMES.en}));
  await captureScreen('onboarding-language');

  await app.selectOption(LANGUAGE_NAMES[language]);
  await app.pressButton(t('onboarding.continue'));
  await captureScreen('onboarding-role-missing');

  await app.selectOption(t('common.roles.learner'));
  await app.selectOption('11');
  await captureScreen('onboarding-learner');

  await app.selectOption(t('common.roles.parent'));
  await captureScreen('onboarding-parent');
});
