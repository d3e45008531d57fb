import type { DoseStatus } from '@portal/contract/medication-reminders';

/** `time` is `HH:MM` on the phone's clock. In `weekday`, Monday is 1. */
export type ReminderTrigger =
  | { type: 'once'; instant: Date }
  | { type: 'daily'; time: string }
  | { type: 'weekly'; time: string; weekday: number };

/** The doses that one notification is for. */
export interface ReminderSubject {
  profileId: string;
  time: string;
  medicationIds: string[];
}

export interface ReminderNotification {
  id: string;
  title: string;
  body: string;
  trigger: ReminderTrigger;
  subject: ReminderSubject;
}

export interface ReminderResponse {
  /** Null when the user tapped the notification, not one of its buttons. */
  status: DoseStatus | null;
  subject: ReminderSubject;
  deliveredAt: Date;
}

/** Local notifications. They need the permission that `PushNotifications` requests. */
export interface ReminderNotifications {
  /** Sets the name of the Android channel and the labels of the two buttons. */
  configureLabels: (labels: Record<DoseStatus | 'channelName', string>) => Promise<void>;
  /** Replaces a scheduled notification that has the same `id`. */
  scheduleNotification: (notification: ReminderNotification) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  cancelNotification: (id: string) => Promise<void>;
  /** Removes each delivered reminder for which `isCurrent` returns false. */
  retainDeliveredNotifications: (isCurrent: (subject: ReminderSubject) => boolean) => Promise<void>;
  /**
   * Reports each response once. One before the subscription, such as the one that launched the app,
   * is reported first. Returns the function that unsubscribes.
   */
  subscribeToResponses: (listener: (response: ReminderResponse) => void) => () => void;
  /** False when Android may deliver a reminder up to an hour late. */
  hasExactAlarmPermission: () => Promise<boolean>;
  /** Opens the system's setting, and resolves when the user returns. */
  requestExactAlarmPermission: () => Promise<void>;
}
