import type { Candidate } from '@charmade/contract/candidates';
import type { LikeKind } from '@charmade/contract/likes';
import type { Spark } from '@charmade/contract/sparks';
import { create } from 'zustand';

import { useSessionStore } from '@/stores/session';

/** The member's like or pass on a candidate or a Spark. */
export interface Answer {
  kind: LikeKind;
  isSaved: boolean;
}

interface AnswerState {
  /** By user id or Spark id. Every list hides these, so a reply that predates an answer cannot bring its card back. */
  answers: Partial<Record<string, Answer>>;
  lastPass: Candidate | null;
  /** Stays on top of the deck when a refetch reorders the list. `entryKind` is the side from which it returns. */
  topCard: { id: string; entryKind?: LikeKind } | null;
  isLikeLimitShown: boolean;
}

export const useAnswerStore = create<AnswerState>(() => ({
  answers: {},
  lastPass: null,
  topCard: null,
  isLikeLimitShown: false,
}));

export function getSparkAnswerId(spark: Spark): string {
  return spark.sender?.id ?? spark.id;
}

export function setAnswer(id: string, answer: Answer | undefined): void {
  useAnswerStore.setState(({ answers }) => ({ answers: { ...answers, [id]: answer } }));
}

/** Disables Undo if the last pass was on `id`. */
export function clearLastPass(id: string): void {
  if (useAnswerStore.getState().lastPass?.id === id) useAnswerStore.setState({ lastPass: null });
}

export function resetAnswers(): void {
  useAnswerStore.setState(useAnswerStore.getInitialState());
}

useSessionStore.subscribe((session, previousSession) => {
  if (session.status !== previousSession.status) resetAnswers();
});
