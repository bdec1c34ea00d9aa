// Runs Notifee's own JavaScript, including its validators, over a mock of its native module.
import type {Notifier} from '../../src/platform/types';

const NOTIFICATION_EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const PRESS_EVENT = {type: 1, detail: {notification: {id: 'reminder'}}};
const DELIVERED_EVENT = {...PRESS_EVENT, type: 3};
const FIRE_AT = new Date('2099-09-23T09:00:00');

function loadAdapter(platform: 'android' | 'ios') {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(undefined),
    createTriggerNotification: jest.fn().mockResolvedValue(undefined),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn().mockResolvedValue({authorizationStatus: 1}),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  };
  NativeModules.NotifeeApiModule = nativeModule;
  const notifier: Notifier =
    require('../../src/platform/native/notifeeNotifier').createNotifeeNotifier();

  function emitBackgroundEvent(event: object) {
    if (platform === 'ios') {
      return DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT, event);
    }
    const [, getTask] = registerTask.mock.calls.find(([name]) => name === NOTIFICATION_EVENT)!;
    return (getTask as () => (event: object) => Promise<void>)()(event);
  }

  const emitForegroundEvent = (event: object) => DeviceEventEmitter.emit(NOTIFICATION_EVENT, event);
  return {notifier, nativeModule, Linking, emitForegroundEvent, emitBackgroundEvent};
}

async function subscribeListener(notifier: Notifier) {
  const listener = jest.fn();
  notifier.subscribeToPresses(listener);
  await new Promise<void>(resolve => setImmediate(resolve));
  return listener;
}

async function getScheduledArguments(platform: 'android' | 'ios', title = 'LLB') {
  const {notifier, nativeModule} = loadAdapter(platform);
  await notifier.schedule('reminder', FIRE_AT, title, 'Due tomorrow');
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return {notification, trigger};
}

describe.each(['android', 'ios'] as const)('on %s', platform => {
  it('reads the settings when the permission request rejects', async () => {
    const {notifier, nativeModule} = loadAdapter(platform);
    nativeModule.requestPermission.mockRejectedValue(new Error('No activity'));
    nativeModule.getNotificationSettings.mockResolvedValue({authorizationStatus: 0});

    expect(await notifier.requestPermission()).toBe('denied');
  });

  it('reports the notification that launched the app', async () => {
    const {notifier, nativeModule} = loadAdapter(platform);
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    expect((await subscribeListener(notifier)).mock.calls).toEqual([['reminder']]);
  });

  it('reports a press once when it also arrives as the initial notification', async () => {
    const {notifier, nativeModule, emitForegroundEvent} = loadAdapter(platform);
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    emitForegroundEvent(PRESS_EVENT);

    expect((await subscribeListener(notifier)).mock.calls).toEqual([['reminder']]);
  });

  it('keeps a background press until there is a listener', async () => {
    const {notifier, emitBackgroundEvent} = loadAdapter(platform);

    await emitBackgroundEvent(PRESS_EVENT);

    expect((await subscribeListener(notifier)).mock.calls).toEqual([['reminder']]);
  });

  it.each([
    ['reports a foreground press', PRESS_EVENT, 1],
    ['ignores a delivery', DELIVERED_EVENT, 0],
  ])('%s', async (_title, event, expectedCount) => {
    const {notifier, emitForegroundEvent} = loadAdapter(platform);
    const listener = await subscribeListener(notifier);

    emitForegroundEvent(event);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('only on android', () => {
  it('schedules an inexact alarm that fires during Doze', async () => {
    const {trigger} = await getScheduledArguments('android');

    const {AlarmType} = require('@notifee/react-native');
    expect(trigger).toMatchObject({
      timestamp: FIRE_AT.getTime(),
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  });

  it('sets the channel, the small icon and the activity to launch', async () => {
    const {notification} = await getScheduledArguments('android');

    expect(notification.android).toMatchObject({
      channelId: 'reminders',
      smallIcon: 'ic_notification',
      pressAction: {launchActivity: 'default'},
    });
  });

  it('escapes HTML in the text', async () => {
    const {notification} = await getScheduledArguments('android', 'R&D <b>');

    expect(notification.title).toBe('R&amp;D &lt;b>');
  });

  it('creates an audible channel with the given name', async () => {
    const {notifier, nativeModule} = loadAdapter('android');

    await notifier.createChannel('Izikhumbuzi');

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id: 'reminders', name: 'Izikhumbuzi', sound: 'default'}),
    );
  });

  it('treats a blocked channel as denied', async () => {
    const {notifier, nativeModule} = loadAdapter('android');
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await notifier.getPermission()).toBe('denied');
  });

  it('opens the notification settings', async () => {
    const {notifier, nativeModule} = loadAdapter('android');

    await notifier.openSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});

describe('only on ios', () => {
  it('schedules unescaped text with a sound', async () => {
    const {notification} = await getScheduledArguments('ios', 'R&D <b>');

    expect(notification).toMatchObject({title: 'R&D <b>', ios: {sound: 'default'}});
  });

  it('distinguishes an undetermined permission from a denied one', async () => {
    const {notifier, nativeModule} = loadAdapter('ios');
    nativeModule.getNotificationSettings.mockResolvedValue({authorizationStatus: -1});

    expect(await notifier.getPermission()).toBe('undetermined');
  });

  it("opens the app's settings", async () => {
    const {notifier, Linking} = loadAdapter('ios');

    await notifier.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
