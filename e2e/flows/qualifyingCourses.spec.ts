import {TYPICAL_MARKS} from '../../test/factories/marks';
import {expect, test} from '../support/fixtures';

test('a new learner goes from marks to the reasons for qualifying', async ({app, page, t}) => {
  await app.openApp({profile: null});
  await app.selectOption('Learner');
  await app.selectOption('11');
  await app.pressButton('Continue without an account');

  await app.pressCard('What can you study?');
  for (const [index, {subjectCode, percent}] of TYPICAL_MARKS.entries()) {
    const subjectName = t(`subjects.${subjectCode}`);
    await app.findByRole('combobox', `Subject ${index + 1}`).selectOption({label: subjectName});
    await app.enterText(`Mark for ${subjectName}`, String(percent));
  }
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
