import {calculateAps, getAchievementLevel} from '../../src/domain/aps';
import {saveApsResult} from '../../src/store/apsResults';
import {NO_PASS_MARKS, TYPICAL_MARKS} from '../../test/factories/marks';
import {expect, test} from '../support/fixtures';

test('calculator from empty to incomplete', async ({app, t, captureScreen}) => {
  const selectSubject = (number: number, subjectCode: string) =>
    app
      .findByRole('combobox', t('aps.calculator.subjectLabel', {number}))
      .selectOption(subjectCode);
  const enterMark = (subject: string, text: string) =>
    app.enterText(t('aps.calculator.markLabel', {subject}), text);

  await app.openApp();
  await app.pressCard(t('home.shortcuts.aps'));
  await captureScreen('aps-calculator-empty');

  await app.pressButton(t('aps.history.title'));
  await captureScreen('aps-history-empty');

  await app.pressButton(t('common.back'));
  await enterMark(t('subjects.ENG_FAL'), '100');
  await enterMark(t('subjects.MATH'), '101');
  await selectSubject(4, 'MATH_LIT');
  await selectSubject(7, 'EGD');
  await captureScreen('aps-calculator-errors');

  await enterMark(t('subjects.MATH'), '61');
  await selectSubject(4, '');
  await app.pressButton(t('aps.calculator.save'));
  await captureScreen('aps-calculator-confirm');

  await app.pressButton(t('aps.calculator.unmarked.confirm'));
  await captureScreen('aps-results-incomplete');
});

test('calculator, history and scores with marks', async ({app, t, captureScreen}) => {
  const earlierResult = {
    id: 'earlier',
    subjects: NO_PASS_MARKS.map(mark => ({...mark, level: getAchievementLevel(mark.percent)})),
    total: calculateAps(NO_PASS_MARKS).total,
    createdAt: '2026-06-30T10:00:00.000Z',
  };
  await app.openApp({marks: TYPICAL_MARKS, actions: [saveApsResult(earlierResult)]});
  await app.pressCard(t('home.shortcuts.aps'));
  await expect(app.findText(t('aps.calculator.rule'))).toBeVisible();
  await expect(app.findText(t('aps.calculator.saveAndSeeOptions'))).toBeHidden();
  await captureScreen('aps-calculator');

  await app.pressButton(t('aps.history.title'));
  await captureScreen('aps-history');

  await app.pressButton(t('common.back'));
  await app.pressCard(t('aps.universities.title'));
  await captureScreen('aps-universities');
});

test('results with many matches', async ({app, page, t, captureScreen}) => {
  await app.openApp({marks: TYPICAL_MARKS});
  await app.pressCard(t('admission.passTypes.bachelor'));
  await expect(app.findText(t('aps.improvements.guide'))).toBeVisible();
  await expect(app.findText(t('aps.improvements.loading'))).toBeHidden();
  await captureScreen('aps-results');

  // Each subject but Life Orientation has an improvement, and the best one is already shown.
  await app.pressButton(t('aps.improvements.expand', {count: 5}));
  await captureScreen('aps-results-improvements');

  await app.enterText(t('aps.results.search'), 'engineering');
  await page.getByRole('radio', {name: t('aps.groups.nearMisses.label')}).click();
  await captureScreen('aps-results-near-misses');

  await app.enterText(t('aps.results.search'), 'zzzzzz');
  await captureScreen('aps-results-no-results');
});

test('results without a match', async ({app, t, captureScreen}) => {
  await app.openApp({marks: NO_PASS_MARKS});
  await app.pressCard(t('admission.passTypes.none'));
  await expect(app.findText(t('aps.results.noMatchesTitle'))).toBeVisible();
  await expect(app.findText(t('aps.improvements.loading'))).toBeHidden();
  await captureScreen('aps-results-no-match');

  await app.pressButton(t('aps.results.editMarks'));
  await captureScreen('aps-calculator-long-names');
});
