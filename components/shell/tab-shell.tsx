import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/use-palette';
import { useServicesAtOpening } from '@/hooks/use-services';
import { Icon, type IconName } from '../ui/icon';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Today', icon: 'sun' },
  { name: 'calendar', title: 'Calendar', icon: 'calendar' },
  { name: 'services', title: 'Services', icon: 'list' },
  { name: 'analysis', title: 'Analysis', icon: 'bar-chart-2' },
];

const BAR_HEIGHT = 58;

export function TabShell(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const services = useServicesAtOpening();
  const [leftToday, setLeftToday] = useState(false);
  // An app with no services opens on Services, without a glimpse of Today first.
  const firstLaunch = services.data?.length === 0 && !leftToday;
  if (services.isPending) return null;
  return (
    <Tabs
      screenLayout={({ route, children }) =>
        firstLaunch && route.name === 'index' ? <Redirect href="/services" /> : children
      }
      screenListeners={({ route }) => ({
        focus: () => firstLaunch && route.name !== 'index' && setLeftToday(true),
      })}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: { fontSize: 11, fontWeight: '600' },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon name={icon} size={22} color={focused ? 'accent' : 'muted'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
