import {saveApplication} from '../../src/store/applications';
import {buildApplication} from '../../test/factories/applications';
import {AppPage} from '../support/AppPage';
import {expect, test} from '../support/fixtures';
import {generateEmail, getSignedInOptions, readSignInCode} from '../support/signIn';

async function submitSignIn(phone: AppPage, email: string): Promise<void> {
  await phone.enterText('Email address', email);
  await phone.page.getByRole('checkbox').click();
  await phone.pressButton('Email me a code');
  await expect(phone.findText('Check your email')).toBeVisible();
  await phone.enterText('6-digit code', await readSignInCode(phone.page.request, email));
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

test('deleting the account signs out its other phone', async ({app, browser, request}) => {
  const options = await getSignedInOptions(request, generateEmail());
  await app.openApp(options);
  await app.pressButton('Settings');
  await app.pressCard('Delete account');
  await app.pressButton('Delete my account');
  await expect(app.findText('Your plan has no backup')).toBeVisible();

  const otherPhone = new AppPage(await browser.newPage());
  await otherPhone.openApp(options);

  await expect(otherPhone.findText("You've been signed out")).toBeVisible();
  await otherPhone.page.close();
});
