import {getItemCode, ITEM_COUNT} from '../../src/domain/assessment';
import type {AppPage} from '../support/AppPage';
import {expect, test} from '../support/fixtures';

async function completeOnboarding(app: AppPage, ...options: string[]): Promise<void> {
  await app.openApp({profile: null});
  for (const option of options) {
    await app.selectOption(option);
  }
  await app.pressButton('Continue without an account');
}

async function completeReflection(app: AppPage): Promise<void> {
  await app.pressButton('Reflection');
  await app.pressButton('Start reflecting');
  for (const label of ['Next', 'Next', 'Next', 'Next', 'Finish']) {
    await app.enterText('Your answer', 'I want to study further.');
    await app.pressButton(label);
  }
  await expect(app.findText('5 of 5 steps answered')).toBeVisible();
}

async function reopenReflection(app: AppPage): Promise<void> {
  await app.openTab('Home');
  await app.pressButton('Reflection');
}

test('a Grade 9 learner goes from interests to a career and its subjects', async ({app}) => {
  await completeOnboarding(app, 'Learner', '9');
  await app.pressButton('Discover You');
  await app.pressButton('Start');
  for (let index = 0; index < ITEM_COUNT; index++) {
    await expect(app.findText(`Question ${index + 1} of ${ITEM_COUNT}`)).toBeVisible();
    await app.selectOption(
      'RIC'.includes(getItemCode(index)) ? /love|Just like|dream/ : 'Not sure',
    );
  }

  await app.pressCard('Engineer');
  await app.pressButton('See which subjects to choose');
  await app.pressButton('Choose my subjects');
  await app.pressCard('Choose your home language');
  await app.selectOption('isiZulu Home Language');
  await app.selectOption('Maths Lit');
  for (const subject of ['Physical Sciences', 'Life Sciences', 'Accounting']) {
    await app.findByRole('checkbox', subject).click();
  }
  await app.pressButton('Make this swap');
  await expect(app.findText('No swap makes a big difference')).toBeVisible();
  await expect(app.findText(/^University courses open: (\d+) of \1$/)).toBeVisible();
});

test('a graduate goes from a reflection to study options and funding', async ({app}) => {
  await completeOnboarding(app, 'Graduate');
  await completeReflection(app);

  await app.pressButton('TVET colleges');
  await expect(app.findText('Boland TVET College')).toBeVisible();

  await reopenReflection(app);
  await app.pressButton('Postgraduate study');
  await expect(app.findText(/ · Postgraduate$/)).toBeVisible();

  await reopenReflection(app);
  await app.pressButton('Find funding');
  await app.pressButton('Study level');
  await app.selectOption('Postgraduate');
  await app.enterText('Search bursaries and funders', 'NRF');
  await app.pressCard('NRF');
  await expect(app.findByRole('heading', 'What it covers')).toBeVisible();
});

test('a professional goes from a reflection to MBA schools and study abroad', async ({app}) => {
  await completeOnboarding(app, 'Professional');
  await completeReflection(app);

  await app.pressButton('Study abroad');
  await expect(app.findText('53 institutions')).toBeVisible();

  await reopenReflection(app);
  await app.pressButton('MBA schools');
  await app.enterText('Search institutions', 'Gordon');
  await app.pressCard('Gordon Institute');
  await expect(app.findByRole('heading', /^Gordon Institute/)).toBeVisible();
});
