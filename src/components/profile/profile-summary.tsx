import type { OwnProfile } from '@charmade/contract/profiles';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import PillButton from '@/components/ui/pill-button';
import UserAvatar from '@/components/ui/user-avatar';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useOwnAge } from '@/hooks/use-own-profile';
import { formatNameAndAge } from '@/lib/candidate-text';
import { isLongName } from '@/lib/long-names';
import { spacing } from '@/theme/tokens';

export default function ProfileSummary({ profile }: { profile: OwnProfile }): ReactNode {
  const router = useRouter();
  const hasLargeText = useHasLargeText();
  const age = useOwnAge();
  const { displayName, city, photos } = profile;
  return (
    <>
      <View style={[styles.summary, !hasLargeText && styles.row]}>
        <UserAvatar url={photos[0]?.thumbnailUrl} size={96} />
        <View style={styles.text}>
          <AppText variant={isLongName(displayName) ? 'titleLarge' : 'headlineSmall'}>
            {formatNameAndAge({ displayName, age })}
          </AppText>
          <AppText color="onSurfaceVariant">{city.name}</AppText>
          {photos.length === 0 && (
            <AppText variant="titleSmall" color="error">
              Your profile needs a photo.
            </AppText>
          )}
        </View>
      </View>
      <PillButton
        label="Edit profile"
        icon="pencil-outline"
        isCompact
        onPress={() => router.navigate('/edit-profile')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
