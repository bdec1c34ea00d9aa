// The text and id of each reminder's notification.
import type {TFunction} from 'i18next';

import type {Catalogue} from '../../domain/catalogue';
import type {Reminder} from '../../domain/reminders';
import {findTrackedRecord} from '../../domain/trackedRecords';
import {formatDate, joinDetails} from '../../i18n/format';

// The product of the two stays below Number.MAX_SAFE_INTEGER.
const HASH_MULTIPLIER = 65_599;
const HASH_MODULUS = 4_294_967_291;

export interface ReminderNotification {
  /**
   * `<reminder key>#<hash of fireAt, title and body>`. The system lists only ids, so the hash is
   * what shows that a scheduled notification is out of date.
   */
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
}

function formatBody({event, offsetDays}: Reminder, t: TFunction): string {
  const date = formatDate(event.date, t);
  if (event.milestone !== null) {
    return t(`tracker.notification.milestone${offsetDays}d`, {date, step: event.milestone.text});
  }
  const dateType = event.application.isDeadlineExpected ? 'expected' : 'deadline';
  return t(`tracker.notification.${dateType}${offsetDays}d`, {date});
}

export function buildNotification(
  reminder: Reminder,
  catalogue: Catalogue | null,
  t: TFunction,
): ReminderNotification {
  const {key, fireAt, event} = reminder;
  const providerName = findTrackedRecord(catalogue, event.application)?.providerName;
  const title = joinDetails(event.application.title, providerName);
  const body = formatBody(reminder, t);
  const hash = hashText([fireAt.getTime(), title, body].join('\n'));
  return {id: `${key}#${hash}`, fireAt, title, body};
}

export function parseReminderKey(notificationId: string): string {
  return notificationId.replace(/#.*/, '');
}

export function parseApplicationId(notificationId: string): string {
  return notificationId.replace(/:.*/, '');
}
