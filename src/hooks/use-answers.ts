import type { Candidate } from '@charmade/contract/candidates';
import type { LikeAllowance, LikeKind } from '@charmade/contract/likes';
import type { Spark } from '@charmade/contract/sparks';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useHasGold } from '@/hooks/use-account';
import { useAppServices } from '@/hooks/use-app-services';
import { getLikeAllowance } from '@/repositories/likes';
import { saveCandidateAnswer, saveSparkAnswer, undoPass } from '@/stores/answer-requests';
import { useAnswerStore } from '@/stores/answers';
import { LIKE_ALLOWANCE_QUERY_KEY } from '@/stores/discovery-cache';
import { getServerTime } from '@/stores/server-clock';

/** Both functions return false, and show the limit, for a like that the daily limit does not allow. */
interface AnswerActions {
  answerCandidate(candidate: Candidate, kind: LikeKind): boolean;
  answerSpark(spark: Spark, kind: LikeKind): boolean;
}

export function useLikeAllowance(): UseQueryResult<LikeAllowance> {
  const { api } = useAppServices();
  return useQuery({ queryKey: LIKE_ALLOWANCE_QUERY_KEY, queryFn: () => getLikeAllowance(api) });
}

export function useAnswerActions(): AnswerActions {
  const services = useAppServices();
  const hasGold = useHasGold();
  const { data: allowance, refetch: refetchAllowance } = useLikeAllowance();

  function saveWithinLimit(kind: LikeKind, saveAnswer: () => Promise<void>): boolean {
    const isAtLimit = !hasGold && allowance?.remainingCount === 0 && new Date(allowance.resetsAt) > getServerTime();
    if (kind === 'like' && isAtLimit) {
      useAnswerStore.setState({ isLikeLimitShown: true });
      void notificationAsync(NotificationFeedbackType.Warning);
      void refetchAllowance();
      return false;
    }
    void impactAsync(kind === 'like' ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light);
    void saveAnswer();
    return true;
  }

  return {
    answerCandidate: (candidate, kind) => saveWithinLimit(kind, () => saveCandidateAnswer(services, candidate, kind)),
    answerSpark: (spark, kind) => saveWithinLimit(kind, () => saveSparkAnswer(services, spark, kind)),
  };
}

export function useUndoLastPass(): { canUndo: boolean; undoLastPass: () => void } {
  const services = useAppServices();
  const lastPass = useAnswerStore((state) => state.lastPass);
  return { canUndo: lastPass !== null, undoLastPass: () => void (lastPass && undoPass(services, lastPass)) };
}
