import { FREE_LIKES_PER_DAY } from '@charmade/contract/likes';
import { formatDistance } from 'date-fns/formatDistance';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import ConfirmSheet from '@/components/ui/confirm-sheet';
import { useLikeAllowance } from '@/hooks/use-answers';
import { useIsLiveScreenOpen } from '@/hooks/use-is-live-screen-open';
import { useAnswerStore } from '@/stores/answers';

function closeSheet(): void {
  useAnswerStore.setState({ isLikeLimitShown: false });
}

export default function LikeLimitSheet(): ReactNode {
  const router = useRouter();
  const isShown = useAnswerStore((state) => state.isLikeLimitShown);
  const isLiveScreenOpen = useIsLiveScreenOpen();
  // The allowance is refetched each time the sheet opens, so its `serverTime` is current.
  const { data: allowance } = useLikeAllowance();
  const countdown = allowance ? `, in ${formatDistance(allowance.resetsAt, allowance.serverTime)}` : '';

  return (
    <ConfirmSheet
      isVisible={isShown && !isLiveScreenOpen}
      icon="timer-sand"
      title="You're out of likes"
      message={`Your ${FREE_LIKES_PER_DAY} free likes come back at midnight${countdown}. Gold has no limit.`}
      confirmLabel="Get Gold"
      cancelLabel="Not now"
      onConfirm={() => {
        closeSheet();
        router.navigate('/gold');
      }}
      onCancel={closeSheet}
    />
  );
}
