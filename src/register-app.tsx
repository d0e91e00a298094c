import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { AppDependencies } from '@/adapters/app-dependencies';
import AppProviders from '@/components/app-providers';
import { createAppServices } from '@/stores/app-services';

const routeContext = require.context('./app');

export function registerApp(dependencies: AppDependencies): void {
  const services = createAppServices(dependencies);

  function App(): ReactNode {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  // Started before the first render, so storage and the server answer while the routes and fonts load.
  void services.restoreSession();
  registerRootComponent(App);
}
