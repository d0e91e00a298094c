import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import GameLoader from '@/components/game/game-loader';
import { darkTheme } from '@/theme/themes';

export default function GameScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isFocused = useIsFocused();
  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      {/* The key starts each game with its own state, so the camera and microphone are off again. */}
      <GameLoader key={id} gameId={id} />
    </ThemeProvider>
  );
}
