import type { IndicatorType } from '@portal/contract/indicator-rules';
import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Percent from 'lucide-react-native/icons/percent';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Ruler from 'lucide-react-native/icons/ruler';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Weight from 'lucide-react-native/icons/weight';
import type { IconComponent } from '../../ui/icon';

export const INDICATOR_ICONS: Record<IndicatorType, IconComponent> = {
  bloodPressure: Gauge,
  glucose: Droplet,
  weight: Weight,
  bmi: PersonStanding,
  pulse: Activity,
  temperature: Thermometer,
  height: Ruler,
  steps: Footprints,
  heartRate: HeartPulse,
  bodyFat: Percent,
};
