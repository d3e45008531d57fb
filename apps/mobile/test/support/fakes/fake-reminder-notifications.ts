import type {
  ReminderNotification,
  ReminderResponse,
  ReminderSubject,
} from '../../../src/ports/reminder-notifications';

export class FakeReminderNotifications {
  isExactAlarmGranted = true;
  deliveredSubjects: ReminderSubject[] = [];
  readonly #notificationById = new Map<string, ReminderNotification>();
  #listener?: (response: ReminderResponse) => void;
  #unreportedResponse?: ReminderResponse;

  get scheduledNotifications() {
    return [...this.#notificationById.values()];
  }

  sendResponse(response: ReminderResponse) {
    if (this.#listener) this.#listener(response);
    else this.#unreportedResponse = response;
  }

  configureLabels = async () => {};
  listScheduledIds = async () => [...this.#notificationById.keys()];
  cancelNotification = async (id: string) => void this.#notificationById.delete(id);
  hasExactAlarmPermission = async () => this.isExactAlarmGranted;

  retainDeliveredNotifications = async (isCurrent: (subject: ReminderSubject) => boolean) => {
    this.deliveredSubjects = this.deliveredSubjects.filter(isCurrent);
  };

  requestExactAlarmPermission = async () => {
    this.isExactAlarmGranted = true;
  };

  scheduleNotification = async (notification: ReminderNotification) => {
    this.#notificationById.set(notification.id, notification);
  };

  subscribeToResponses = (listener: (response: ReminderResponse) => void) => {
    if (this.#unreportedResponse) listener(this.#unreportedResponse);
    this.#unreportedResponse = undefined;

    this.#listener = listener;
    return () => {
      this.#listener = undefined;
    };
  };
}
