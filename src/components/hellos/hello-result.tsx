import type { HelloSnapshot } from '@charmade/contract/hellos';
import { CHOICE_SECONDS } from '@charmade/contract/private-choices';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import SafetyButton from '@/components/safety/safety-button';
import type { AppIconName } from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import CountdownRing from '@/components/ui/countdown-ring';
import IconBadge from '@/components/ui/icon-badge';
import PillButton from '@/components/ui/pill-button';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenFooter from '@/components/ui/screen-footer';
import ScreenHeader from '@/components/ui/screen-header';
import UserAvatar from '@/components/ui/user-avatar';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useGoBack } from '@/hooks/use-go-back';
import { useOwnThumbnailUrl } from '@/hooks/use-own-profile';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';
import type { HelloResultKind } from '@/lib/hellos';
import { radii, spacing } from '@/theme/tokens';

/** A result without an icon shows the pair's photos. */
const RESULTS: Record<HelloResultKind, { icon?: AppIconName; title: string; message: string }> = {
  pending: {
    title: 'You said yes',
    message: "If it's mutual, you'll find them in Chats.\nNo need to wait here.",
  },
  matched: { title: "It's a match,\nchat opened", message: 'You both said yes.\nPick up where you left off.' },
  not_matched: { icon: 'hand-wave-outline', title: 'Not this time', message: 'Thanks for saying hello.' },
  ended_early: { icon: 'hand-wave-outline', title: 'This Hello has ended', message: 'Thanks for saying hello.' },
  became_game: { icon: 'drama-masks', title: 'On to charades', message: 'This Hello turned into a game.' },
};

export default function HelloResult({
  hello,
  kind,
  onOpenSafetyMenu,
}: {
  hello: HelloSnapshot;
  kind: HelloResultKind;
  onOpenSafetyMenu: () => void;
}): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const { colors } = useAppTheme();
  const ownPhotoUrl = useOwnThumbnailUrl();
  const remainingSeconds = useRemainingSeconds(hello.stateEndsAt);
  const { icon, title, message } = RESULTS[kind];
  const avatarStyle = [styles.avatar, { borderColor: colors.background }];
  useAnnouncement(title);

  return (
    <SafeScreen>
      <ScreenHeader>
        <SafetyButton onPress={onOpenSafetyMenu} />
      </ScreenHeader>
      <ScrollView contentContainerStyle={styles.content}>
        {icon ? (
          <IconBadge icon={icon} size={96} />
        ) : (
          <View style={styles.avatars}>
            <UserAvatar url={ownPhotoUrl} size={120} style={avatarStyle} />
            <UserAvatar url={hello.partner?.thumbnailUrl} size={120} style={avatarStyle} />
            {kind === 'matched' && (
              <View style={[styles.heart, { borderColor: colors.background }]}>
                <IconBadge icon="heart" size={48} />
              </View>
            )}
          </View>
        )}
        <AppText role="heading" variant="headlineLarge" color={kind === 'matched' ? 'primary' : 'onSurface'} isCentered>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {message}
          {kind === 'not_matched' && hello.conversationId && ' Your chat pauses until you both say yes.'}
        </AppText>
        {kind === 'pending' && <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={CHOICE_SECONDS} />}
      </ScrollView>
      <ScreenFooter style={styles.actions}>
        {kind === 'matched' ? (
          <>
            <PillButton label="Open chat" onPress={() => router.dismissTo(`/conversations/${hello.conversationId}`)} />
            <PillButton label="Later" variant="text" onPress={goBack} />
          </>
        ) : (
          <PillButton label="Done" variant={kind === 'pending' ? 'outlined' : 'primary'} onPress={goBack} />
        )}
      </ScreenFooter>
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  avatars: { flexDirection: 'row', justifyContent: 'center' },
  heart: { position: 'absolute', bottom: -spacing.sm, borderWidth: 4, borderRadius: radii.pill },
  avatar: { marginHorizontal: -spacing.md, borderWidth: 4 },
  actions: { paddingHorizontal: spacing.xl },
});
