import type { ReactNode } from 'react';

import EmptyState from '@/components/ui/empty-state';
import ErrorState from '@/components/ui/error-state';
import LoadingState from '@/components/ui/loading-state';
import PillButton from '@/components/ui/pill-button';
import { useGoBack } from '@/hooks/use-go-back';
import { isUnavailableError } from '@/lib/request-error';

/** Stands in for a profile or a Match that is loading, failed to load, or is no longer available. */
export default function LoadFallback({
  subject,
  error,
  onRetry,
}: {
  subject: 'profile' | 'match';
  error: Error | null;
  onRetry: () => void;
}): ReactNode {
  const goBack = useGoBack();
  if (!error) return <LoadingState />;
  if (!isUnavailableError(error)) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState icon="account-off-outline" title={`This ${subject} isn't available any more.`}>
      <PillButton label="Go back" onPress={goBack} />
    </EmptyState>
  );
}
