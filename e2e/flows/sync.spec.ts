import {USER_KEY_PREFIX} from '../../dev/preview/storageKeys';
import {loadUserData} from '../../src/services/storage/userDataStorage';
import {createAppStore} from '../../src/store';
import {saveApplication} from '../../src/store/applications';
import {selectRowStates} from '../../src/store/syncChanges';
import {buildApplication} from '../../test/factories/applications';
import {InMemoryStorage} from '../../test/fakes/InMemoryStorage';
import {AppPage} from '../support/AppPage';
import {pickDate} from '../support/datePicker';
import {expect, test} from '../support/fixtures';
import {openSearchResult} from '../support/search';
import {generateEmail, submitSignIn} from '../support/signIn';

async function loadStoredRows(phone: AppPage): Promise<Record<string, object[]>> {
  const entries = await phone.page.evaluate(() => Object.entries(localStorage));
  const storage = new InMemoryStorage();
  entries.forEach(([key, value]) => storage.values.set(key.replace(USER_KEY_PREFIX, ''), value));
  const rowStates = selectRowStates(createAppStore(await loadUserData(storage)).getState());
  return Object.fromEntries(
    Object.entries(rowStates).map(([kind, {rowsById}]) => [kind, Object.values(rowsById)]),
  );
}

async function renameApplication(phone: AppPage, title: string, newTitle: string): Promise<void> {
  await phone.findText(title).click();
  await phone.pressButton('Edit');
  await phone.enterText('Title', newTitle);
  await phone.pressButton('Save');
  await expect(phone.findText('Edit application')).toBeHidden();
  await phone.pressButton('Back');
}

async function deleteApplication(phone: AppPage, title: string): Promise<void> {
  await phone.findText(title).click();
  await phone.pressButton('Delete application');
  await phone.pressButton('Delete');
}

async function reconnectAndSync(phone: AppPage): Promise<void> {
  await phone.setOnline(false);
  await Promise.all([phone.page.waitForResponse('**/api/sync'), phone.setOnline(true)]);
}

test('a row of each kind, made on its own screen, reaches a second phone', async ({
  app,
  page,
  browser,
  t,
}) => {
  const email = generateEmail();
  const secondPhone = new AppPage(await browser.newPage());

  // Each reload returns to Home.
  await test.step('a guest creates the rows', async () => {
    await app.openApp({profile: null});
    await app.selectOption('Learner');
    await app.selectOption('12');
    await app.pressButton(t('onboarding.continue'));

    await app.pressCard(t('home.shortcuts.aps'));
    await app.enterText(t('aps.calculator.markLabel', {subject: t('subjects.MATH')}), '68');
    await app.pressButton(t('aps.calculator.save'));
    await app.pressButton(t('aps.calculator.unmarked.confirm'));
    await page.reload();

    await app.pressButton(t('home.shortcuts.assessment'));
    await app.pressButton(t('assessment.introduction.start'));
    await app.selectOption(t('assessment.answers.interest.4'));
    await app.pressButton(t('assessment.question.finishLater'));
    await page.reload();

    await app.pressButton(t('home.shortcuts.reflection'));
    await app.pressButton(t('reflection.introduction.start'));
    await app.enterText(t('reflection.step.answer'), 'I repair radios.');
    await app.pressButton(t('reflection.step.next'));
    await page.reload();

    await openSearchResult(app, t, 'BCom (Actuarial Science)');
    await app.pressButton(/^Save BCom/);
    await app.pressButton(t('tracker.track.add'));
    await pickDate(app, /^Deadline/, '2027-07-31');
    await app.pressButton(t('common.save'));
    await expect(app.findText(t('tracker.form.added'))).toBeVisible();
    await page.reload();
  });

  await test.step('both phones sign in', async () => {
    await app.pressButton('Settings');
    await app.pressButton('Sign in');
    await submitSignIn(app, email);
    await expect(app.findText('Your plan is backed up')).toBeVisible();

    await secondPhone.openApp({profile: null});
    await secondPhone.pressButton('Sign in to back up your plan');
    await submitSignIn(secondPhone, email);
  });

  const expectedRows = await loadStoredRows(app);
  expect(Object.values(expectedRows).map(rows => rows.length)).toEqual([1, 1, 1, 1, 1, 1]);
  await expect.poll(() => loadStoredRows(secondPhone)).toEqual(expectedRows);
  await secondPhone.page.close();
});

test('two phones converge after an offline edit, a conflict and a delete', async ({
  app: firstPhone,
  browser,
}) => {
  const email = generateEmail();
  const secondPhone = new AppPage(await browser.newPage());
  const phones = [firstPhone, secondPhone];

  await test.step('a guest signs in, and the plan reaches a second phone', async () => {
    const titles = ['Residence', 'NSFAS', 'Learnership'];
    await firstPhone.openApp({
      actions: titles.map(title => saveApplication(buildApplication({title}))),
      now: new Date().toISOString(),
    });
    await firstPhone.pressButton('Settings');
    await firstPhone.pressButton('Sign in');
    await submitSignIn(firstPhone, email);
    await expect(firstPhone.findText('Your plan is backed up')).toBeVisible();
    await firstPhone.pressButton('Back');

    await secondPhone.openApp({profile: null, now: new Date().toISOString()});
    await secondPhone.pressButton('Sign in to back up your plan');
    await submitSignIn(secondPhone, email);
  });

  await test.step('both phones make changes offline', async () => {
    for (const phone of phones) {
      await phone.openTab('Tracker');
      await phone.setOnline(false);
    }
    await renameApplication(firstPhone, 'Residence', 'Residence at UJ');
    await renameApplication(firstPhone, 'NSFAS', 'NSFAS, earlier edit');
    await renameApplication(firstPhone, 'Learnership', 'Learnership, earlier edit');
    await secondPhone.page.clock.setSystemTime(Date.now() + 60_000);
    await renameApplication(secondPhone, 'NSFAS', 'NSFAS, later edit');
    await deleteApplication(secondPhone, 'Learnership');
  });

  await test.step('the earlier edits reach the server last', async () => {
    await reconnectAndSync(secondPhone);
    await reconnectAndSync(firstPhone);
    await reconnectAndSync(secondPhone);
  });

  for (const phone of phones) {
    await expect(phone.findText('Residence at UJ')).toBeVisible();
    await expect(phone.findText('NSFAS, later edit')).toBeVisible();
    await expect(phone.findText(/Learnership|earlier edit/)).toBeHidden();
  }
  await secondPhone.page.close();
});

test('a guest only downloads the catalogue', async ({app, page}) => {
  const apiCalls = new Set<string>();
  page.on('request', request => {
    const {pathname} = new URL(request.url());
    if (['xhr', 'fetch', 'ping'].includes(request.resourceType())) {
      apiCalls.add(`${request.method()} ${pathname}`);
    }
  });

  await app.openApp({profile: null});
  await app.selectOption('Parent');
  await app.enterText("Your child's name", 'Naledi');
  await app.pressButton('Continue without an account');
  await app.setOnline(false);
  await app.setOnline(true);
  await page.reload({waitUntil: 'networkidle'});

  await expect(app.findText("Parent · Naledi's plan")).toBeVisible();
  expect([...apiCalls]).toEqual(['GET /api/catalogue']);
});
