import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSessionStore } from '@/stores/session';
import { fontAssets } from '@/theme/typography';

/** Loads the fonts, waits for the stored session, then hides the splash screen. Returns whether both are ready. */
export function useAppStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...MaterialCommunityIcons.font });
  const isSessionRestored = useSessionStore(({ status }) => status !== 'restoring');
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // Stale queries are fetched again when the app returns to the foreground.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return isReady;
}
