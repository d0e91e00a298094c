import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused, Android's back button calls `onBackPress` instead of closing it. */
export function useHardwareBack(onBackPress: () => void): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
