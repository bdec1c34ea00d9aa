import {buildRunAction} from '../../test/factories/guidance';
import {expect, test} from '../support/fixtures';

const ANSWERS_BY_CODE = [4, 5, 2, 2, 1, 3];

test('assessment introduction and first question', async ({app, t, captureScreen}) => {
  await app.openApp();
  await app.pressButton(t('home.shortcuts.assessment'));
  await captureScreen('assessment-introduction');
  await app.pressButton(t('assessment.introduction.start'));
  await app.findByRole('radio', t('assessment.answers.interest.4')).dblclick({delay: 40});
  await expect(app.findText(t('assessment.items.riverWater'))).toBeVisible();
  await captureScreen('assessment-question');
  await app.pressButton(t('assessment.question.previous'));
  await captureScreen('assessment-question-answered');
  await app.pressButton(t('assessment.question.finishLater'));
  await captureScreen('assessment-resume');
});

test('assessment results', async ({app, t, captureScreen}) => {
  await app.openApp({actions: [buildRunAction(ANSWERS_BY_CODE, 29)]});
  await app.pressButton(t('home.shortcuts.assessment'));
  await app.pressButton(t('assessment.resume.continue', {number: 30}));
  await app.selectOption(t('assessment.answers.aspiration.4'));
  const matchesHeading = app.findText(t('assessment.results.matches', {count: 10}));
  await expect(matchesHeading).toBeVisible();
  await captureScreen('assessment-results');
  await matchesHeading.evaluate(element => element.scrollIntoView());
  await captureScreen('assessment-results-careers');
  await app.findText(t('assessment.results.licence')).scrollIntoViewIfNeeded();
  await captureScreen('assessment-results-credit');
});

test('assessment with equal scores, then a retake', async ({app, t, captureScreen}) => {
  await app.openApp({actions: [buildRunAction([3, 3, 3, 3, 3, 3])]});
  await app.pressButton(t('home.shortcuts.assessment'));
  await captureScreen('assessment-results-equal');
  await app.pressButton(t('assessment.results.retake'));
  await app.selectOption(t('assessment.answers.interest.5'));
  await app.pressButton(t('assessment.question.finishLater'));
  await expect(app.findText(t('assessment.resume.retakeMessage'))).toBeVisible();
  await captureScreen('assessment-retake');
});

test('assessment with a tie and a failed catalogue download', async ({app, t, captureScreen}) => {
  await app.page.route(
    url => url.pathname.endsWith('/catalogue'),
    route => route.abort(),
  );
  await app.openApp({actions: [buildRunAction([1, 3, 4, 5, 3, 1])]});
  await app.pressButton(t('home.shortcuts.assessment'));
  await app.setOnline(false);
  await app.findText(t('catalogue.status.offlineMessage')).scrollIntoViewIfNeeded();
  await captureScreen('assessment-results-offline');
});
