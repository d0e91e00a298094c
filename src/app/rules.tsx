import type { ReactNode } from 'react';

import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';

export default function RulesScreen(): ReactNode {
  return (
    <SafeScreen>
      <ScreenHeader title="Rules" />
    </SafeScreen>
  );
}
