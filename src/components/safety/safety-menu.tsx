import type { ReactNode } from 'react';

import ActionRow from '@/components/ui/action-row';
import AppText from '@/components/ui/app-text';
import PillButton from '@/components/ui/pill-button';
import RowGroup from '@/components/ui/row-group';

export default function SafetyMenu({
  displayName,
  isAboutMessage,
  canUnmatch,
  onSelect,
  onCancel,
  children,
}: {
  displayName: string;
  isAboutMessage: boolean;
  canUnmatch: boolean;
  onSelect: (step: 'report' | 'block' | 'unmatch') => void;
  onCancel: () => void;
  children?: ReactNode;
}): ReactNode {
  return (
    <>
      <AppText role="heading" variant="headlineSmall">
        Something not right?
      </AppText>
      {children}
      <RowGroup>
        <ActionRow
          icon="flag-outline"
          title="Report"
          description={`Tell a moderator about ${isAboutMessage ? 'this message' : displayName}.`}
          hasChevron
          onPress={() => onSelect('report')}
        />
        <ActionRow
          icon="cancel"
          title="Block"
          description="Stop seeing each other."
          hasChevron
          onPress={() => onSelect('block')}
        />
        {canUnmatch && (
          <ActionRow
            icon="heart-off-outline"
            title="Unmatch"
            description="End this chat for good."
            hasChevron
            onPress={() => onSelect('unmatch')}
          />
        )}
      </RowGroup>
      <PillButton label="Cancel" variant="text" onPress={onCancel} />
    </>
  );
}
