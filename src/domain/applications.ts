import type {Application, ApplicationStatus, ChecklistItem} from '../api/types';

export type NextStatus = Exclude<ApplicationStatus, 'planned'>;

const NEXT_STATUSES: Record<ApplicationStatus, NextStatus[]> = {
  planned: ['inProgress', 'withdrawn'],
  inProgress: ['submitted', 'withdrawn'],
  submitted: ['accepted', 'rejected', 'withdrawn'],
  accepted: [],
  rejected: [],
  withdrawn: [],
};

export const APPLICATION_STATUSES = Object.keys(NEXT_STATUSES) as ApplicationStatus[];

export interface StatusGroup {
  status: ApplicationStatus;
  applications: Application[];
}

/** Returns the allowed moves, the usual one first. */
export function getNextStatuses(status: ApplicationStatus): NextStatus[] {
  return NEXT_STATUSES[status];
}

/** A deadline applies only while this is true. */
export function isAwaitingSubmission({status}: Pick<Application, 'status'>): boolean {
  return status === 'planned' || status === 'inProgress';
}

/** Milestones apply only while this is true. An accepted offer can still need a reply. */
export function isActive({status}: Pick<Application, 'status'>): boolean {
  return status !== 'rejected' && status !== 'withdrawn';
}

export function countDoneItems(checklist: ChecklistItem[]): number {
  return checklist.filter(item => item.done).length;
}

/** Orders by deadline, then title, then id, so that every phone shows the same order. */
export function sortByDeadline(applications: Application[]): Application[] {
  return applications
    .map(application => ({
      application,
      key: `${application.deadline} ${application.title.toLowerCase()}\n${application.id}`,
    }))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({application}) => application);
}

/** Returns the non-empty groups in status order, and keeps the order within each. */
export function groupByStatus(applications: Application[]): StatusGroup[] {
  return APPLICATION_STATUSES.map(status => ({
    status,
    applications: applications.filter(application => application.status === status),
  })).filter(group => group.applications.length > 0);
}
