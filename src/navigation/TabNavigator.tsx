import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ProjectsScreen } from '@/features/projects/ProjectsScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { useFontScale } from '@/lib/layoutHooks';
import { TEXT_VARIANTS, usePalette } from '@/lib/theme';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, { focused: IconName; unfocused: IconName }> = {
  Projects: { focused: 'albums', unfocused: 'albums-outline' },
  Settings: { focused: 'settings', unfocused: 'settings-outline' },
};

export function TabNavigator() {
  const palette = usePalette();
  const height =
    40 + TEXT_VARIANTS.toolLabel.lineHeight * useFontScale() + useSafeAreaInsets().bottom;
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.mutedText,
        tabBarLabelStyle: TEXT_VARIANTS.toolLabel,
        tabBarStyle: { height },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'focused' : 'unfocused']}
            size={24}
            color={focused ? 'accent' : 'mutedText'}
          />
        ),
      })}
    >
      <Tabs.Screen name="Projects" component={ProjectsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
