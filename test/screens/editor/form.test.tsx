import {fireEventAsync, screen, waitFor, within} from '@testing-library/react-native';

import {buildErrorResponse, dropConnection} from '../../../dev/api-stub/types';
import {
  buildBursary,
  buildCourse,
  buildInstitution,
  buildResource,
} from '../../factories/catalogue';
import {chooseFile, openConsole} from '../../support/editorConsole';
import {EDITOR_EMAIL, submitSignIn} from '../../support/session';
import {pickSubject} from '../../support/subjectPicker';
import {
  enterText,
  pickDate,
  pressButton,
  pressCheckbox,
  selectOption,
} from '../../support/userActions';

const INCOME_LABEL = /^Highest yearly household income/;
const UPDATE_ROUTE = 'PUT /editor/bursaries/:id';
const bursary = buildBursary({title: 'Karoo Bursary', funder: 'Karoo Trust'});

async function openBursary() {
  const context = await openConsole({catalogue: {bursaries: [bursary]}});
  await selectOption('Bursaries');
  await pressButton(/^Karoo Bursary/);
  await screen.findByLabelText('Title');
  return context;
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Saved');
}

async function confirmDialog(title: string, action: string) {
  const dialog = within(await screen.findByLabelText(title));
  await fireEventAsync.press(dialog.getByRole('button', {name: action}));
}

describe('saving', () => {
  it('reads an amount as people type it', async () => {
    const {api} = await openBursary();

    await enterText(INCOME_LABEL, 'R350 000');
    await saveForm();

    expect(api.editor.getRecord(bursary.id).fields).toMatchObject({householdIncomeMaxZar: 350_000});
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

describe('after the session expires', () => {
  async function saveWithRevokedToken() {
    const context = await openBursary();
    await enterText('Title', 'Desert Bursary');
    context.api.accounts.revokeTokens();
    await pressButton('Save');
    return context;
  }

  it('returns to the form as it was typed', async () => {
    await submitSignIn(await saveWithRevokedToken(), EDITOR_EMAIL);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Desert Bursary');
    expect(screen.getByText('Not saved yet')).toBeVisible();
    expect(screen.queryByText('Please sign in again.')).toBeNull();
  });

  it('saves with the new token', async () => {
    const context = await saveWithRevokedToken();
    await submitSignIn(context, EDITOR_EMAIL);

    await saveForm();

    expect(context.api.editor.getRecord(bursary.id).fields).toMatchObject({
      title: 'Desert Bursary',
    });
  });

  it('closes the console for a guest only after confirmation', async () => {
    await saveWithRevokedToken();

    await pressButton('Continue as a guest');
    await confirmDialog('Leave without saving?', 'Discard changes');

    expect(await screen.findByText('Your backup is paused')).toBeVisible();
  });
});

describe('retrying a new record', () => {
  const CREATE_ROUTE = 'POST /editor/bursaries';

  /** Before the connection drops, the server stores the sent fields with `storedOverrides`. */
  async function saveDraftWithoutResponse(storedOverrides = {}) {
    const {api} = await openConsole();
    const handleCreate = api.routes[CREATE_ROUTE]!;
    api.routes[CREATE_ROUTE] = jest.fn(handleCreate).mockImplementationOnce(request => {
      handleCreate({...request, body: {...(request.body as object), ...storedOverrides}});
      return dropConnection();
    });
    await selectOption('Bursaries');
    await pressButton('New bursary');
    await enterText('Title', 'Desert Bursary');
    await enterText('Funder', 'Desert Trust');
    await enterText('Where the facts come from', "Funder's website");
    await pressCheckbox('Science');
    await pressButton('Save draft');
    await screen.findByText('Not saved yet');
  }

  async function retryAndOpenList() {
    await pressButton('Save draft');
    await screen.findByText('Saved');
    await pressButton('Back');
  }

  it('updates the draft whose response was lost', async () => {
    await saveDraftWithoutResponse();
    await enterText('Title', 'Namaqua Bursary');

    await retryAndOpenList();

    await screen.findByText('Namaqua Bursary');
    expect(screen.getByText('1 record')).toBeOnTheScreen();
  });

  it('does not overwrite a different draft with the same title', async () => {
    await saveDraftWithoutResponse({funder: 'Another Trust'});

    await retryAndOpenList();

    expect(await screen.findByText('2 records')).toBeOnTheScreen();
  });
});

describe('a conflict', () => {
  async function reapplyTitleOverRemoteChange(remoteFields: Record<string, string>) {
    const context = await openBursary();
    await enterText('Title', 'Desert Bursary');
    context.api.editor.updateFields(bursary.id, remoteFields);
    await pressButton('Save');
    await pressButton('Reapply my changes');
    await screen.findByText(/This is what they changed/);
    return context;
  }

  it("saves the editor's changed fields on the latest version", async () => {
    const {api} = await reapplyTitleOverRemoteChange({funder: 'Namaqua Trust'});

    await saveForm();

    expect(api.editor.getRecord(bursary.id).fields).toMatchObject({
      title: 'Desert Bursary',
      funder: 'Namaqua Trust',
    });
  });

  it('shows both values of a field that both editors changed', async () => {
    await reapplyTitleOverRemoteChange({title: 'Namaqua Bursary'});

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Desert Bursary');
    // Once as the screen's title, and once as the other editor's value.
    expect(screen.getAllByText('Namaqua Bursary')).toHaveLength(2);
  });
});

describe('status', () => {
  it('retires a record after confirmation', async () => {
    const {api} = await openBursary();

    await pressButton('Retire');
    await confirmDialog('Retire Karoo Bursary?', 'Retire');

    await screen.findByRole('button', {name: 'Publish'});
    expect(api.editor.getRecord(bursary.id).status).toBe('retired');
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

    expect(context.api.editor.getRecord(bursary.id)).toMatchObject({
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
