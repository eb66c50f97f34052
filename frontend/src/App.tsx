import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './components/common/ErrorBoundary';
import { PAPER_SETTINGS } from './components/common/Icon';
import { ToastProvider } from './components/common/ToastProvider';
import { OverlayProvider } from './contexts/OverlayContext';
import { ServicesContext } from './contexts/ServicesContext';
import { useAppSelector } from './hooks/useAppStore';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { selectAuthStatus } from './store/auth/selectors';
import type { AppStore } from './store/createAppStore';
import { selectReaderLang } from './store/profile/selectors';
import { FONT_ASSETS } from './styles/fontAssets';
import { createPaperTheme } from './styles/libraryThemes';
import { useTheme } from './styles/useTheme';
import type { Services } from './types/services';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Created by the entry point: Android can recreate the React root while a recording goes on. */
  store: AppStore;
}

export function App({ services, store }: AppProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <AppContent />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

/** Keeps the splash screen up until the first screen can be drawn in its font and language. */
function AppContent(): ReactNode {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const authStatus = useAppSelector(selectAuthStatus);
  const readerLang = useAppSelector(selectReaderLang);
  // If a font fails to load, the app opens in the system font.
  const isReady = (areFontsLoaded || fontError !== null) && authStatus !== 'loading';

  useLayoutEffect(() => void i18n.changeLanguage(readerLang), [readerLang]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  // PaperProvider hosts the dialogs and sheets, so every context that they use is above it.
  return (
    <ErrorBoundary>
      <ToastProvider>
        <OverlayProvider>
          <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
            <RootNavigator isSignedIn={authStatus === 'signedIn'} />
          </PaperProvider>
        </OverlayProvider>
      </ToastProvider>
    </ErrorBoundary>
  );
}
