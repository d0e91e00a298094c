import type { ReactNode } from 'react';

import EmptyState from '@/components/ui/empty-state';
import PillButton from '@/components/ui/pill-button';
import { getErrorMessage, hasErrorCode } from '@/lib/request-error';

/** Stands in for content that failed to load. */
export default function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const retryButton = <PillButton label="Retry" onPress={onRetry} />;
  return hasErrorCode(error, 'no_connection') ? (
    <EmptyState icon="wifi-off" title={error.message} message="Check your connection, then try again.">
      {retryButton}
    </EmptyState>
  ) : (
    <EmptyState icon="alert-circle-outline" title="That didn't load" message={getErrorMessage(error)}>
      {retryButton}
    </EmptyState>
  );
}
