import type { ReactNode } from 'react';

import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';

export default function BlockedScreen(): ReactNode {
  return (
    <SafeScreen>
      <ScreenHeader title="Blocked" />
    </SafeScreen>
  );
}
