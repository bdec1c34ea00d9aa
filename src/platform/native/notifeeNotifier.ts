import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';

import {lightTheme} from '../../theme/tokens';
import type {NotificationPermission, Notifier} from '../types';

const CHANNEL_ID = 'reminders';

/** Notifee parses a notification's text as HTML on Android, and as plain text on iOS. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function scheduleNotification(
  id: string,
  fireAt: Date,
  title: string,
  body: string,
): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title: encodeText(title),
      body: encodeText(body),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: lightTheme.colors.primary,
        style: {type: AndroidStyle.BIGTEXT, text: encodeText(body)},
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      // Fires during Doze and needs no exact-alarm permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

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

/** Merges foreground events, background events and the initial notification. */
function createPressSource(): Notifier['subscribeToPresses'] {
  // A cold start reports one press through more than one of them.
  const reportedIds = new Set<string>();
  let pressListener: ((id: string) => void) | null = null;
  let pendingId: string | null = null;

  function flushPendingPress(): void {
    if (pressListener !== null && pendingId !== null) {
      pressListener(pendingId);
      pendingId = null;
    }
  }

  function reportPress(id: string | undefined): void {
    if (id !== undefined && !reportedIds.has(id)) {
      reportedIds.add(id);
      pendingId = id;
      flushPendingPress();
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification?.id);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    pressListener = listener;
    flushPendingPress();
    // Android reads this from the activity, which need not exist yet while `index.js` loads.
    notifee.getInitialNotification().then(
      initial => reportPress(initial?.notification.id),
      error => console.warn('getInitialNotification failed', error),
    );
    return () => {
      pressListener = null;
    };
  };
}

/** Must be called while `index.js` loads, which is when Notifee takes its background handler. */
export function createNotifeeNotifier(): Notifier {
  return {
    schedule: scheduleNotification,
    cancel: id => notifee.cancelTriggerNotification(id),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    async createChannel(name) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
    },
    getPermission,
    requestPermission: () => notifee.requestPermission().then(getPermission, getPermission),
    // `openNotificationSettings` does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    subscribeToPresses: createPressSource(),
  };
}
