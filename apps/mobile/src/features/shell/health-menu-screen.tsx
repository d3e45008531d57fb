import Activity from 'lucide-react-native/icons/activity';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListTree from 'lucide-react-native/icons/list-tree';
import Share from 'lucide-react-native/icons/share';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { MenuGroup } from './menu-group';

export function HealthMenuScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('shell.tabs.health')} hasPatientData>
      <MenuGroup items={[{ name: 'timeline', icon: ListTree, href: '/timeline' }]} />
      <MenuGroup
        items={[
          { name: 'records', icon: FileText, href: '/records' },
          { name: 'labResults', icon: FlaskConical, href: '/lab-results' },
          { name: 'visits', icon: Stethoscope, href: '/visits' },
          { name: 'indicators', icon: Activity, href: '/indicators' },
        ]}
      />
      <MenuGroup items={[{ name: 'export', icon: Share, href: '/export' }]} />
    </Screen>
  );
}
