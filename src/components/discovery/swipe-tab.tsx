import type { Candidate } from '@charmade/contract/candidates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AnswerButtons from '@/components/discovery/answer-buttons';
import NoCandidates from '@/components/discovery/no-candidates';
import SwipeCard from '@/components/discovery/swipe-card';
import ErrorState from '@/components/ui/error-state';
import RoundIconButton from '@/components/ui/round-icon-button';
import SkeletonBlock from '@/components/ui/skeleton-block';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useUndoLastPass } from '@/hooks/use-answers';
import { useDeck } from '@/hooks/use-deck';
import type { UnansweredList } from '@/hooks/use-unanswered-list';
import { formatNameAndAge } from '@/lib/candidate-text';
import { radii, spacing } from '@/theme/tokens';

export default function SwipeTab({ candidates }: { candidates: UnansweredList<Candidate> }): ReactNode {
  const { cards, topCandidate, swipeCard } = useDeck(candidates.items);
  const { canUndo, undoLastPass } = useUndoLastPass();
  const isEmpty = cards.length === 0;
  const isExhausted = isEmpty && candidates.items.length === 0;
  useAnnouncement(topCandidate ? formatNameAndAge(topCandidate) : null);

  if (isExhausted && candidates.error) return <ErrorState error={candidates.error} onRetry={candidates.refresh} />;
  if (isExhausted && !candidates.hasMore) return <NoCandidates />;
  return (
    <>
      <View style={styles.deck}>
        {isEmpty && <SkeletonBlock style={styles.skeleton} />}
        {cards.map((card) => (
          <SwipeCard key={card.candidate.id} {...card} onSwipe={(kind) => swipeCard(card.candidate, kind)} />
        ))}
      </View>
      <AnswerButtons isDisabled={!topCandidate} onAnswer={(kind) => topCandidate && swipeCard(topCandidate, kind)}>
        <RoundIconButton
          icon="undo"
          label="Undo last pass"
          variant="tonal"
          isDisabled={!canUndo || isEmpty}
          onPress={undoLastPass}
        />
      </AnswerButtons>
    </>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1, marginHorizontal: spacing.lg, marginTop: spacing.xs },
  skeleton: { flex: 1, borderRadius: radii.card },
});
