import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { useColors } from '../../ui/theme';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { routeName: '(home)', labelKey: 'shell.tabs.home', icon: House },
  { routeName: '(appointments)', labelKey: 'shell.tabs.appointments', icon: CalendarDays },
  { routeName: '(health)', labelKey: 'shell.tabs.health', icon: HeartPulse },
  { routeName: '(home-care)', labelKey: 'shell.tabs.homeCare', icon: HandHeart },
  { routeName: '(more)', labelKey: 'shell.tabs.more', icon: Menu },
] as const;

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        // The profile can change on Home, so no other tab may keep a record open.
        popToTopOnBlur: true,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: {
          fontSize: 11,
          fontWeight: '500',
          letterSpacing: -0.2,
          marginHorizontal: -5,
          maxWidth: 120,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
        },
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t('shell.tabLabel', { name: t(labelKey) }),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} color={focused ? 'brand' : 'textSecondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
