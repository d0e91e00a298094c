import type { ComponentProps, ReactNode } from 'react';

import BottomSheet from '@/components/ui/bottom-sheet';
import ConfirmPrompt from '@/components/ui/confirm-prompt';

export default function ConfirmSheet({
  isVisible,
  ...promptProps
}: { isVisible: boolean } & ComponentProps<typeof ConfirmPrompt>): ReactNode {
  return (
    <BottomSheet isVisible={isVisible} label={promptProps.title} onDismiss={promptProps.onCancel}>
      <ConfirmPrompt {...promptProps} />
    </BottomSheet>
  );
}
