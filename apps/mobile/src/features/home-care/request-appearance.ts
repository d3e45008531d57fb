import type { HomeCareType } from '@portal/contract/home-care';
import type { HomeCareStatus } from '@portal/contract/home-care-status';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Camera from 'lucide-react-native/icons/camera';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import type { IconComponent } from '../../ui/icon';
import type { Tint, Tone } from '../../ui/theme';

export const ICON_BY_TYPE: Record<HomeCareType, IconComponent> = {
  labPackage: TestTubes,
  customPackage: ListChecks,
  formUpload: Camera,
  doctorVisit: Stethoscope,
  nurseVisit: Syringe,
  device: Accessibility,
  imaging: ScanLine,
};

export const TINT_BY_TYPE: Record<HomeCareType, Tint> = {
  labPackage: 'purple',
  customPackage: 'info',
  formUpload: 'warning',
  doctorVisit: 'success',
  nurseVisit: 'teal',
  device: 'info',
  imaging: 'purple',
};

export const TONE_BY_STATUS: Record<HomeCareStatus, Tone> = {
  awaitingQuote: 'neutral',
  awaitingPayment: 'warning',
  submitted: 'info',
  confirmed: 'info',
  onTheWay: 'info',
  completed: 'success',
  cancelled: 'danger',
};
