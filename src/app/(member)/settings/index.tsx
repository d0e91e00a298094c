import { type Href, useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import AccountRows from '@/components/accounts/account-rows';
import DeleteAccountSheet from '@/components/accounts/delete-account-sheet';
import SupportContact from '@/components/accounts/support-contact';
import ActionRow from '@/components/ui/action-row';
import type { AppIconName } from '@/components/ui/app-icon';
import ConfirmSheet from '@/components/ui/confirm-sheet';
import RowGroup from '@/components/ui/row-group';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';
import { useSignOut } from '@/hooks/use-sign-out';
import { spacing } from '@/theme/tokens';

const LINK_GROUPS: { icon: AppIconName; title: string; href: Href }[][] = [
  [
    { icon: 'tune-variant', title: 'Preferences', href: '/preferences' },
    { icon: 'bell-outline', title: 'Notifications', href: '/settings/notifications' },
    { icon: 'account-cancel-outline', title: 'Blocked users', href: '/settings/blocked' },
  ],
  [
    { icon: 'hand-heart-outline', title: 'Community rules', href: '/settings/rules' },
    { icon: 'shield-lock-outline', title: 'Privacy', href: '/settings/privacy' },
  ],
];

export default function SettingsScreen(): ReactNode {
  const router = useRouter();
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState<'sign_out' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <SafeScreen>
      <ScreenHeader title="Settings" hasBackButton />
      <ScrollView contentContainerStyle={styles.content}>
        {LINK_GROUPS.map((links, groupIndex) => (
          <RowGroup key={groupIndex}>
            {links.map(({ icon, title, href }) => (
              <ActionRow key={title} icon={icon} title={title} hasChevron onPress={() => router.navigate(href)} />
            ))}
          </RowGroup>
        ))}
        <SupportContact title="Get help" />
        <AccountRows onSignOut={() => setOpenSheet('sign_out')} onDelete={() => setOpenSheet('delete')} />
      </ScrollView>
      <ConfirmSheet
        isVisible={openSheet === 'sign_out'}
        icon="logout"
        title="Sign out?"
        message="Your matches and chats will be here when you're back. Messages that haven't been sent yet are discarded."
        confirmLabel="Yes, sign out"
        onConfirm={signOut}
        onCancel={closeSheet}
      />
      <DeleteAccountSheet isVisible={openSheet === 'delete'} onCancel={closeSheet} />
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
