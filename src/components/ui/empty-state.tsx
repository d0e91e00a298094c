import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { AppIconName } from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import IconBadge from '@/components/ui/icon-badge';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { spacing } from '@/theme/tokens';

/** Fills its parent with an icon, a sentence and the actions in `children`. */
export default function EmptyState({
  icon,
  title,
  message,
  children,
}: {
  icon: AppIconName;
  title: string;
  message?: string;
  children?: ReactNode;
}): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!hasLargeText && <IconBadge icon={icon} size={80} />}
      <AppText role="heading" variant="headlineSmall" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="onSurfaceVariant" isCentered>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
