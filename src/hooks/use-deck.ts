import type { Candidate } from '@charmade/contract/candidates';
import type { LikeKind } from '@charmade/contract/likes';
import { useDeferredValue, useEffect, useState } from 'react';

import { useAnswerActions } from '@/hooks/use-answers';
import { useIsFirstPhotoPending, usePhotoPrefetch } from '@/hooks/use-photo-prefetch';
import { CARD_EXIT_DURATION_MS, type SwipeOptions } from '@/hooks/use-swipe-gesture';
import { useAnswerStore } from '@/stores/answers';

const STACKED_CARD_COUNT = 3;
const PREFETCHED_PHOTO_COUNT = 8;
// A thumbnail is small, and stands in for the photo when the member swipes faster than photos load.
const PREFETCHED_THUMBNAIL_COUNT = 30;

type DeckCard = { candidate: Candidate } & Omit<SwipeOptions, 'onSwipe'>;

interface Deck {
  /** In drawing order: the stack from its bottom, then the cards that are still leaving the screen. */
  cards: DeckCard[];
  topCandidate: Candidate | undefined;
  /** Returns false when the daily limit keeps the card in place. */
  swipeCard(candidate: Candidate, kind: LikeKind): boolean;
}

export function useDeck(candidates: Candidate[]): Deck {
  const { answerCandidate } = useAnswerActions();
  const topCard = useAnswerStore((state) => state.topCard);
  const [swipedCards, setSwipedCards] = useState<DeckCard[]>([]);

  const queue = [...new Set([...candidates.filter(({ id }) => id === topCard?.id), ...candidates])];
  const topId = queue[0]?.id;
  useEffect(() => useAnswerStore.setState({ topCard: topId ? { id: topId } : null }), [topId]);

  const firstPhotos = queue.slice(0, PREFETCHED_THUMBNAIL_COUNT).flatMap(({ photos }) => photos.slice(0, 1));
  usePhotoPrefetch([
    ...firstPhotos.map(({ thumbnailUrl }) => thumbnailUrl),
    ...firstPhotos.slice(0, PREFETCHED_PHOTO_COUNT).map(({ url }) => url),
  ]);

  const isReady = !useIsFirstPhotoPending(queue[0]?.photos[0]?.thumbnailUrl) && queue.length > 0;
  // The top card covers the others, so it is painted before they are rendered.
  const isStackReady = useDeferredValue(isReady, false);
  const stack = isReady ? queue.slice(0, isStackReady ? STACKED_CARD_COUNT : 1) : [];

  function swipeCard(candidate: Candidate, kind: LikeKind): boolean {
    if (!answerCandidate(candidate, kind)) return false;
    const swipedCard = { candidate, isTop: false, exitKind: kind };
    setSwipedCards((cards) => [swipedCard, ...cards.filter((card) => card.candidate.id !== candidate.id)]);
    setTimeout(() => setSwipedCards((cards) => cards.filter((card) => card !== swipedCard)), CARD_EXIT_DURATION_MS);
    return true;
  }

  const stackedCards = stack.map((candidate) => ({
    candidate,
    isTop: candidate.id === topId,
    entryKind: candidate.id === topCard?.id ? topCard.entryKind : undefined,
  }));
  // A card whose swipe fails at once is back in the queue before it has left the screen.
  const exitingCards = swipedCards.filter(({ candidate }) => !queue.some(({ id }) => id === candidate.id));
  return { cards: [...stackedCards.reverse(), ...exitingCards], topCandidate: stack[0], swipeCard };
}
