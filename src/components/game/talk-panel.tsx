import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import BottomPanel from '@/components/game/bottom-panel';
import AppText from '@/components/ui/app-text';
import PillButton from '@/components/ui/pill-button';
import { useCall } from '@/hooks/use-call';

/** The free talk that follows the rounds of a Rush date. */
export default function TalkPanel({
  partnerName,
  onEndPress,
}: {
  partnerName: string;
  onEndPress: () => void;
}): ReactNode {
  const isPartnerMicEnabled = useStore(useCall().room.store, (state) => state.isPartnerMicEnabled);
  return (
    <BottomPanel actions={<PillButton label="End the date" variant="outlined" onPress={onEndPress} />}>
      <AppText variant="headlineSmall" isCentered>
        Now you can use words
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {isPartnerMicEnabled ? 'The rest of the date is yours.' : `${partnerName}'s mic is off. Give them a wave.`}
      </AppText>
    </BottomPanel>
  );
}
