import type { BlockedStatus } from '@charmade/contract/errors';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import DeleteAccountSheet from '@/components/accounts/delete-account-sheet';
import SupportContact from '@/components/accounts/support-contact';
import type { AppIconName } from '@/components/ui/app-icon';
import EmptyState from '@/components/ui/empty-state';
import PillButton from '@/components/ui/pill-button';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenFooter from '@/components/ui/screen-footer';
import { useReinstatementCheck } from '@/hooks/use-reinstatement-check';
import { useSignOut } from '@/hooks/use-sign-out';
import { useSessionStore } from '@/stores/session';
import { spacing } from '@/theme/tokens';

const NOTICES: Record<BlockedStatus, { icon: AppIconName; title: string; message: string }> = {
  underage_locked: {
    icon: 'hand-heart-outline',
    title: 'Charmade is for adults',
    message: "You need to be 18 or over to join, so this account is locked. It's how we keep everyone safe.",
  },
  suspended: {
    icon: 'pause-circle-outline',
    title: 'Your account is suspended',
    message:
      "It's on hold while our team looks into a concern. Until then, your profile is hidden and you can't chat or play.",
  },
  banned: {
    icon: 'account-cancel-outline',
    title: 'Your account is banned',
    message: "Our team found that it broke the community rules, so it can't be used any more.",
  },
};

export default function BlockedScreen(): ReactNode {
  const blockedStatus = useSessionStore((state) => state.blockedStatus);
  const signOut = useSignOut();
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
  useReinstatementCheck();
  if (!blockedStatus) return null;

  return (
    <SafeScreen>
      <EmptyState {...NOTICES[blockedStatus]}>
        <SupportContact title="A mistake? Write to us" />
      </EmptyState>
      <ScreenFooter style={styles.actions}>
        <PillButton label="Sign out" onPress={signOut} />
        <PillButton label="Delete account" variant="text" onPress={() => setIsDeleteSheetVisible(true)} />
      </ScreenFooter>
      <DeleteAccountSheet isVisible={isDeleteSheetVisible} onCancel={() => setIsDeleteSheetVisible(false)} />
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.xl },
});
