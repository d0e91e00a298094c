import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import EmptyState from '@/components/ui/empty-state';
import PillButton from '@/components/ui/pill-button';
import SafeScreen from '@/components/ui/safe-screen';

export default function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <SafeScreen>
      <EmptyState icon="drama-masks" title="We fluffed our lines" message="Something went wrong on this screen.">
        <PillButton label="Try again" onPress={retry} />
      </EmptyState>
    </SafeScreen>
  );
}
