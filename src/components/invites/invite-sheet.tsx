import type { Invite } from '@charmade/contract/invites';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import InviteAnswerButtons from '@/components/invites/invite-answer-buttons';
import InviteCountdown from '@/components/invites/invite-countdown';
import AppText from '@/components/ui/app-text';
import BottomSheet from '@/components/ui/bottom-sheet';
import IconBadge from '@/components/ui/icon-badge';
import UserAvatar from '@/components/ui/user-avatar';
import { useAppTheme } from '@/hooks/use-app-theme';
import { isLongName } from '@/lib/long-names';
import { dismissInvite } from '@/stores/dismissed-invites';
import { radii, spacing } from '@/theme/tokens';

const CONTENT_BY_KIND = {
  game: {
    icon: 'drama-masks',
    request: 'wants to play charades',
    explanation: 'Four quick rounds on video. Your camera and mic stay off until you turn them on.',
  },
  hello: {
    icon: 'hand-wave',
    request: 'wants to say Hello',
    explanation: 'Three minutes, text only. Then you each choose, in private, whether to keep talking.',
  },
} as const;

/** Shows `invite` until it is null. A tap outside only hides the sheet, so nobody declines by a slip. */
export default function InviteSheet({ invite }: { invite: Invite | null }): ReactNode {
  const { colors } = useAppTheme();
  // Keeps the content while the sheet slides away.
  const [shownInvite, setShownInvite] = useState(invite);
  if (invite && invite !== shownInvite) setShownInvite(invite);

  if (!shownInvite) return null;
  const { id, kind, partner, expiresAt } = shownInvite;
  const { icon, request, explanation } = CONTENT_BY_KIND[kind];
  return (
    <BottomSheet
      isVisible={invite !== null}
      label={`Invite from ${partner.displayName}`}
      footer={<InviteAnswerButtons key={id} inviteId={id} />}
      onDismiss={() => dismissInvite(id)}
    >
      <View style={styles.header}>
        <View>
          <UserAvatar url={partner.thumbnailUrl} size={96} />
          <View style={[styles.badge, { borderColor: colors.surface }]}>
            <IconBadge icon={icon} size={36} />
          </View>
        </View>
        <InviteCountdown expiresAt={expiresAt} />
      </View>
      <AppText role="heading" variant={isLongName(partner.displayName) ? 'headlineSmall' : 'headlineMedium'}>
        {partner.displayName} {request}
      </AppText>
      <AppText color="onSurfaceVariant">{explanation}</AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  badge: { position: 'absolute', end: -spacing.md, bottom: -spacing.xs, borderWidth: 3, borderRadius: radii.pill },
});
