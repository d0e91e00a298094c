import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import LoadFallback from '@/components/discovery/load-fallback';
import ProfileActions from '@/components/discovery/profile-actions';
import ProfileDetails from '@/components/discovery/profile-details';
import HelloRequestButton from '@/components/hellos/hello-request-button';
import SafetyButton from '@/components/safety/safety-button';
import SafetySheet from '@/components/safety/safety-sheet';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';
import { useUserProfile } from '@/hooks/use-candidates';
import { useGoBack } from '@/hooks/use-go-back';
import { isUnavailableError } from '@/lib/request-error';
import { removeCachedCandidate } from '@/stores/discovery-cache';

export default function UserProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const goBack = useGoBack();
  const { data: profile, error, refetch } = useUserProfile(id);
  const [isSafetySheetOpen, setIsSafetySheetOpen] = useState(false);

  return (
    <SafeScreen>
      <ScreenHeader hasBackButton>
        {profile && <SafetyButton onPress={() => setIsSafetySheetOpen(true)} />}
      </ScreenHeader>
      {profile && !isUnavailableError(error) ? (
        <>
          <ProfileDetails profile={profile}>
            {!profile.conversationId && <HelloRequestButton userId={profile.id} />}
          </ProfileDetails>
          <ProfileActions profile={profile} />
        </>
      ) : (
        <LoadFallback subject="profile" error={error} onRetry={refetch} />
      )}
      {profile && (
        <SafetySheet
          isVisible={isSafetySheetOpen}
          target={profile}
          onDismiss={() => setIsSafetySheetOpen(false)}
          onContactEnded={() => {
            removeCachedCandidate(queryClient, profile.id);
            goBack();
          }}
        />
      )}
    </SafeScreen>
  );
}
