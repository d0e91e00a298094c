import type { Conversation } from '@charmade/contract/conversations';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import SafetyButton from '@/components/safety/safety-button';
import AppText from '@/components/ui/app-text';
import RoundIconButton from '@/components/ui/round-icon-button';
import UserAvatar from '@/components/ui/user-avatar';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useGoBack } from '@/hooks/use-go-back';
import { useIsPartnerTyping } from '@/hooks/use-typing';
import { CONTROL_HEIGHT, PRESSED_OPACITY, spacing } from '@/theme/tokens';

export default function ConversationHeader({
  conversation: { id, state, partner },
  onOpenMenu,
}: {
  conversation: Conversation;
  onOpenMenu: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const router = useRouter();
  const goBack = useGoBack();
  const isPartnerTyping = useIsPartnerTyping(id, partner.id);
  const hasProfile = state !== 'partner_deleted';

  return (
    <View style={[styles.header, { borderColor: colors.outlineVariant }]}>
      <RoundIconButton icon="arrow-left" label="Back" onPress={goBack} />
      <Pressable
        role="button"
        aria-label={hasProfile ? `View ${partner.displayName}'s profile` : partner.displayName}
        disabled={!hasProfile}
        onPress={() => router.navigate({ pathname: '/profiles/[id]', params: { id: partner.id } })}
        style={({ pressed }) => [styles.partner, pressed && { opacity: PRESSED_OPACITY }]}
      >
        <UserAvatar url={partner.thumbnailUrl} size={40} />
        <View style={styles.text}>
          <AppText variant="titleLarge" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {partner.displayName}
          </AppText>
          {isPartnerTyping && (
            <AppText variant="labelMedium" color="primary" aria-live="polite">
              Typing…
            </AppText>
          )}
        </View>
      </Pressable>
      <SafetyButton onPress={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.sm,
    paddingEnd: spacing.xs,
    borderBottomWidth: 1,
  },
  partner: { flex: 1, minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
