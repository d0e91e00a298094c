import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import ActionRow from '@/components/ui/action-row';
import RowGroup from '@/components/ui/row-group';
import SkeletonBlock from '@/components/ui/skeleton-block';
import { useSupportEmail } from '@/hooks/use-support-email';
import { showToast } from '@/stores/toasts';
import { radii } from '@/theme/tokens';

function composeMail(email: string): void {
  openURL(`mailto:${email}`).catch(() => showToast(`We couldn't open your mail app. Write to ${email}.`));
}

/** A row that shows the support address and opens a mail to it. */
export default function SupportContact({ title }: { title: string }): ReactNode {
  const { data: email, isPending, refetch } = useSupportEmail();
  if (isPending) return <SkeletonBlock style={styles.skeleton} />;
  return (
    <RowGroup>
      {email ? (
        <ActionRow
          role="link"
          icon="email-outline"
          title={title}
          description={email}
          onPress={() => composeMail(email)}
        />
      ) : (
        <ActionRow icon="refresh" title="Retry" description="Our support address didn't load." onPress={refetch} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 68, borderRadius: radii.tile } });
