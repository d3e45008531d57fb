import type { NotificationType } from '@portal/contract/notifications';
import Bell from 'lucide-react-native/icons/bell';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { IconComponent } from '../../ui/icon';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import type { Tint } from '../../ui/theme';

interface Appearance {
  icon: IconComponent;
  tone: Tint;
}

/** A type that is newer than this app has no entry. */
const APPEARANCE_BY_TYPE: Record<NotificationType, Appearance | undefined> = {
  'appointment-reminder': RECORD_APPEARANCE.appointment,
  'appointment-changed': RECORD_APPEARANCE.appointment,
  'appointment-cancelled': { icon: CalendarX, tone: 'danger' },
  'slot-available': RECORD_APPEARANCE.waitlistEntry,
  'medication-changed': RECORD_APPEARANCE.medication,
  'result-ready': RECORD_APPEARANCE.labReport,
  'conversation-reply': RECORD_APPEARANCE.conversation,
  'follow-up-reminder': RECORD_APPEARANCE.visit,
  'homecare-status': RECORD_APPEARANCE.homeCare,
  'homecare-reminder': RECORD_APPEARANCE.homeCare,
  'guardian-expiry': { icon: UsersRound, tone: 'warning' },
};

export function getNotificationAppearance(type: NotificationType): Appearance {
  return APPEARANCE_BY_TYPE[type] ?? { icon: Bell, tone: 'neutral' };
}
