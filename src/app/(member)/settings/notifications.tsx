import type { NotificationSettings } from '@charmade/contract/notifications';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NOTIFICATION_ICONS } from '@/components/notifications/notification-icons';
import AppText from '@/components/ui/app-text';
import ErrorState from '@/components/ui/error-state';
import FormScreen from '@/components/ui/form-screen';
import RowGroup from '@/components/ui/row-group';
import ScreenHeader from '@/components/ui/screen-header';
import SkeletonBlock from '@/components/ui/skeleton-block';
import SwitchRow from '@/components/ui/switch-row';
import { useNotificationSettings, useSaveNotificationSettings } from '@/hooks/use-notification-settings';

const ROWS: { category: keyof NotificationSettings; title: string; description: string }[] = [
  { category: 'matches', title: 'Matches', description: 'When you both say yes' },
  { category: 'messages', title: 'Messages', description: 'When someone writes to you' },
  { category: 'invites', title: 'Invites', description: 'When you miss a game or a Hello' },
  { category: 'rush', title: 'Charades Rush', description: 'When a session opens' },
];

export default function NotificationsScreen(): ReactNode {
  const { data: savedSettings, error, refetch } = useNotificationSettings();
  const { saveSettings, unsavedSettings } = useSaveNotificationSettings();
  const settings = unsavedSettings ?? savedSettings;

  return (
    <FormScreen header={<ScreenHeader title="Notifications" hasBackButton />}>
      <AppText color="onSurfaceVariant">
        Choose what we tell you about while Charmade is open. Nothing interrupts a game or a Hello.
      </AppText>
      {settings && (
        <RowGroup>
          {ROWS.map(({ category, title, description }) => (
            <SwitchRow
              key={category}
              icon={NOTIFICATION_ICONS[category]}
              title={title}
              description={description}
              isOn={settings[category]}
              onChange={(isOn) => saveSettings({ ...settings, [category]: isOn })}
            />
          ))}
        </RowGroup>
      )}
      {!settings &&
        (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonBlock style={styles.skeleton} />)}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 268 } });
