import { router, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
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

/** An app with no services opens on Services, unless a link opened another screen over the tabs. */
function useFirstLaunch(): void {
  const isEmpty = useServicesAtOpening().data?.length === 0;
  const focused = useIsFocused();
  const openServices = useEffectEvent(() => focused && router.replace('/services'));
  useEffect(() => {
    if (isEmpty) openServices();
  }, [isEmpty]);
}

export function TabShell(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useFirstLaunch();
  return (
    <Tabs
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
