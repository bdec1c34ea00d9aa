import {saveApplication} from '../../src/store/applications';
import {buildApplication} from '../../test/factories/applications';
import type {AppPage} from '../support/AppPage';
import {pickDate} from '../support/datePicker';
import {expect, test} from '../support/fixtures';

async function trackOpenRecord(app: AppPage): Promise<void> {
  await app.pressButton('Add to tracker');
  await app.pressButton('Save');
  await expect(app.findByRole('button', 'View in tracker')).toBeVisible();
  await app.pressButton('Back');
}

test('a new learner tracks a course, and a bursary that the advisor found', async ({app, page}) => {
  await app.openApp({profile: null});
  await app.selectOption('Learner');
  await app.selectOption('12');
  await app.pressButton('Continue without an account');

  await app.openTab('Tracker');
  await app.pressCard('Find a course');
  await page.getByRole('searchbox').fill('UJ law');
  await app.pressCard('BA (Law)');
  await trackOpenRecord(app);

  await app.openTab('Advisor');
  await app.enterText('Your question', 'Does Absa have a bursary?');
  await app.pressButton('Send');
  await app.pressCard('Absa Fellowship');
  await trackOpenRecord(app);

  await page.reload();
  await expect(app.findByRole('button', /31 Mar Absa Fellowship/)).toBeVisible();
  await expect(app.findByRole('button', /BA \(Law\) UJ · Expected date/)).toBeVisible();
});

test("a new parent follows a child's application to the offer's reply date", async ({app}) => {
  await app.openApp({profile: null});
  await app.selectOption('Parent');
  await app.enterText("Your child's name", 'Naledi');
  await app.pressButton('Continue without an account');

  await app.pressButton('Add your first application');
  await app.enterText('Title', 'Nursing college');
  await pickDate(app, /^Deadline:/, '2027-01-15');
  await app.pressButton('Save');

  await app.pressCard('Nursing college');
  for (const name of ['Start application', 'Mark as submitted', 'Mark as accepted']) {
    // A quicker press would be ignored as part of a double tap.
    await app.findByRole('button', name).click({delay: 1_000});
  }
  await app.pressButton('Edit steps');
  await app.pressButton('Add a step');
  await app.enterText('Step 1', 'Reply to the offer');
  await pickDate(app, /^Due date/, '2027-01-11');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await expect(app.findByRole('button', /Reply to the offer.*3 days/)).toBeVisible();
  await app.pressButton('See all');
  await expect(app.findByRole('heading', "Naledi's tracker")).toBeVisible();
  await expect(app.findByRole('heading', 'Accepted')).toBeVisible();
});

test('calendar days are at least 44 points apart on a 320-point phone', async ({app, page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.openApp({actions: [saveApplication(buildApplication())]});
  await app.openTab('Tracker');
  await app.selectOption('Calendar');

  const mondayBox = await app.findByRole('checkbox', '4 Jan 2027').boundingBox();
  const tuesdayBox = await app.findByRole('checkbox', '5 Jan 2027').boundingBox();

  expect(tuesdayBox!.x - mondayBox!.x).toBeGreaterThanOrEqual(44);
});
