import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';
import type { IconComponent } from './icon';
import type { Tint } from './theme';

/** Each kind of record has the same icon and colour on every screen. */
export const RECORD_APPEARANCE = {
  appointment: { icon: CalendarDays, tone: 'info' },
  waitlistEntry: { icon: Hourglass, tone: 'info' },
  visit: { icon: Stethoscope, tone: 'success' },
  labReport: { icon: FlaskConical, tone: 'purple' },
  document: { icon: FileText, tone: 'warning' },
  conversation: { icon: MessagesSquare, tone: 'info' },
  homeCare: { icon: HandHeart, tone: 'teal' },
  medication: { icon: Pill, tone: 'info' },
  allergy: { icon: ShieldAlert, tone: 'danger' },
  condition: { icon: HeartPulse, tone: 'purple' },
  immunization: { icon: Syringe, tone: 'teal' },
} satisfies Record<string, { icon: IconComponent; tone: Tint }>;
