import {fetchCatalogue, getAttachmentUrl} from '../../src/api/catalogue';
import {test, TITLE_PREFIX} from '../support/EditorPage';
import {expect} from '../support/fixtures';

const sourceNote = '2028 prospectus';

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
