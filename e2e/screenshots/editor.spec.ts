import type {Locator} from '@playwright/test';

import {fetchRecord, updateRecord} from '../../src/api/editor';
import {buildBursary, buildCourse, buildInstitution} from '../../test/factories/catalogue';
import {publishRecord, test, TITLE_PREFIX} from '../support/EditorPage';
import {expect} from '../support/fixtures';

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}

test('editor lists', async ({app, page, editor, t, captureScreen}) => {
  const menuButton = app.findByRole('button', new RegExp(t('editor.actions', {title: '.*'})));
  await editor.openConsole();
  await expect(menuButton).toBeVisible();
  await captureScreen('editor-list');
  await menuButton.click();
  await captureScreen('editor-list-menu');
  await app.pressButton(t('editor.retire.action'));
  await captureScreen('editor-list-retire');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('editor.review.action'));
  await expect(menuButton).toBeVisible();
  await captureScreen('editor-list-review');
  await app.pressButton(t('common.back'));

  await app.enterText(t('editor.search'), 'zzzz');
  await expect(app.findText(t('catalogue.noResults.title'))).toBeVisible();
  await captureScreen('editor-list-no-results');
  await page.route('**/editor/bursaries?*', () => {});
  await app.selectOption(t('catalogue.kinds.bursary'));
  await captureScreen('editor-list-loading');
  await page.route('**/editor/careers?*', route => route.abort());
  await app.selectOption(t('catalogue.kinds.career'));
  await expect(app.findText(t('common.retry'))).toBeVisible();
  await captureScreen('editor-list-error');
});

test('editor course form', async ({app, page, editor, t, captureScreen}) => {
  await editor.openConsole();
  await editor.openNewRecord('course');
  await app.pressButton(t('editor.form.saveDraft'));
  await captureScreen('editor-course-errors');
  await app.pressButton(editor.getFieldPattern('institutionId'));
  await expect(page.getByRole('dialog').getByRole('radio').first()).toBeVisible();
  await captureScreen('editor-course-institution');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));

  await editor.openRecord('course', 'Actuarial Science');
  await captureScreen('editor-course-form');
  await scrollToTop(app.findText(editor.getFieldPattern('requiredSubjects')));
  await captureScreen('editor-course-subjects');
  await app.pressCard(t('subjects.MATH'));
  await captureScreen('editor-course-subject');
  await app.pressButton(new RegExp(`^${t('editor.subjects.level')}`));
  await captureScreen('editor-course-subject-level');
  await page.getByRole('radio', {checked: true}).last().click();
  await app.pressButton(t('common.close'));
  await scrollToTop(app.findText(editor.getFieldPattern('conditions')));
  await captureScreen('editor-course-conditions');
});

test('editor career and guide forms', async ({app, page, editor, t, captureScreen}) => {
  await editor.openConsole();
  await editor.openRecord('career', 'Actuary');
  await scrollToTop(app.findText(t('editor.sections.interests')));
  await captureScreen('editor-career-interests');
  await scrollToTop(app.findText(editor.getFieldPattern('courseIds')));
  await captureScreen('editor-career-courses');
  await app.pressButton(t('editor.form.chooseCourses'));
  await expect(page.getByRole('dialog').getByRole('checkbox').first()).toBeVisible();
  await captureScreen('editor-career-picker');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('common.back'));

  await editor.openRecord('resource', 'gap year');
  await scrollToTop(app.findText(t('editor.sections.details')));
  await captureScreen('editor-guide-markdown');
  await app.selectOption(t('editor.form.preview'));
  await expect(app.findByRole('progressbar', t('common.loading'))).toBeHidden();
  await scrollToTop(app.findText(t('editor.sections.details')));
  await captureScreen('editor-guide-preview');
});

test('editor saving and change log', async ({app, editor, editorClient, t, captureScreen}) => {
  const name = `${TITLE_PREFIX} University of Technology`;
  const {id} = await publishRecord(
    editorClient,
    'institution',
    buildInstitution({name, closesOn: '2027-09-30'}),
  );
  await publishRecord(
    editorClient,
    'course',
    buildCourse({institutionId: id, name: 'Bachelor of Nursing', closesOn: '2027-06-30'}),
  );
  await editor.openConsole();
  await app.pressButton(t('editor.fields.status'));
  await app.selectOption(t('editor.statuses.published'));
  await editor.openRecord('institution', name);
  await editor.chooseFile('Prospectus 2028.pdf', '%PDF-1.7'.padEnd(2_400_000));
  await scrollToTop(app.findText('Prospectus 2028.pdf'));
  await captureScreen('editor-save-attachment');

  await editor.pickDate('closesOn', '2027-09-15');
  await app.setOnline(false);
  await app.pressButton(t('common.save'));
  await expect(app.findText(t('editor.form.notSaved'))).toBeVisible();
  await captureScreen('editor-save-offline');
  await app.setOnline(true);

  const record = await fetchRecord(editorClient, 'institution', id);
  await updateRecord(editorClient, 'institution', record, {
    ...record.fields,
    province: 'Western Cape',
    applicationFeeZar: 250,
  });
  await app.pressButton(t('common.save'));
  await expect(app.findText(t('editor.conflict.message'))).toBeVisible();
  await captureScreen('editor-save-conflict');
  await app.pressButton(t('editor.conflict.action'));
  await expect(app.findText(t('editor.conflict.notice'))).toBeInViewport();
  await captureScreen('editor-save-reapplied');
  await app.pressButton(t('common.save'));
  await expect(app.findText(t('editor.ownDates.notice', {count: 1}))).toBeVisible();
  await captureScreen('editor-save-own-dates');
  await app.pressButton(t('editor.review.action'));
  await expect(app.findText('Bachelor of Nursing')).toBeVisible();
  await captureScreen('editor-list-own-dates');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('editor.changeLog.title'));
  await expect(app.findText('R250')).toBeVisible();
  await captureScreen('editor-log');
  await app.pressCard('R250');
  await captureScreen('editor-log-entry');
});

test('editor import', async ({app, page, editor, editorClient, t, captureScreen}) => {
  const {key} = await publishRecord(
    editorClient,
    'bursary',
    buildBursary({title: `${TITLE_PREFIX} Trust Bursary`, closesOn: '2026-08-31'}),
  );
  await editor.openConsole();
  await app.selectOption(t('catalogue.kinds.bursary'));
  await app.pressButton(t('editor.spreadsheets'));
  await captureScreen('editor-import');

  await editor.chooseFile('notes.csv', 'Bursaries to check\n');
  await expect(app.findText(t('editor.import.failed'))).toBeVisible();
  await captureScreen('editor-import-failed');
  await app.pressButton(t('editor.files.replace'));
  await editor.chooseFile('dates.csv', `key,closes_on\n${key},08/31/2027\n`);
  await expect(app.findText(t('editor.import.fixRows'))).toBeVisible();
  await captureScreen('editor-import-invalid');
  await app.pressButton(t('editor.files.replace'));

  const rows = [
    'key,title,funder,fields,closes_on,source_note',
    `${key},${TITLE_PREFIX} Trust Bursary,Karoo Trust,any,31/08/2027,Funder's website`,
    `${key}-law,${TITLE_PREFIX} Law Bursary,Karoo Trust,law,30/09/2027,Funder's website`,
  ];
  await editor.chooseFile('bursaries-2027.csv', rows.join('\n'));
  await expect(app.findText(t('editor.import.apply'))).toBeVisible();
  await captureScreen('editor-import-preview');
  await page.route('**/editor/imports/*', async route => {
    const job = await (await route.fetch()).json();
    await route.fulfill({json: {...job, status: 'applying', progress: 0.6}});
  });
  await app.pressButton(t('editor.import.apply'));
  await expect(app.findText(t('editor.import.applying'))).toBeVisible();
  await captureScreen('editor-import-applying');
  await page.unrouteAll({behavior: 'wait'});
  await expect(app.findText(t('editor.import.done'))).toBeVisible();
  await captureScreen('editor-import-done');
});
