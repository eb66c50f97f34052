import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { StorageNoticeLayout } from '../components/common/StorageNoticeLayout';
import { useHasOpenOverlay } from '../contexts/OverlayContext';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { GlossaryScreen } from '../screens/main/GlossaryScreen';
import { LiveScreen } from '../screens/main/LiveScreen';
import { MeetingDetailScreen } from '../screens/main/MeetingDetailScreen';
import { NewMeetingScreen } from '../screens/main/NewMeetingScreen';
import { PaywallScreen } from '../screens/main/PaywallScreen';
import { createNavigationTheme } from '../styles/libraryThemes';
import { useTheme } from '../styles/useTheme';
import { MainTabNavigator } from './MainTabNavigator';
import { createSheetOptions } from './sheetOptions';
import type { RootStackParamList } from './types';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();

  return (
    <OverlayBackground>
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        <Stack.Navigator
          screenLayout={renderScreenLayout}
          screenOptions={{
            headerShown: false,
            presentation: 'card',
            cardStyle: styles.fill,
            animation: isMotionReduced ? 'none' : undefined,
            // Without animation a detached screen loses its layout, and its list mounts every row.
            detachPreviousScreen: false,
          }}
        >
          {isSignedIn ? (
            <>
              <Stack.Screen name="Tabs" component={MainTabNavigator} />
              <Stack.Screen name="Live" component={LiveScreen} />
              <Stack.Screen name="MeetingDetail" component={MeetingDetailScreen} />
              <Stack.Screen name="Glossary" component={GlossaryScreen} />
              <Stack.Group
                screenLayout={renderSheetLayout}
                screenOptions={createSheetOptions(theme)}
              >
                <Stack.Screen name="NewMeeting" component={NewMeetingScreen} />
                <Stack.Screen name="Paywall" component={PaywallScreen} />
              </Stack.Group>
            </>
          ) : (
            <>
              <Stack.Screen
                name="SignIn"
                component={SignInScreen}
                options={{ animationTypeForReplace: 'pop' }}
              />
              <Stack.Screen name="SignUp" component={SignUpScreen} />
              <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </OverlayBackground>
  );
}

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <StorageNoticeLayout>
      <ErrorBoundary>{children}</ErrorBoundary>
    </StorageNoticeLayout>
  );
}

function renderSheetLayout({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

/** Hides the screens from screen readers while a dialog or a sheet covers them. */
function OverlayBackground({ children }: { children: ReactNode }): ReactNode {
  return (
    // Without `collapsable`, a change of `aria-hidden` would move the screens to another native view.
    <View aria-hidden={useHasOpenOverlay()} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
