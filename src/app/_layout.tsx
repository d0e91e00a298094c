import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import RootNavigator from '@/components/navigation/root-navigator';
import ToastHost from '@/components/ui/toast-host';
import { useAppStartup } from '@/hooks/use-app-startup';
import { useAppTheme } from '@/hooks/use-app-theme';

export { default as ErrorBoundary } from '@/components/navigation/crash-screen';

export default function RootLayout(): ReactNode {
  const { colors, dark } = useAppTheme();
  const isReady = useAppStartup();
  if (!isReady) return null;

  return (
    <ThemeProvider value={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }}>
      <StatusBar style="auto" />
      <RootNavigator />
      <ToastHost />
    </ThemeProvider>
  );
}
