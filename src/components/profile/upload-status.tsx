import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon from '@/components/ui/app-icon';
import type { DraftPhoto } from '@/hooks/use-profile-form';
import { mediaColors, radii, spacing } from '@/theme/tokens';

/** Covers a photo that the server does not have yet, with its progress or a failure icon. */
export default function UploadStatus({ photo }: { photo: DraftPhoto }): ReactNode {
  const percentage = Math.round((photo.sentFraction ?? 0) * 100);
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      {photo.errorMessage ? (
        <AppIcon name="reload-alert" color={mediaColors.text} size={32} />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label="Uploading photo"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${percentage}%` }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: mediaColors.scrim,
    pointerEvents: 'none',
  },
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: mediaColors.control },
  progress: { minWidth: spacing.sm, height: spacing.sm, borderRadius: radii.pill, backgroundColor: mediaColors.text },
});
