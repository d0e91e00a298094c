import { idParamsSchema } from '@charmade/contract/primitives';
import { Redirect, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import GameLoader from '@/components/game/game-loader';
import { darkTheme } from '@/theme/themes';

export default function GameScreen(): ReactNode {
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  const isFocused = useIsFocused();
  if (!params) return <Redirect href="/" />;

  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      {/* The key starts each game with its own state, so the camera and microphone are off again. */}
      <GameLoader key={params.id} gameId={params.id} />
    </ThemeProvider>
  );
}
