import {saveSubjectChoice} from '../../src/store/subjectChoice';
import {buildChosenSubjects} from '../../test/factories/guidance';
import {expect, test} from '../support/fixtures';
import {scrollToHeading} from '../support/search';

test('subject choice from subjects', async ({app, t, captureScreen}) => {
  await app.openApp({profile: {grade: 9}});
  await app.pressButton(t('home.shortcuts.subjectChoice'));
  await expect(app.findText(t('subjectChoice.form.languages'))).toBeVisible();
  await captureScreen('subjectChoice-empty');
  await app.pressCard(t('subjectChoice.form.homeLanguagePlaceholder'));
  await app.selectOption(t('subjects.ZUL_HL'));
  await app.selectOption(t('subjectChoice.form.mathematicsNames.MATH_LIT'));
  for (const code of ['LIFE_SCI', 'GEOG', 'HIST'] as const) {
    await app.findByRole('checkbox', t(`subjects.${code}`)).click();
  }
  await captureScreen('subjectChoice-chosen');
  await app.findText(t('catalogue.fields.health')).click();
  await app
    .findText(t('catalogue.fields.health'))
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await captureScreen('subjectChoice-fields');
  await app.findText(t('subjectChoice.explanations.tvetAfterGrade9.link')).scrollIntoViewIfNeeded();
  await captureScreen('subjectChoice-explanations');
});

test('subject choice from a career', async ({app, t, captureScreen}) => {
  await app.openApp({actions: [saveSubjectChoice(buildChosenSubjects())]});
  await app.pressButton(t('home.shortcuts.subjectChoice'));
  await app.selectOption(t('subjectChoice.direction.target'));
  await expect(app.findText(t('subjectChoice.target.title'))).toBeVisible();
  await captureScreen('subjectChoice-target-empty');
  await app.pressCard(t('subjectChoice.target.careerPlaceholder'));
  await app.enterText(t('subjectChoice.target.search'), 'civil');
  await captureScreen('subjectChoice-target-search');
  await app.pressButton('Civil Engineer');
  await captureScreen('subjectChoice-target-career');
  await app.pressButton(t('subjectChoice.target.edit'));
  await scrollToHeading(app, t('subjectChoice.form.electives'));
  await captureScreen('subjectChoice-target-summary');
  await app.findText(t('subjectChoice.swap.apply')).scrollIntoViewIfNeeded();
  await captureScreen('subjectChoice-swap');
  await app.selectOption(t('subjectChoice.direction.target'));
  await app.pressCard('Civil Engineer');
  await app.enterText(t('subjectChoice.target.search'), 'plumber');
  await app.pressButton('Plumber');
  await captureScreen('subjectChoice-target-trade');
});

test('subject choice with science subjects, then from a field', async ({app, t, captureScreen}) => {
  const choice = buildChosenSubjects({mathematics: 'MATH', electives: ['PHYS_SCI', 'LIFE_SCI']});
  await app.openApp({actions: [saveSubjectChoice(choice)]});
  await app.pressButton(t('home.shortcuts.subjectChoice'));
  await expect(app.findText(t('subjectChoice.results.remaining', {count: 1}))).toBeVisible();
  await captureScreen('subjectChoice-partial');
  await app.pressButton(t('subjectChoice.form.more'));
  await captureScreen('subjectChoice-more');
  await app.selectOption(t('subjects.ACC'));
  await app.findText(t('subjectChoice.swap.minorTitle')).scrollIntoViewIfNeeded();
  await captureScreen('subjectChoice-science');
  await app.selectOption(t('subjectChoice.direction.target'));
  await app.pressCard(t('subjectChoice.target.fieldPlaceholder'));
  await app.selectOption(t('catalogue.fields.education'));
  await captureScreen('subjectChoice-target-field');
});
