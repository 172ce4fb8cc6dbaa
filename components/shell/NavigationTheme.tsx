import { DefaultTheme, ThemeProvider } from 'expo-router/react-navigation';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { usePalette } from '../ui/theme';

/** Gives every navigator, and the window behind them, the page colour. */
export function NavigationTheme({ children }: { children: ReactNode }) {
  const { page } = usePalette();
  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);

  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } };
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
