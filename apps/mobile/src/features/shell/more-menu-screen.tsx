import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Hospital from 'lucide-react-native/icons/hospital';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { FamilyMenuRow } from './family-menu-row';
import { MenuGroup } from './menu-group';

export function MoreMenuScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('shell.tabs.more')}>
      <ListGroup>
        <FamilyMenuRow />
      </ListGroup>
      <MenuGroup
        items={[
          { name: 'directory', icon: Hospital, tone: 'info', href: '/directory' },
          { name: 'pharmacies', icon: MapPinPlus, tone: 'success', href: '/pharmacies' },
        ]}
      />
      <MenuGroup
        items={[
          { name: 'library', icon: BookOpen, tone: 'teal', href: '/library' },
          { name: 'quizzes', icon: Award, tone: 'purple', href: '/quizzes' },
        ]}
      />
      <MenuGroup
        items={[
          { name: 'settings', icon: Settings, tone: 'neutral', href: '/settings' },
          { name: 'help', icon: LifeBuoy, tone: 'danger', href: '/help' },
        ]}
      />
    </Screen>
  );
}
