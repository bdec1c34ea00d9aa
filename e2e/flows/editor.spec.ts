import {fetchCatalogue, getAttachmentUrl} from '../../src/api/catalogue';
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

  test('an editor publishes an institution', async ({editor, editorClient}) => {
    const name = `${TITLE_PREFIX} TVET College`;
    await editor.openNewRecord('institution');

    await editor.enterFields({
      name,
      applicationFeeZar: 'R250',
      guide: 'Apply **early**.',
      sourceNote,
    });
    await editor.selectValue('type', 'TVET college');
    await editor.saveAndPublish();

    const {institutions} = await fetchCatalogue(editorClient);
    expect(institutions.find(record => record.name === name)).toMatchObject({
      type: 'tvet',
      applicationFeeZar: 250,
      guide: expect.stringContaining('<strong>early</strong>'),
    });
  });

  test('an editor publishes a course', async ({app, page, editor, editorClient}) => {
    const name = `${TITLE_PREFIX} Diploma in Astronomy`;
    await editor.openNewRecord('course');

    await editor.enterFields({name, minAps: '30,4', sourceNote});
    await app.pressButton(editor.getFieldPattern('institutionId'));
    await page.getByRole('dialog').getByRole('searchbox').fill('University of Johannesburg');
    await app.selectOption(/^University of Johannesburg/);
    await editor.selectValue('qualType', 'Diploma');
    await editor.selectValue('field', 'Science');
    await editor.selectValue('scoringMethod', 'APS');
    await app.pressButton('Add a requirement');
    await page.getByRole('combobox').selectOption('ENG_HL');
    await app.pressButton(/^Minimum level/);
    await app.selectOption(/^Level 4/);
    await app.pressButton('Use this subject');
    await app.pressButton('Add an alternative');
    await page.getByRole('combobox').selectOption('ENG_FAL');
    await app.enterText('Exact percentage', '65');
    await app.pressButton('Use this subject');
    await editor.saveAndPublish();

    const {courses} = await fetchCatalogue(editorClient);
    const anyOf = [
      {subjectCode: 'ENG_HL', minLevel: 4},
      {subjectCode: 'ENG_FAL', minLevel: 5, minPercent: 65},
    ];
    expect(courses.find(record => record.name === name)).toMatchObject({
      minAps: 30.4,
      requiredSubjects: [{anyOf}],
    });
  });

  test('an editor publishes a career', async ({app, page, editor, editorClient, t}) => {
    const title = `${TITLE_PREFIX} astronomer`;
    await editor.openNewRecord('career');

    await editor.enterFields({
      title,
      summary: 'Studies stars.',
      tasks: 'Observe',
      salaryMinZar: '25 000',
      salaryMaxZar: 'R60,000',
      qualifications: 'A BSc.',
      sourceNote,
    });
    await editor.selectValue('field', 'Science');
    await editor.selectValue('demand', 'Low demand');
    await app.findByRole('checkbox', t('assessment.interests.I.name')).click();
    for (const code of ['R', 'I', 'A', 'S', 'E', 'C'] as const) {
      await app.enterText(t(`assessment.interests.${code}.name`), code === 'I' ? '6,5' : '2');
    }
    await app.pressButton('Choose courses');
    await page.getByRole('dialog').getByRole('checkbox').first().click();
    await app.pressButton('Done');
    await editor.saveAndPublish();

    const {careers} = await fetchCatalogue(editorClient);
    expect(careers.find(record => record.title === title)).toMatchObject({
      salaryMinZar: 25_000,
      salaryMaxZar: 60_000,
      interestCodes: ['I'],
      interestRatings: [2, 6.5, 2, 2, 2, 2],
      courseIds: [expect.any(String)],
    });
  });

  test('an editor publishes a bursary with a PDF', async ({app, editor, editorClient, request}) => {
    const title = `${TITLE_PREFIX} Science Bursary`;
    await editor.openNewRecord('bursary');

    await editor.enterFields({
      title,
      funder: 'Karoo Trust',
      documents: 'ID copy\n\nResults',
      sourceNote,
    });
    await app.findByRole('checkbox', 'Science').click();
    await editor.saveAndPublish();
    await editor.chooseFile('form.pdf', '%PDF-1.7 form');
    await expect(app.findText('form.pdf')).toBeVisible();

    const {bursaries} = await fetchCatalogue(editorClient);
    const bursary = bursaries.find(record => record.title === title)!;
    const download = await request.get(getAttachmentUrl(editorClient, bursary.attachment!));
    expect(bursary.documents).toEqual(['ID copy', 'Results']);
    expect(await download.text()).toBe('%PDF-1.7 form');
  });

  test('an editor publishes a guide', async ({app, editor, editorClient}) => {
    const title = `${TITLE_PREFIX} gap year`;
    await editor.openNewRecord('resource');

    await editor.enterFields({
      title,
      summary: 'A year in the desert.',
      body: '## Plan',
      sourceNote,
    });
    await editor.selectValue('topic', 'Gap year');
    await app.findByRole('checkbox', 'Learner').click();
    await editor.saveAndPublish();

    const {resources} = await fetchCatalogue(editorClient);
    expect(resources.find(record => record.title === title)).toMatchObject({
      topic: 'gapYear',
      audience: ['learner'],
    });
  });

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
