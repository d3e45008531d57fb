import type { NotificationType } from '@portal/contract/notifications';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { IconComponent } from '../../ui/icon';

export const ICON_BY_NOTIFICATION_TYPE: Record<NotificationType, IconComponent> = {
  'appointment-reminder': CalendarClock,
  'appointment-cancelled': CalendarX,
  'result-ready': FlaskConical,
  'homecare-status': HandHeart,
  'guardian-expiry': UsersRound,
};
