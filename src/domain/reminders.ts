import dayjs from 'dayjs';

import type {Application} from '../api/types';
import {countDaysBetween, getLocalDate, getLocalInstant, type IsoDate} from './dates';
import {listPendingEvents, type TrackerEvent} from './trackerEvents';

const REMINDER_HOUR = 9;
// Notifee documents a limit of 50 pending notifications on Android; iOS keeps 64.
const MAX_REMINDER_COUNT = 50;

type OffsetDays = 7 | 1;

export interface Reminder {
  /** Identifies the event, its date and the offset, in any language and time zone. */
  key: string;
  event: TrackerEvent;
  offsetDays: OffsetDays;
  fireAt: Date;
}

export function listReminderOffsets({remind7d, remind1d}: Application): OffsetDays[] {
  return ([7, 1] as const).filter(offsetDays => (offsetDays === 7 ? remind7d : remind1d));
}

function getFireTime(date: IsoDate, offsetDays: OffsetDays): Date {
  // dayjs subtracts calendar days, so the hour survives a daylight saving change.
  return dayjs(getLocalInstant(date, REMINDER_HOUR)).subtract(offsetDays, 'day').toDate();
}

/** Returns the offsets of the deadline's reminders that are switched on and fire after `now`. */
export function listUpcomingOffsets(application: Application, now: Date): OffsetDays[] {
  return listReminderOffsets(application).filter(
    offsetDays => getFireTime(application.deadline, offsetDays) > now,
  );
}

/**
 * Returns the nearest reminders that fire today or later, earliest first. Today's are included
 * after their time, because the system can deliver a notification late.
 */
export function listExpectedReminders(applications: Application[], now: Date): Reminder[] {
  const today = getLocalDate(now);
  return listPendingEvents(applications)
    .flatMap(event =>
      listReminderOffsets(event.application).map(offsetDays => ({
        event,
        offsetDays,
        daysFromToday: countDaysBetween(today, event.date) - offsetDays,
      })),
    )
    .filter(({daysFromToday}) => daysFromToday >= 0)
    .sort((left, right) => left.daysFromToday - right.daysFromToday)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({event, offsetDays}) => ({
      key: `${event.key}:${event.date}:${offsetDays}d`,
      event,
      offsetDays,
      fireAt: getFireTime(event.date, offsetDays),
    }));
}
