import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AppIconName } from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import IconBadge from '@/components/ui/icon-badge';
import { spacing } from '@/theme/tokens';

const STEPS: { icon: AppIconName; title: string; description: string }[] = [
  { icon: 'account-multiple-outline', title: 'Get paired', description: "You fit each other's preferences." },
  { icon: 'drama-masks', title: 'Act, guess, then talk', description: 'Two rounds of charades break the ice.' },
  { icon: 'heart-outline', title: 'Choose in private', description: "A chat opens only if it's mutual." },
];

export default function RushSteps(): ReactNode {
  return STEPS.map(({ icon, title, description }) => (
    <View key={title} accessible style={styles.step}>
      <IconBadge icon={icon} size={48} />
      <View style={styles.text}>
        <AppText variant="titleMedium">{title}</AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {description}
        </AppText>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginHorizontal: spacing.xs },
  text: { flex: 1 },
});
