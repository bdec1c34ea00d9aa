// The initial values of the application form.
import type {TFunction} from 'i18next';

import type {Application, Course, Institution} from '../../api/types';
import {findRecord, getCourseInstitution, type Catalogue} from '../../domain/catalogue';
import type {IsoDate} from '../../domain/dates';
import {findTrackedRecord, getCatalogueDeadline} from '../../domain/trackedRecords';
import {formatRand} from '../../i18n/format';
import {createRowId} from '../../store/rowSlice';

export interface ApplicationDraft extends Omit<Application, 'deadline' | 'updatedAt'> {
  deadline: IsoDate | null;
}

interface RecordTarget {
  kind: 'course' | 'bursary';
  refId: string;
}

function listCourseSteps(course: Course, institution: Institution, t: TFunction): string[] {
  const hasSelection = course.conditions.includes('selection_step');
  const selectionSteps = hasSelection ? [t('tracker.steps.selection')] : [];
  // An institution's channel and fee describe its undergraduate applications.
  if (course.qualType === 'postgraduate' || course.qualType === 'mba') {
    return [
      t('tracker.steps.identity'),
      t('tracker.steps.transcript'),
      t('tracker.steps.form'),
      ...selectionSteps,
    ];
  }
  const {applicationChannel, applicationFeeZar} = institution;
  return [
    t('tracker.steps.identity'),
    t('tracker.steps.results'),
    t(applicationChannel === 'cao' ? 'tracker.steps.cao' : 'tracker.steps.form'),
    ...(applicationFeeZar ? [t('tracker.steps.fee', {fee: formatRand(applicationFeeZar)})] : []),
    ...(course.conditions.includes('nbt') ? [t('tracker.steps.nbt')] : []),
    ...selectionSteps,
  ];
}

function listSteps(catalogue: Catalogue, refId: string, t: TFunction): string[] {
  const course = findRecord(catalogue, 'course', refId);
  if (course) {
    return listCourseSteps(course, getCourseInstitution(catalogue, course), t);
  }
  const documents = findRecord(catalogue, 'bursary', refId)?.documents ?? [];
  return documents.length > 0 ? documents : [t('tracker.steps.documents'), t('tracker.steps.form')];
}

export function createBlankDraft(): ApplicationDraft {
  return {
    id: createRowId(),
    kind: 'course',
    refId: null,
    title: '',
    deadline: null,
    isDeadlineExpected: false,
    catalogueClosesOn: null,
    status: 'planned',
    checklist: [],
    remind7d: true,
    remind1d: true,
    notes: '',
  };
}

/** Returns null when the record is not listed. */
export function createRecordDraft(
  catalogue: Catalogue,
  {kind, refId}: RecordTarget,
  today: IsoDate,
  t: TFunction,
): ApplicationDraft | null {
  const record = findTrackedRecord(catalogue, {kind, refId});
  if (record === null) {
    return null;
  }
  const steps = listSteps(catalogue, refId, t);
  return {
    ...createBlankDraft(),
    ...getCatalogueDeadline(record.window, today),
    kind,
    refId,
    title: record.title,
    checklist: steps.map(text => ({id: createRowId(), text, done: false, dueOn: null})),
  };
}
