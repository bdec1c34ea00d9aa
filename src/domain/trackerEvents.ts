import type {Application, ChecklistItem} from '../api/types';
import {isActive, isAwaitingSubmission} from './applications';
import type {IsoDate} from './dates';

/** An application's deadline, or a milestone: a checklist item that has a due date. */
export interface TrackerEvent {
  /** Starts with the application's id and a colon. */
  key: string;
  application: Application;
  /** Null for the deadline. */
  milestone: ChecklistItem | null;
  date: IsoDate;
  /** Whether the user still has to act by `date`. */
  isPending: boolean;
}

function getDeadlineEvent(application: Application): TrackerEvent {
  return {
    key: `${application.id}:deadline`,
    application,
    milestone: null,
    date: application.deadline,
    isPending: isAwaitingSubmission(application),
  };
}

function listMilestoneEvents(application: Application): TrackerEvent[] {
  return application.checklist.flatMap(milestone =>
    milestone.dueOn === null
      ? []
      : {
          key: `${application.id}:${milestone.id}`,
          application,
          milestone,
          date: milestone.dueOn,
          isPending: isActive(application) && !milestone.done,
        },
  );
}

/** Returns every deadline and milestone, earliest first. */
export function listTrackerEvents(applications: Application[]): TrackerEvent[] {
  return applications
    .map(getDeadlineEvent)
    .concat(applications.flatMap(listMilestoneEvents))
    .sort((left, right) => Number(left.date > right.date) - Number(left.date < right.date));
}

export function listPendingEvents(applications: Application[]): TrackerEvent[] {
  return listTrackerEvents(applications).filter(event => event.isPending);
}

/** Returns the earliest pending milestone, which can be overdue. */
export function findNextMilestone(application: Application): TrackerEvent | undefined {
  return listPendingEvents([application]).find(event => event.milestone !== null);
}
