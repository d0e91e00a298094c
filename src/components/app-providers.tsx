import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { AppServicesContext } from '@/hooks/use-app-services';
import type { AppServices } from '@/stores/app-services';
import { darkTheme, lightTheme } from '@/theme/themes';

export default function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <PaperProvider theme={theme}>{children}</PaperProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AppServicesContext>
  );
}
