import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { MeetingsScreen } from '../screens/main/MeetingsScreen';
import { SettingsScreen } from '../screens/main/SettingsScreen';
import type { MainTabParamList } from './types';

const Tab = createBottomTabNavigator<MainTabParamList>();
const TAB_BAR_HEIGHT = 58;

export function MainTabNavigator(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="Meetings"
        component={MeetingsScreen}
        options={createTabOptions(t('meetings.title'), 'chatbubbles', 'chatbubbles-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings.title'), 'settings', 'settings-outline')}
      />
    </Tab.Navigator>
  );
}

function createTabOptions(
  title: string,
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={24}
        color={focused ? 'primary' : 'textMuted'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="caption"
        color={focused ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </AppText>
    ),
  };
}
