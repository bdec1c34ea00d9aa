import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {buildErrorResponse} from '../../../dev/api-stub/types';
import type {ImportJob} from '../../../src/api/editorSpreadsheets';
import {
  buildBursary,
  buildCourse,
  buildInstitution,
  DEFAULT_INSTITUTION,
} from '../../factories/catalogue';
import {chooseFile, openConsole} from '../../support/editorConsole';
import {enterText, pressButton, selectOption, setOnline} from '../../support/userActions';

const courses = [buildCourse({name: 'BA Law'}), buildCourse({name: 'BSc Geology'})];

describe('the record list', () => {
  it('searches by name', async () => {
    await openConsole({catalogue: {courses}});

    await enterText('Search by name', 'geology');

    await screen.findByText('1 record');
    expect(screen.getByText('BSc Geology')).toBeOnTheScreen();
  });

  it('offers to clear a status filter that matches nothing', async () => {
    await openConsole({catalogue: {courses}});
    await pressButton('Status');
    await selectOption('Draft');

    await pressButton('Clear filters');

    expect(await screen.findByText('2 records')).toBeOnTheScreen();
  });

  it('requests the next page at the end of the list', async () => {
    const {api} = await openConsole({
      catalogue: {courses: Array.from({length: 51}, () => buildCourse())},
    });

    await fireEventAsync(await screen.findByText('51 records'), 'endReached');

    await waitFor(() => expect(api.requests.map(({query}) => query.get('offset'))).toContain('50'));
  });

  it('loads again after a failure', async () => {
    const {api} = await openConsole({
      catalogue: {bursaries: [buildBursary({title: 'Karoo Bursary'})]},
    });
    api.routes['GET /editor/bursaries'] = jest
      .fn(api.routes['GET /editor/bursaries'])
      .mockReturnValueOnce(buildErrorResponse(503, 'service_unavailable'));
    await selectOption('Bursaries');

    await pressButton('Try again');

    expect(await screen.findByText('Karoo Bursary')).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    const context = await openConsole();
    await setOnline(context, false);

    await selectOption('Bursaries');

    expect(await screen.findByText(/We can't reach Tsela/)).toBeOnTheScreen();
  });

  it("retires a record from its row's menu", async () => {
    const {api} = await openConsole({catalogue: {courses}});
    await pressButton('Actions for BA Law');
    await pressButton('Retire');
    await screen.findByText('Retire BA Law?');

    await pressButton('Retire');

    await waitFor(() => expect(screen.queryByText('Retire BA Law?')).toBeNull());
    expect(api.editor.getRecord(courses[0]!.id).status).toBe('retired');
  });

  it('lists for review only the records whose closing date has passed', async () => {
    const bursaries = [
      buildBursary({title: 'Closed Bursary', closesOn: '2027-01-07'}),
      buildBursary({title: 'Open Bursary', closesOn: '2027-01-08'}),
    ];
    await openConsole({catalogue: {bursaries}, now: '2027-01-08T10:00:00+02:00'});

    await pressButton('Review');

    await screen.findByText('Closed Bursary');
    expect(screen.queryByText('Open Bursary')).toBeNull();
  });

  it('searches the records that need review', async () => {
    const bursaries = ['Karoo Bursary', 'Namaqua Bursary'].map(title =>
      buildBursary({title, closesOn: '2026-08-31'}),
    );
    await openConsole({catalogue: {bursaries}});
    await pressButton('Review');

    await enterText('Search by name', 'namaqua');

    await screen.findByText('1 record');
    expect(screen.getByText('Namaqua Bursary')).toBeOnTheScreen();
  });
});

it('names the old and the new institution in the change log', async () => {
  const newInstitution = buildInstitution({name: 'Namaqua College'});
  const {api} = await openConsole({
    catalogue: {institutions: [DEFAULT_INSTITUTION, newInstitution]},
  });
  api.editor.changeLog.push({
    id: 1,
    recordKind: 'course',
    recordId: courses[0]!.id,
    recordTitle: 'BA Law',
    action: 'updated',
    editorEmail: 'editor@example.com',
    changedAt: '2027-01-05T08:00:00Z',
    changes: [
      {field: 'institutionId', oldValue: DEFAULT_INSTITUTION.id, newValue: newInstitution.id},
    ],
  });

  await pressButton('Change log');

  expect(await screen.findByText(DEFAULT_INSTITUTION.name)).toBeOnTheScreen();
  expect(await screen.findByText('Namaqua College')).toBeOnTheScreen();
});

describe('an import', () => {
  const preview = {
    createCount: 1,
    updateCount: 0,
    unchangedCount: 0,
    invalidRowCount: 0,
    creates: [{key: 'bed', title: 'BEd Foundation Phase'}],
    updates: [],
    errors: [],
  };

  async function uploadFile(overrides: Partial<ImportJob> = {}) {
    const job: ImportJob = {
      id: '1',
      kind: 'course',
      fileName: 'courses.csv',
      status: 'preview',
      progress: 1,
      preview,
      failure: null,
      ...overrides,
    };
    const context = await openConsole();
    Object.assign(context.api.routes, {
      'POST /editor/imports': () => ({body: job}),
      'GET /editor/imports/:id': () => ({body: job}),
      'POST /editor/imports/:id/apply': () => ({
        body: Object.assign(job, {status: 'applying', progress: 0.4}),
      }),
    });
    await pressButton('Import and export');
    await chooseFile(context, job.fileName);
    return job;
  }

  it('shows progress until the job is done', async () => {
    const job = await uploadFile();

    await pressButton('Apply changes');

    expect(
      await screen.findByRole('progressbar', {name: 'Saving the changes'}),
    ).toHaveAccessibilityValue({now: 40});
    job.status = 'done';
    expect(await screen.findByText('Import finished')).toBeVisible();
  });

  it('cannot be applied while a row is invalid', async () => {
    const errors = [{row: 3, column: 'closes_on', value: 'soon', message: 'value must be a date'}];

    await uploadFile({preview: {...preview, invalidRowCount: 1, errors}});

    await screen.findByText('Row 3, column closes_on');
    expect(screen.queryByRole('button', {name: 'Apply changes'})).toBeNull();
  });

  it('names the cause of an unreadable file', async () => {
    const failure = {code: 'invalid_file', message: 'courses.csv is empty'} as const;

    await uploadFile({status: 'failed', preview: null, failure});

    expect(await screen.findByText('courses.csv is empty')).toBeVisible();
  });
});

it('opens the export link for the chosen kind and delimiter', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const {api} = await openConsole();
  api.routes['POST /editor/exports/:kind/link'] = ({params, query}) => ({
    body: {path: `/exports/${params.kind}?${query}`},
  });
  await pressButton('Import and export');
  await selectOption('Bursaries');

  await pressButton('Export with semicolons');

  await waitFor(() =>
    expect(openUrl).toHaveBeenCalledWith(`${api.baseUrl}/exports/bursary?delimiter=semicolon`),
  );
});
