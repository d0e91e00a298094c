import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import LoadFallback from '@/components/discovery/load-fallback';
import MatchDetails from '@/components/matches/match-details';
import RoundIconButton from '@/components/ui/round-icon-button';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';
import { useGoBack } from '@/hooks/use-go-back';
import { useMatch } from '@/hooks/use-matches';
import { isUnavailableError } from '@/lib/request-error';

export default function MatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  const { data: match, error, refetch } = useMatch(id);
  return (
    <SafeScreen>
      <ScreenHeader>
        <RoundIconButton icon="close" label="Close" onPress={goBack} />
      </ScreenHeader>
      {match && !isUnavailableError(error) ? (
        <MatchDetails match={match} />
      ) : (
        <LoadFallback subject="match" error={error} onRetry={refetch} />
      )}
    </SafeScreen>
  );
}
