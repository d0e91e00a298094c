import type { ReactNode } from 'react';

import RoundIconButton from '@/components/ui/round-icon-button';

export default function SafetyButton({ onPress }: { onPress: () => void }): ReactNode {
  return <RoundIconButton icon="shield-outline" label="Safety: report or block" variant="tonal" onPress={onPress} />;
}
