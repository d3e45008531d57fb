import type { InboxItem } from '@portal/contract/notifications';
import {
  composeCancellationText,
  composeChangeText,
  composeReminderText,
} from './messages/appointment-messages.ts';
import { composeConversationText } from './messages/conversation-messages.ts';
import { composeDocumentText } from './messages/document-messages.ts';
import { composeFollowUpText } from './messages/follow-up-messages.ts';
import { composeGuardianExpiryText } from './messages/guardian-messages.ts';
import {
  composeHomeCareText,
  composeHomeVisitReminderText,
} from './messages/home-care-messages.ts';
import { composeLabReportText } from './messages/lab-result-messages.ts';
import {
  composeMedicationChangeText,
  composeReminderRemovalText,
} from './messages/medication-messages.ts';
import { composeOfferText } from './messages/waitlist-messages.ts';
import type { NotificationText, StoredNotification } from './notification-types.ts';

export function renderNotificationText(notification: StoredNotification): NotificationText {
  if (notification.storedText) return notification.storedText;

  switch (notification.type) {
    case 'appointment-reminder':
      return composeReminderText(notification, notification.subject, notification.parameters);
    case 'appointment-changed':
      return composeChangeText(notification, notification.subject, notification.parameters);
    case 'appointment-cancelled':
      return composeCancellationText(notification, notification.subject, notification.parameters);
    case 'slot-available':
      return composeOfferText(notification, notification.subject, notification.parameters);
    case 'medication-changed':
      return notification.subjectKind === 'clinicalItem'
        ? composeMedicationChangeText(notification, notification.subject, notification.parameters)
        : composeReminderRemovalText(notification, notification.parameters);
    case 'result-ready':
      return notification.subjectKind === 'document'
        ? composeDocumentText(notification, notification.subject, notification.parameters)
        : composeLabReportText(notification, notification.subject, notification.parameters);
    case 'conversation-reply':
      return composeConversationText(notification, notification.subject, notification.parameters);
    case 'follow-up-reminder':
      return composeFollowUpText(notification, notification.subject, notification.parameters);
    case 'homecare-status':
      return composeHomeCareText(notification, notification.subject, notification.parameters);
    case 'homecare-reminder':
      return composeHomeVisitReminderText(notification, notification.subject);
    case 'guardian-expiry':
      return composeGuardianExpiryText(notification, notification.subject);
  }
}

function getVideoCallStart(notification: StoredNotification): string | null {
  switch (notification.subjectKind) {
    case 'appointment':
    case 'waitlistEntry':
      return notification.subject.kind === 'video' ? notification.parameters.startsAt : null;
    default:
      return null;
  }
}

export function renderInboxItem(notification: StoredNotification): InboxItem {
  const { id, profileId, type, link, createdAt, readAt } = notification;
  const { title, body } = renderNotificationText(notification);
  const videoCallStartsAt = getVideoCallStart(notification);

  return { id, profileId, type, title, body, link, createdAt, readAt, videoCallStartsAt };
}
