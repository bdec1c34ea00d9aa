import type {TFunction} from 'i18next';

import type {Mark} from '../../src/domain/subjects';
import {NO_PASS_MARKS, TYPICAL_MARKS} from '../../test/factories/marks';
import type {AppPage} from '../support/AppPage';
import {expect, test} from '../support/fixtures';

async function enterMarksAsNewLearner(app: AppPage, t: TFunction, marks: Mark[]) {
  await app.openApp({profile: null});
  await app.selectOption('Learner');
  await app.selectOption('11');
  await app.pressButton('Continue without an account');

  await app.pressCard('What can you study?');
  for (const [index, {subjectCode, percent}] of marks.entries()) {
    const subjectName = t(`subjects.${subjectCode}`);
    await app.findByRole('combobox', `Subject ${index + 1}`).selectOption({label: subjectName});
    await app.enterText(`Mark for ${subjectName}`, String(percent));
  }
}

test('a new learner goes from marks to the reasons for qualifying', async ({app, page, t}) => {
  await enterMarksAsNewLearner(app, t, TYPICAL_MARKS);
  await expect(app.findText('Your APS is 31')).toBeVisible();

  const saveButton = app.findByRole('button', /^Save and see \d+ courses$/);
  const courseCount = (await saveButton.innerText()).replace(/\D/g, '');
  await saveButton.click();
  await expect(app.findText(`You qualify for ${courseCount} courses`)).toBeVisible();

  await app.enterText('Search your courses', 'UJ law');
  await app.pressButton(/^BA \(Law\) University of Johannesburg/);

  await expect(app.findText('You qualify')).toBeVisible();
  await expect(app.findText('Minimum: 31')).toBeVisible();
  await expect(app.findByRole('img', 'Met')).toBeVisible();
  await expect(page.getByRole('img', {name: 'Not met'})).toHaveCount(0);
  await expect(app.findText('Meeting the minimum does not guarantee a place.')).toBeVisible();
});

test('a new learner without a pass finds a college course to track', async ({app, t}) => {
  await enterMarksAsNewLearner(app, t, NO_PASS_MARKS);
  await app.pressButton('Save and see your options');
  await expect(app.findText('Closest way to a pass')).toBeVisible();

  await app.pressButton('Province');
  await app.selectOption('Limpopo');
  await app.enterText('Search your courses', 'tourism');
  await app.pressCard('NC(V) Tourism');
  await expect(app.findText(/Grade 9/)).toBeVisible();
  await app.pressButton('Add to tracker');

  await expect(app.findByRole('button', /^Deadline/)).toBeVisible();
});
