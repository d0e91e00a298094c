import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';
import { radii, spacing } from '@/theme/tokens';

// The text shares its row with a countdown and a button.
const MAX_FONT_SCALE = 1.3;

/** Shows and announces the state of an invite within a screen. In too little room, all but `children` scrolls. */
export default function InviteCard({
  title,
  detail,
  leading,
  trailing,
  style,
  children,
}: {
  title: string;
  detail: string;
  leading: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  useAnnouncement(`${title}. ${detail}`);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.row}>
        {leading}
        <View style={styles.text}>
          <AppText variant="titleMedium" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant="bodyMedium"
            color="onSurfaceVariant"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {detail}
          </AppText>
        </View>
        {trailing}
      </ScrollView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, marginStart: spacing.md },
});
