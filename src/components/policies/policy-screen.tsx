import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import SupportContact from '@/components/accounts/support-contact';
import type { AppIconName } from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import IconBadge from '@/components/ui/icon-badge';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';
import { spacing } from '@/theme/tokens';

export interface PolicySection {
  icon: AppIconName;
  title: string;
  text: string;
}

export default function PolicyScreen({
  title,
  introduction,
  sections,
}: {
  title: string;
  introduction: string;
  sections: PolicySection[];
}): ReactNode {
  return (
    <SafeScreen>
      <ScreenHeader title={title} hasBackButton />
      <ScrollView contentContainerStyle={styles.content}>
        <AppText color="onSurfaceVariant">{introduction}</AppText>
        {sections.map((section) => (
          <View key={section.title} style={styles.section}>
            <IconBadge icon={section.icon} size={44} />
            <View style={styles.sectionText}>
              <AppText role="heading" variant="titleMedium">
                {section.title}
              </AppText>
              <AppText variant="bodyMedium" color="onSurfaceVariant">
                {section.text}
              </AppText>
            </View>
          </View>
        ))}
        <SupportContact title="Questions? Write to us" />
      </ScrollView>
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.xl, paddingTop: spacing.lg },
  section: { flexDirection: 'row', gap: spacing.lg },
  sectionText: { flex: 1, gap: spacing.xs },
});
