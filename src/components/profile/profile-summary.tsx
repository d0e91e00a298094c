import type { OwnProfile } from '@charmade/contract/profiles';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import PillButton from '@/components/ui/pill-button';
import UserAvatar from '@/components/ui/user-avatar';
import { useOwnAge } from '@/hooks/use-own-profile';
import { formatNameAndAge } from '@/lib/candidate-text';
import { spacing } from '@/theme/tokens';

export default function ProfileSummary({ profile }: { profile: OwnProfile }): ReactNode {
  const router = useRouter();
  const age = useOwnAge();
  const { displayName, city, photos } = profile;
  return (
    <>
      <View style={styles.row}>
        <UserAvatar url={photos[0]?.thumbnailUrl} size={96} />
        <View style={styles.text}>
          <AppText variant="headlineSmall">{formatNameAndAge({ displayName, age })}</AppText>
          <AppText color="onSurfaceVariant">{city.name}</AppText>
          {photos.length === 0 && (
            <AppText variant="titleSmall" color="error">
              Your profile needs a photo.
            </AppText>
          )}
        </View>
      </View>
      <PillButton label="Edit profile" icon="pencil-outline" isCompact onPress={() => router.push('/edit-profile')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
