import type { Appointment } from '@portal/contract/appointments';
import type { AppointmentKind } from '@portal/contract/slots';
import Hospital from 'lucide-react-native/icons/hospital';
import Video from 'lucide-react-native/icons/video';
import type { IconComponent } from '../../ui/icon';
import type { Tone } from '../../ui/theme';

export const ICON_BY_KIND: Record<AppointmentKind, IconComponent> = {
  inPerson: Hospital,
  video: Video,
};

/** `past` is for an appointment that is over, without word of whether the patient attended. */
export const TONE_BY_STATUS: Record<Appointment['status'] | 'past', Tone> = {
  booked: 'success',
  completed: 'neutral',
  past: 'neutral',
  cancelled: 'danger',
  noShow: 'warning',
};
