import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import {Linking} from 'react-native';

import type {NotificationPermission, Notifier} from '../types';

const CHANNEL_ID = 'reminders';

async function getPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

/** Must be called while `index.js` loads, which is when Notifee takes its background handler. */
export function createNotifeeNotifier(): Notifier {
  let pressListener: ((id: string) => void) | null = null;
  let pendingPressId: string | null = null;

  function handleEvent({type, detail}: Event): void {
    const id = detail.notification?.id;
    if (type !== EventType.PRESS || id === undefined) {
      return;
    }
    if (pressListener) {
      pressListener(id);
    } else {
      pendingPressId = id;
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    async schedule(id, fireAt, title, body) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: 'Reminders',
        importance: AndroidImportance.HIGH,
      });
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          android: {channelId: CHANNEL_ID, pressAction: {id: 'default'}},
          ios: {sound: 'default'},
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt.getTime(),
          // Fires during Doze and needs no exact-alarm permission.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    },
    cancel: id => notifee.cancelTriggerNotification(id),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    getPermission,
    requestPermission: () => notifee.requestPermission().then(getPermission, getPermission),
    openSettings: () => Linking.openSettings(),
    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingPressId !== null) {
        listener(pendingPressId);
        pendingPressId = null;
      }
      return () => {
        pressListener = null;
      };
    },
  };
}
