import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import AvailabilitySwitches from '@/components/profile/availability-switches';
import GoldLink from '@/components/profile/gold-link';
import ProfileSummary from '@/components/profile/profile-summary';
import ActionRow from '@/components/ui/action-row';
import RowGroup from '@/components/ui/row-group';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';
import { useAccount } from '@/hooks/use-account';
import { formatPreferences } from '@/lib/profile-text';
import { spacing } from '@/theme/tokens';

export default function ProfileScreen(): ReactNode {
  const router = useRouter();
  const { profile, preferences } = useAccount().data ?? {};
  if (!profile || !preferences) return null;

  return (
    <SafeScreen hasBottomInset={false}>
      <ScreenHeader title="Profile" />
      <ScrollView contentContainerStyle={styles.content}>
        <ProfileSummary profile={profile} />
        <AvailabilitySwitches />
        <RowGroup>
          <ActionRow
            icon="tune-variant"
            title="Preferences"
            description={formatPreferences(preferences)}
            hasChevron
            onPress={() => router.navigate('/preferences')}
          />
          <ActionRow icon="cog-outline" title="Settings" hasChevron onPress={() => router.navigate('/settings')} />
        </RowGroup>
        <GoldLink />
      </ScrollView>
    </SafeScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm } });
