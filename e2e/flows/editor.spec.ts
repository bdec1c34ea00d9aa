import {fetchCatalogue} from '../../src/api/catalogue';
import {fetchRecord, fetchRecordPage, updateRecord} from '../../src/api/editor';
import {saveApplication} from '../../src/store/applications';
import {buildApplication} from '../../test/factories/applications';
import {
  buildBursary,
  buildCareer,
  buildCourse,
  buildInstitution,
} from '../../test/factories/catalogue';
import {AppPage} from '../support/AppPage';
import {createSignedInClient, publishRecord, test, TITLE_PREFIX} from '../support/EditorPage';
import {expect} from '../support/fixtures';
import {EDITOR_EMAIL, submitSignIn} from '../support/signIn';

const sourceNote = '2028 prospectus';

test("check 11: a university's new closing date reaches a learner's open tracker", async ({
  app,
  editor,
  editorClient,
  browser,
}) => {
  const name = `${TITLE_PREFIX} University`;
  const closesOn = '2027-09-30';
  const university = await publishRecord(
    editorClient,
    'institution',
    buildInstitution({name, closesOn}),
  );
  const course = await publishRecord(
    editorClient,
    'course',
    buildCourse({institutionId: university.id}),
  );
  const application = buildApplication({
    kind: 'course',
    refId: course.id,
    deadline: closesOn,
    catalogueClosesOn: closesOn,
  });
  const learnerApp = new AppPage(await browser.newPage());
  const download = learnerApp.page.waitForResponse('**/api/catalogue');
  await learnerApp.openApp({actions: [saveApplication(application)]});
  await (await download).finished();
  await learnerApp.openTab(/Tracker/);
  await expect(learnerApp.findText(application.title)).toBeVisible();
  await editor.openConsole();
  await editor.openRecord('institution', name);
  await expect(learnerApp.findText('Date changed')).toBeHidden();

  await editor.pickDate('closesOn', '2027-09-15');
  await app.pressButton('Save');

  await expect(learnerApp.findText('Date changed')).toBeVisible();
  await expect(learnerApp.findText(/^Now closes 15 Sep/)).toBeVisible();
  await expect(learnerApp.findByRole('button', /^Use new date/)).toBeVisible();
  await learnerApp.page.close();
});

test("check 12: a learner's write to careers is refused", async ({request, editorClient}) => {
  const career = await publishRecord(
    editorClient,
    'career',
    buildCareer({title: `${TITLE_PREFIX} ranger`}),
  );
  const learnerClient = await createSignedInClient(request, 'editor-flow-learner@example.com');

  const write = updateRecord(learnerClient, 'career', career, {...career.fields, demand: 'low'});

  await expect(write).rejects.toMatchObject({code: 'forbidden'});
  expect(await fetchRecord(editorClient, 'career', career.id)).toEqual(career);
});

test("an editor signs in on a fresh install and enters next year's dates", async ({
  app,
  editor,
  editorClient,
}) => {
  const title = `${TITLE_PREFIX} Teaching Bursary`;
  await publishRecord(
    editorClient,
    'bursary',
    buildBursary({title, opensOn: '2025-04-01', closesOn: '2025-08-31'}),
  );
  await app.openApp({profile: null});
  await app.selectOption('Professional');
  await app.pressButton('Sign in to back up your plan');
  await submitSignIn(app, EDITOR_EMAIL);
  await app.pressButton('Settings');
  await app.pressCard('Editor console');
  await app.pressButton('Review');
  await app.selectOption(/^Bursaries/);
  await app.enterText('Search by name', title);
  await app.pressCard(title);

  await editor.pickDate('opensOn', '2027-04-01');
  await editor.pickDate('closesOn', '2027-08-31');
  await app.pressButton('Save');
  await expect(app.findText('Saved')).toBeVisible();

  const {bursaries} = await fetchCatalogue(editorClient);
  expect(bursaries.find(record => record.title === title)).toMatchObject({
    opensOn: '2027-04-01',
    closesOn: '2027-08-31',
  });
});

test.describe('in the console', () => {
  test.beforeEach(({editor}) => editor.openConsole());

  test('a retry after a lost response creates no second draft', async ({
    app,
    page,
    editor,
    editorClient,
  }) => {
    const title = `${TITLE_PREFIX} Retry Bursary`;
    await editor.openNewRecord('bursary');
    await editor.enterFields({
      title,
      funder: 'Karoo Trust',
      documents: 'ID copy\nResults',
      sourceNote,
    });
    await app.findByRole('checkbox', 'Science').click();
    await page.route('**/editor/bursaries', route => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await app.pressButton('Save draft');
    await expect(app.findText('Not saved yet')).toBeVisible();

    await editor.saveAndPublish();

    expect((await fetchRecordPage(editorClient, 'bursary', {search: title})).total).toBe(1);
  });

  test("the server's first field error is scrolled into view", async ({
    app,
    editor,
    editorClient,
  }) => {
    const title = `${TITLE_PREFIX} geologist`;
    await publishRecord(editorClient, 'career', buildCareer({title, salaryMinZar: 20_000}));
    await editor.openRecord('career', title);

    await editor.enterFields({salaryMaxZar: '10 000', sourceNote});
    await app.pressButton('Save');

    await expect(app.findText("This can't be less than the lowest salary.")).toBeInViewport();
  });

  test('an import changes a date', async ({app, editor, editorClient}) => {
    const bursary = await publishRecord(
      editorClient,
      'bursary',
      buildBursary({title: `${TITLE_PREFIX} Import Bursary`}),
    );
    await app.selectOption('Bursaries');
    await app.pressButton('Import and export');

    await editor.chooseFile('dates.csv', `Key;Closes_On\n${bursary.key};31/08/2027\n`);
    await expect(app.findText('31 Aug 2027')).toBeVisible();
    await app.pressButton('Apply changes');
    await expect(app.findText('Import finished')).toBeVisible();

    const {fields} = await fetchRecord(editorClient, 'bursary', bursary.id);
    expect(fields).toEqual({...bursary.fields, closesOn: '2027-08-31'});
  });
});
