import type { RushLobby } from '@charmade/contract/rush';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import RushSteps from '@/components/rush/rush-steps';
import SessionBanner from '@/components/rush/session-banner';
import SessionRow from '@/components/rush/session-row';
import AppText from '@/components/ui/app-text';
import RowGroup from '@/components/ui/row-group';
import { spacing } from '@/theme/tokens';

export default function RushOverview({ lobby }: { lobby: RushLobby }): ReactNode {
  const now = new Date(lobby.serverTime);
  const [firstSession, ...laterSessions] = lobby.sessions.filter(({ state }) => state !== 'closed');
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <SessionBanner session={firstSession} now={now} />
      {laterSessions.length > 0 && (
        <>
          <AppText role="heading" variant="titleLarge" style={styles.heading}>
            Coming up
          </AppText>
          <RowGroup>
            {laterSessions.map((session) => (
              <SessionRow key={session.id} session={session} now={now} />
            ))}
          </RowGroup>
        </>
      )}
      <AppText role="heading" variant="titleLarge" style={styles.heading}>
        How it works
      </AppText>
      <RushSteps />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  heading: { marginTop: spacing.md, marginHorizontal: spacing.xs },
});
