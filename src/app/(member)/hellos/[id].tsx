import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import HelloView from '@/components/hellos/hello-view';
import ErrorState from '@/components/ui/error-state';
import LoadingState from '@/components/ui/loading-state';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';
import { useHello } from '@/hooks/use-hello';

export default function HelloScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: hello, error, refetch } = useHello(id);
  if (hello) return <HelloView key={id} hello={hello} />;
  return (
    <SafeScreen>
      <ScreenHeader title="3-Minute Hello" hasBackButton={error !== null} />
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </SafeScreen>
  );
}
