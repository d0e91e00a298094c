import type { Candidate } from '@charmade/contract/candidates';
import type { LikeKind, LikeReply } from '@charmade/contract/likes';
import type { Spark } from '@charmade/contract/sparks';
import { MutationObserver, type QueryClient } from '@tanstack/react-query';

import { getErrorMessage, hasErrorCode } from '@/lib/request-error';
import { deletePass, sendLike } from '@/repositories/likes';
import { sendSparkAnswer } from '@/repositories/sparks';
import { type Answer, clearLastPass, getSparkAnswerId, setAnswer, useAnswerStore } from '@/stores/answers';
import type { AppServices } from '@/stores/app-services';
import {
  CANDIDATES_QUERY_KEY,
  decrementLikeAllowance,
  LIKE_ALLOWANCE_QUERY_KEY,
  prependCachedCandidate,
  UNSEEN_MATCHES_QUERY_KEY,
} from '@/stores/discovery-cache';
import { showToast } from '@/stores/toasts';

/** Requests about one `id` run in order, so a pass cannot overtake its undo. All others run in parallel. */
function enqueueRequest<Reply>(
  queryClient: QueryClient,
  id: string,
  sendRequest: () => Promise<Reply>,
): Promise<Reply> {
  const observer = new MutationObserver(queryClient, { mutationFn: sendRequest, scope: { id } });
  return observer.mutate().finally(() => observer.reset());
}

function showFailure(error: unknown, action: LikeKind | 'undo'): void {
  if (hasErrorCode(error, 'like_limit_reached')) useAnswerStore.setState({ isLikeLimitShown: true });
  else if (hasErrorCode(error, 'no_connection')) showToast(`${error.message}. Your ${action} wasn't saved.`);
  else showToast(getErrorMessage(error));
}

/** Hides `id` at once, then saves the answer. After a failure it shows `id` again and calls `onReverted`. */
async function saveAnswer(
  queryClient: QueryClient,
  id: string,
  kind: LikeKind,
  sendRequest: () => Promise<LikeReply>,
  onReverted?: () => void,
): Promise<void> {
  const pendingAnswer: Answer = { kind, isSaved: false };
  setAnswer(id, pendingAnswer);
  if (kind === 'like') decrementLikeAllowance(queryClient);

  const [result] = await Promise.allSettled([enqueueRequest(queryClient, id, sendRequest)]);
  // An undo, a Match or a sign-out has replaced the answer during the request.
  if (useAnswerStore.getState().answers[id] !== pendingAnswer) return;

  if (result.status === 'fulfilled') {
    setAnswer(id, { kind, isSaved: true });
    if (result.value.match) void queryClient.invalidateQueries({ queryKey: UNSEEN_MATCHES_QUERY_KEY });
    return;
  }

  void queryClient.invalidateQueries({ queryKey: LIKE_ALLOWANCE_QUERY_KEY });
  showFailure(result.reason, kind);
  clearLastPass(id);
  // The other user has left or blocked the member, so the card stays away.
  if (hasErrorCode(result.reason, 'profile_not_found')) return setAnswer(id, { kind, isSaved: true });
  setAnswer(id, undefined);
  onReverted?.();
}

function returnCard(id: string, entryKind: LikeKind): void {
  useAnswerStore.setState({ topCard: { id, entryKind } });
}

export function saveCandidateAnswer(
  { api, queryClient }: AppServices,
  candidate: Candidate,
  kind: LikeKind,
): Promise<void> {
  const { id } = candidate;
  if (kind === 'pass') useAnswerStore.setState({ lastPass: candidate });
  return saveAnswer(
    queryClient,
    id,
    kind,
    () => sendLike(api, id, kind),
    () => returnCard(id, kind),
  );
}

export async function saveSparkAnswer({ api, queryClient }: AppServices, spark: Spark, kind: LikeKind): Promise<void> {
  await saveAnswer(queryClient, getSparkAnswerId(spark), kind, () => sendSparkAnswer(api, spark.id, kind));
  // Without the sender's id, only the server knows which candidate that was.
  if (!spark.sender) await queryClient.invalidateQueries({ queryKey: CANDIDATES_QUERY_KEY });
}

export async function undoPass({ api, queryClient }: AppServices, candidate: Candidate): Promise<void> {
  const { id } = candidate;
  setAnswer(id, undefined);
  clearLastPass(id);
  prependCachedCandidate(queryClient, candidate);
  returnCard(id, 'pass');
  await enqueueRequest(queryClient, id, () => deletePass(api, id)).catch((error) => showFailure(error, 'undo'));
}
