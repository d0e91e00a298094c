import type { ReactNode } from 'react';

import HelloView from '@/components/hellos/hello-view';
import LiveScreenNotFound from '@/components/navigation/live-screen-not-found';
import ErrorState from '@/components/ui/error-state';
import LoadingState from '@/components/ui/loading-state';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';
import { useHello } from '@/hooks/use-hello';
import { hasErrorCode } from '@/lib/request-error';

export default function HelloLoader({ helloId }: { helloId: string }): ReactNode {
  const { data: hello, error, refetch } = useHello(helloId);

  function renderPlaceholder(): ReactNode {
    if (!error) return <LoadingState />;
    if (!hasErrorCode(error, 'hello_not_found')) return <ErrorState error={error} onRetry={refetch} />;
    return <LiveScreenNotFound icon="hand-wave-outline" title="This Hello has ended" />;
  }

  if (hello) return <HelloView hello={hello} />;
  return (
    <SafeScreen>
      <ScreenHeader title="3-Minute Hello" hasBackButton={error !== null} />
      {renderPlaceholder()}
    </SafeScreen>
  );
}
