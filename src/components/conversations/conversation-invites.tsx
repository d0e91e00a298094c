import type { Conversation } from '@charmade/contract/conversations';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import InviteButton from '@/components/invites/invite-button';
import InviteStatus from '@/components/invites/invite-status';
import { spacing } from '@/theme/tokens';

/** The invite buttons above the composer. They give their space to the messages while the keyboard is open. */
export default function ConversationInvites({ conversation }: { conversation: Conversation }): ReactNode {
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const conversationId = conversation.id;
  return (
    <View>
      <InviteStatus partnerId={conversation.partner.id} style={styles.status} />
      {!isKeyboardVisible && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.buttons}>
          <InviteButton
            request={{ kind: 'game', conversationId, origin: 'chat' }}
            label="Play charades"
            icon="drama-masks"
            isCompact
            style={styles.button}
          />
          <InviteButton
            request={{ kind: 'hello', conversationId }}
            label="3-Minute Hello"
            variant="outlined"
            isCompact
            style={styles.button}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { marginHorizontal: spacing.md, marginTop: spacing.sm },
  buttons: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
