import {NOTIFICATION_PERMISSION_KEY} from '../../dev/preview/storageKeys';
import {saveApplication} from '../../src/store/applications';
import {buildApplication, buildChecklistItem} from '../../test/factories/applications';
import {buildTypicalApplications} from '../support/applications';
import {expect, test} from '../support/fixtures';

test('tracker when empty, and the form', async ({app, t, captureScreen}) => {
  await app.openApp();
  await app.openTab(t('common.tabs.Tracker'));
  await captureScreen('tracker-empty');

  await app.pressButton(t('tracker.empty.action'));
  await captureScreen('tracker-form-blank');

  await app.pressButton(t('tracker.checklist.add'));
  await app.enterText(t('tracker.checklist.step', {number: 1}), 'Write the NBT');
  await app.pressButton(t('common.save'));
  await expect(app.findText(t('tracker.errors.deadline'))).toBeInViewport();
  await captureScreen('tracker-form-errors');

  await app.pressButton(t('common.back'));
  await captureScreen('tracker-form-discard');
});

test('tracker form for a course, and its deleted application', async ({app, t, captureScreen}) => {
  await app.openApp({profile: {grade: 11}});
  await app.openTab(t('common.tabs.Tracker'));
  await app.pressCard(t('tracker.empty.findCourse'));
  await app.page.getByRole('searchbox').fill('UCT medicine');
  await app.pressCard('UCT');
  await app.pressButton(t('tracker.track.add'));
  await expect(app.findText(t('tracker.form.gradeNotice'))).toBeVisible();
  await captureScreen('tracker-form-course');

  // The stack holds the application twice, so deleting it on top leaves the other screen behind.
  await app.pressButton(t('common.save'));
  await app.pressButton(t('tracker.track.open'));
  await app.pressButton(t('tracker.detail.openCourse'));
  await app.pressButton(t('tracker.track.open'));
  await app.pressButton(t('tracker.delete.action'));
  await app.pressButton(t('common.delete'));
  await app.pressButton(t('common.back'));
  await expect(app.findText(t('tracker.detail.deletedTitle'))).toBeVisible();
  await captureScreen('tracker-detail-deleted');
});

test('tracker list, calendar and details', async ({app, page, t, captureScreen}) => {
  const applications = await buildTypicalApplications(page);
  await app.openApp({actions: applications.map(saveApplication)});
  await app.openTab(t('common.tabs.Tracker'));
  await expect(app.findText(t('tracker.dateChange.title'))).toBeVisible();
  await captureScreen('tracker-list');

  await app.pressButton(t('tracker.dateChange.keep'));
  await captureScreen('tracker-list-late');
  await app.pressCard(applications[0]!.title);
  await captureScreen('tracker-detail-late');
  await app.pressButton(t('common.edit'));
  await captureScreen('tracker-form-late');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.back'));

  await app.selectOption(t('tracker.views.calendar'));
  await captureScreen('tracker-calendar');
  await app.pressButton(t('tracker.calendar.nextMonth'));
  await page.getByRole('checkbox').nth(9).click();
  await captureScreen('tracker-calendar-empty');

  await app.selectOption(t('tracker.views.status'));
  await app.findText(t('tracker.statuses.planned')).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(app.findText(t('catalogue.noLongerListed'))).toBeInViewport({timeout: 500});
  }).toPass();
  await captureScreen('tracker-list-end');
  await app.pressCard('Electrical Engineering');
  await captureScreen('tracker-detail-unlisted');
  await app.pressButton(t('common.back'));

  await app.openTab(t('common.tabs.Home'));
  await app.pressCard('BSc Computer Science');
  await captureScreen('tracker-detail');
  await app.pressButton(t('common.edit'));
  await captureScreen('tracker-form-edit');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('tracker.delete.action'));
  await captureScreen('tracker-detail-delete');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('tracker.moves.submitted.action'));
  await app.findText(t('tracker.moves.withdrawn.action')).scrollIntoViewIfNeeded();
  await captureScreen('tracker-detail-undo');
});

test("a parent's tracker without notification permission", async ({app, t, captureScreen}) => {
  await app.openApp({
    profile: {role: 'parent', grade: null, childName: 'Naledi'},
    localStorageEntries: {[NOTIFICATION_PERMISSION_KEY]: 'denied'},
    actions: [
      buildApplication({title: 'Funza Lushaka Bursary', deadline: '2027-01-04'}),
      buildApplication({title: 'Late application at TVET college', deadline: '2027-01-08'}),
      buildApplication(),
    ].map(saveApplication),
  });
  await app.openTab(t('common.tabs.Tracker'));
  await expect(app.findText(t('tracker.reminders.permissionDenied.title'))).toBeVisible();
  await captureScreen('tracker-list-denied');
});

test('tracker after scheduling fails', async ({app, page, t, captureScreen}) => {
  // The preview's notifier schedules a reminder by printing it.
  await page.addInitScript(() => {
    console.info = () => {
      throw new Error('Scheduling failed');
    };
  });
  const checklist = [buildChecklistItem({text: 'Reply to the offer', dueOn: '2027-01-11'})];
  const application = buildApplication({
    title: 'BA Law',
    status: 'accepted',
    deadline: '2026-09-30',
    checklist,
  });
  await app.openApp({actions: [saveApplication(application)]});
  await app.openTab(t('common.tabs.Tracker'));
  await expect(app.findText(t('tracker.reminders.failed.title'))).toBeVisible();
  await captureScreen('tracker-list-failed');
});
