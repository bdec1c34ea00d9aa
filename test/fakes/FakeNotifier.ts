import type {NotificationPermission, Notifier} from '../../src/platform/types';

/** Records what the app schedules and cancels. */
export class FakeNotifier implements Notifier {
  readonly scheduled = new Map<string, {fireAt: Date; title: string; body: string}>();
  readonly calls: {method: 'schedule' | 'cancel'; id: string}[] = [];
  permission: NotificationPermission = 'undetermined';
  /** What the user answers when asked for permission. */
  permissionAnswer: NotificationPermission = 'granted';
  settingsOpenCount = 0;
  pressListener: ((id: string) => void) | null = null;

  async schedule(id: string, fireAt: Date, title: string, body: string) {
    this.calls.push({method: 'schedule', id});
    this.scheduled.set(id, {fireAt, title, body});
  }

  async cancel(id: string) {
    this.calls.push({method: 'cancel', id});
    this.scheduled.delete(id);
  }

  async getScheduledIds() {
    return [...this.scheduled.keys()];
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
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
    return () => {
      this.pressListener = null;
    };
  }
}
