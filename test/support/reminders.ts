import dayjs from 'dayjs';

import type {FakeNotifier} from '../fakes/FakeNotifier';

/** Returns the local time of each scheduled notification as `YYYY-MM-DD HH:mm`, earliest first. */
export function listFireTimes(notifier: FakeNotifier) {
  return [...notifier.scheduled.values()]
    .map(({fireAt}) => dayjs(fireAt).format('YYYY-MM-DD HH:mm'))
    .sort();
}
