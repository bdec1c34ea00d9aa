import type {NotificationPermission, Notifier} from '../../src/platform/types';

/** Records what the app schedules and cancels. */
export class FakeNotifier implements Notifier {
  readonly scheduled = new Map<string, {fireAt: Date; title: string; body: string}>();
  readonly calls: {method: 'schedule' | 'cancel'; id: string}[] = [];
  /** How many of the next `schedule` and `cancel` calls reject. */
  pendingFailureCount = 0;
  channelName: string | null = null;
  permission: NotificationPermission = 'undetermined';
  /** What the user answers when asked for permission. */
  permissionAnswer: NotificationPermission = 'granted';
  permissionRequestCount = 0;
  settingsOpenCount = 0;
  /** The notification whose press launched the app. */
  initialPressId: string | null = null;
  pressListener: ((id: string) => void) | null = null;

  private recordCall(method: 'schedule' | 'cancel', id: string) {
    this.calls.push({method, id});
    if (this.pendingFailureCount > 0) {
      this.pendingFailureCount -= 1;
      throw new Error(`${method} failed for id ${id}`);
    }
  }

  async schedule(id: string, fireAt: Date, title: string, body: string) {
    this.recordCall('schedule', id);
    this.scheduled.set(id, {fireAt, title, body});
  }

  async cancel(id: string) {
    this.recordCall('cancel', id);
    this.scheduled.delete(id);
  }

  async getScheduledIds() {
    return [...this.scheduled.keys()];
  }

  async createChannel(name: string) {
    this.channelName = name;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') {
      this.permission = this.permissionAnswer;
    }
    return this.permission;
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }

  subscribeToPresses(listener: (id: string) => void) {
    this.pressListener = listener;
    if (this.initialPressId !== null) {
      listener(this.initialPressId);
    }
    return () => {
      this.pressListener = null;
    };
  }
}
