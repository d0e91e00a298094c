import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import RushLobby from '@/components/rush/rush-lobby';
import RoundIconButton from '@/components/ui/round-icon-button';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';

export default function RushScreen(): ReactNode {
  const router = useRouter();
  return (
    <SafeScreen hasBottomInset={false}>
      <ScreenHeader title="Charades Rush">
        <RoundIconButton icon="tune-variant" label="Preferences" onPress={() => router.navigate('/preferences')} />
      </ScreenHeader>
      <RushLobby />
    </SafeScreen>
  );
}
