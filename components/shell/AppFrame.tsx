import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FONT_FAMILIES } from '../../constants/typography';
import { SheetStack } from '../ui/SheetStack';
import { SystemThemeProvider } from '../ui/theme';
import { Toast } from '../ui/Toast';
import { NavigationTheme } from './NavigationTheme';
import { PromptPresenter } from './PromptPresenter';

const FONTS = {
  ...Ionicons.font,
  [FONT_FAMILIES.numerals]: require('../../assets/fonts/BarlowCondensed-Bold.ttf'),
  [FONT_FAMILIES.wordmark]: require('../../assets/fonts/Doto-Black.ttf'),
};

/** Provides fonts, theme, gestures, sheets and the toast to every route. */
export function AppFrame({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SystemThemeProvider>
        <StatusBar style="auto" />
        <SheetStack>
          <NavigationTheme>{children}</NavigationTheme>
          <PromptPresenter />
        </SheetStack>
        <Toast />
      </SystemThemeProvider>
    </GestureHandlerRootView>
  );
}
