import type {TFunction} from 'i18next';

import type {Application, ChecklistItem} from '../api/types';
import {groupByStatus} from '../domain/applications';
import type {Catalogue} from '../domain/catalogue';
import type {IsoDate} from '../domain/dates';
import {
  findTrackedRecord,
  getChangedClosingDate,
  getEarlierClosingDate,
  isNoLongerListed,
} from '../domain/trackedRecords';
import {formatDate, joinDetails} from './format';

interface TrackerExport {
  applications: Application[];
  catalogue: Catalogue | null;
  childName: string | null;
  today: IsoDate;
}

function formatChecklistItem({text, done, dueOn}: ChecklistItem, t: TFunction): string {
  return joinDetails(
    `${done ? '[x]' : '[ ]'} ${text}`,
    dueOn !== null && t('tracker.due', {date: formatDate(dueOn, t)}),
  );
}

function formatApplication(
  application: Application,
  catalogue: Catalogue | null,
  today: IsoDate,
  t: TFunction,
): string {
  const {title, deadline, isDeadlineExpected, checklist, notes} = application;
  const record = findTrackedRecord(catalogue, application);
  const changedDate =
    getChangedClosingDate(application, record) ?? getEarlierClosingDate(application, record, today);
  return [
    joinDetails(title, record?.providerName),
    t(isDeadlineExpected ? 'catalogue.window.expected' : 'tracker.due', {
      date: formatDate(deadline, t),
    }),
    changedDate !== null && t('tracker.export.dateChange', {date: formatDate(changedDate, t)}),
    isNoLongerListed(catalogue, application) && t('catalogue.noLongerListed'),
    ...checklist.map(item => formatChecklistItem(item, t)),
    notes !== '' && t('tracker.export.notes', {notes}),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Returns the tracker as plain text, grouped by status. */
export function formatTrackerExport(
  {applications, catalogue, childName, today}: TrackerExport,
  t: TFunction,
): string {
  const heading =
    childName === null
      ? t('tracker.export.heading')
      : t('tracker.export.childHeading', {name: childName});
  const paragraphs = groupByStatus(applications).flatMap(group => [
    `${t(`tracker.statuses.${group.status}`).toUpperCase()} (${group.applications.length})`,
    ...group.applications.map(application => formatApplication(application, catalogue, today, t)),
  ]);
  return [heading, ...paragraphs].join('\n\n');
}
