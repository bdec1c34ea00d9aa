import {screen, waitFor} from '@testing-library/react-native';

import {buildErrorResponse, dropConnection} from '../../../dev/api-stub/types';
import {buildCourse, buildInstitution, buildResource} from '../../factories/catalogue';
import {
  BURSARY,
  chooseFile,
  confirmDialog,
  openBursary,
  openConsole,
  saveForm,
} from '../../support/editorConsole';
import {pickSubject} from '../../support/subjectPicker';
import {enterText, pickDate, pressButton, selectOption} from '../../support/userActions';

const INCOME_LABEL = /^Highest yearly household income/;
const UPDATE_ROUTE = 'PUT /editor/bursaries/:id';

describe('saving', () => {
  it('reads an amount as people type it', async () => {
    const {api} = await openBursary();

    await enterText(INCOME_LABEL, 'R350 000');
    await saveForm();

    expect(api.editor.getRecord(BURSARY.id).fields).toMatchObject({householdIncomeMaxZar: 350_000});
  });

  it('refuses an unreadable number', async () => {
    await openBursary();

    await enterText(INCOME_LABEL, '350k');
    await pressButton('Save');

    expect(await screen.findByText('Enter a whole number, with no decimals.')).toBeVisible();
  });

  it('marks each empty required field of a new record', async () => {
    await openConsole();
    await selectOption('Guides');
    await pressButton('New guide');

    await pressButton('Save draft');

    expect(await screen.findAllByText('This is needed.')).toHaveLength(6);
  });

  it("shows the server's field error in plain words", async () => {
    const {api} = await openBursary();
    const fieldErrors = [{field: 'closesOn', type: 'closes_before_opening', message: 'closes_on'}];
    api.routes[UPDATE_ROUTE] = () => buildErrorResponse(422, 'invalid_request', {fieldErrors});

    await pickDate('Closing date.*', '2027-03-01');
    await pressButton('Save');

    expect(
      await screen.findByText("The closing date can't be before the opening date."),
    ).toBeVisible();
  });

  it('keeps what was typed when the connection is lost', async () => {
    const {api} = await openBursary();
    api.routes[UPDATE_ROUTE] = dropConnection;

    await enterText('Title', 'Desert Bursary');
    await pressButton('Save');

    await screen.findByText(/We can't reach Tsela/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Desert Bursary');
  });

  it('keeps text that was typed while the request was in flight', async () => {
    const {api} = await openBursary();
    const handleUpdate = api.routes[UPDATE_ROUTE]!;
    let releaseResponse!: () => void;
    const released = new Promise<void>(resolve => (releaseResponse = resolve));
    api.routes[UPDATE_ROUTE] = request => released.then(() => handleUpdate(request));
    await enterText('Title', 'Desert Bursary');
    await pressButton('Save');

    await enterText('Funder', 'Desert Trust');
    releaseResponse();

    await screen.findByText('Saved');
    expect(screen.getByLabelText('Funder')).toHaveDisplayValue('Desert Trust');
    expect(screen.getByRole('button', {name: 'Save'})).toBeEnabled();
  });

  it("refreshes the phone's own catalogue", async () => {
    const {api} = await openBursary();
    await enterText('Title', 'Desert Bursary');
    api.requests.length = 0;

    await saveForm();

    await waitFor(() => expect(api.requests.map(request => request.path)).toContain('/catalogue'));
  });

  it('still refuses an unreadable number after an earlier save', async () => {
    await openBursary();
    await enterText('Title', 'Desert Bursary');
    await saveForm();

    await enterText(INCOME_LABEL, '350k');
    await pressButton('Save');

    expect(await screen.findByText('Enter a whole number, with no decimals.')).toBeVisible();
  });

  it('asks before leaving a changed form', async () => {
    await openBursary();
    await enterText('Title', 'Desert Bursary');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('status', () => {
  it('retires a record after confirmation', async () => {
    const {api} = await openBursary();

    await pressButton('Retire');
    await confirmDialog('Retire Karoo Bursary?', 'Retire');

    await screen.findByRole('button', {name: 'Publish'});
    expect(api.editor.getRecord(BURSARY.id).status).toBe('retired');
  });

  it('cannot change while the form has unsaved changes', async () => {
    await openBursary();

    await enterText('Title', 'Desert Bursary');

    expect(screen.getByRole('button', {name: 'Retire'})).toBeDisabled();
  });
});

describe('an attachment', () => {
  it('uploads without losing or blocking unsaved changes', async () => {
    const context = await openBursary();
    await enterText('Title', 'Desert Bursary');

    await chooseFile(context, 'form.pdf');
    await screen.findByText('form.pdf');
    await waitFor(() => expect(screen.getByRole('button', {name: 'Save'})).toBeEnabled());
    await saveForm();

    expect(context.api.editor.getRecord(BURSARY.id)).toMatchObject({
      attachment: {fileName: 'form.pdf'},
      fields: {title: 'Desert Bursary'},
    });
  });

  it('is refused before the upload when it exceeds 20 MB', async () => {
    const context = await openBursary();

    await chooseFile(context, 'form.pdf', 21 * 1024 * 1024);

    await screen.findByText('That file is too big. Choose one under 20 MB.');
    expect(context.api.requests.filter(({path}) => path.endsWith('/attachment'))).toEqual([]);
  });
});

it('derives the level of a required subject from its percentage', async () => {
  const course = buildCourse({name: 'BSc Geology'});
  const {api} = await openConsole({catalogue: {courses: [course]}});
  await pressButton(/^BSc Geology/);

  await pressButton('Add a requirement');
  await pickSubject('Subject', 'Mathematics');
  await enterText('Exact percentage', '65');
  await pressButton('Use this subject');
  await saveForm();

  expect(api.editor.getRecord(course.id).fields).toMatchObject({
    requiredSubjects: [{anyOf: [{subjectCode: 'MATH', minLevel: 5, minPercent: 65}]}],
  });
});

it('tells institutions of one name apart by their type', async () => {
  const institutions = [
    buildInstitution({name: 'Karoo Campus', type: 'private'}),
    buildInstitution({name: 'Karoo Campus', type: 'mbaSchool'}),
  ];
  await openConsole({catalogue: {institutions}});
  await pressButton('New course');

  await pressButton(/^Institution/);

  expect(await screen.findByText('Private institution')).toBeOnTheScreen();
  expect(screen.getByText('MBA school')).toBeOnTheScreen();
});

it("names the courses with their own dates after an institution's dates change", async () => {
  await openConsole({
    catalogue: {courses: [buildCourse({name: 'MBChB', closesOn: '2027-06-30'}), buildCourse()]},
  });
  await selectOption('Institutions');
  await pressButton(/^Karoo University/);

  await pickDate('Closing date.*', '2027-09-30');
  await saveForm();

  expect(await screen.findByText('1 course keeps its own dates')).toBeVisible();
  expect(screen.getByText('MBChB · 30 Jun 2027')).toBeVisible();
});

it('previews Markdown as the server renders it', async () => {
  const {api} = await openConsole({catalogue: {resources: [buildResource({title: 'Pass types'})]}});
  api.routes['POST /editor/markdown-preview'] = () => ({body: {html: '<h2>Rendered heading</h2>'}});
  await selectOption('Guides');
  await pressButton(/^Pass types/);

  await selectOption('Preview');

  expect(await screen.findByText('Rendered heading')).toBeVisible();
});
