import {buildReflectionAction} from '../../test/factories/guidance';
import {expect, test} from '../support/fixtures';

test('reflection introduction and step', async ({app, t, captureScreen}) => {
  await app.openApp();
  await app.pressButton(t('home.shortcuts.reflection'));
  await captureScreen('reflection-introduction');
  await app.pressButton(t('reflection.introduction.start'));
  await captureScreen('reflection-step');
  await app.pressButton(t('reflection.step.next'));
  await app.enterText(t('reflection.step.answer'), 'I keep the books. '.repeat(280));
  await app.findText(t('reflection.step.tooLong', {count: 39})).scrollIntoViewIfNeeded();
  await captureScreen('reflection-step-too-long');
});

test('reflection review', async ({app, t, captureScreen}) => {
  await app.openApp({
    profile: {role: 'professional', grade: null},
    actions: [
      buildReflectionAction({step1: t('reflection.steps.step1.example')}, '2026-06-10T10:00:00Z'),
      buildReflectionAction({
        step1: t('reflection.steps.step1.example'),
        step2: t('reflection.steps.step2.example'),
        step4: t('reflection.steps.step4.example'),
      }),
    ],
  });
  await app.pressButton(t('home.shortcuts.reflection'));
  await expect(app.findText(t('reflection.nextSteps.guides'))).toBeVisible();
  await captureScreen('reflection-review');
  await app.findText(t('reflection.review.others')).evaluate(element => element.scrollIntoView());
  await captureScreen('reflection-review-next-steps');
  await app.pressButton(t('reflection.review.delete'));
  await captureScreen('reflection-delete');
});
