import type { ReactNode } from 'react';

import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';

export default function SettingsScreen(): ReactNode {
  return (
    <SafeScreen>
      <ScreenHeader title="Settings" />
    </SafeScreen>
  );
}
