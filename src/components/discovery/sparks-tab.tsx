import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import SparkTile from '@/components/discovery/spark-tile';
import TileGrid from '@/components/discovery/tile-grid';
import AppText from '@/components/ui/app-text';
import EmptyState from '@/components/ui/empty-state';
import ErrorState from '@/components/ui/error-state';
import PillButton from '@/components/ui/pill-button';
import ScreenFooter from '@/components/ui/screen-footer';
import { useHasGold } from '@/hooks/use-account';
import { useAnswerActions } from '@/hooks/use-answers';
import { useSparks } from '@/hooks/use-sparks';
import { spacing } from '@/theme/tokens';

export default function SparksTab({ onStartSwiping }: { onStartSwiping: () => void }): ReactNode {
  const router = useRouter();
  const hasGold = useHasGold();
  const sparks = useSparks();
  const { answerSpark } = useAnswerActions();
  const { totalCount } = sparks;
  const isEmpty = sparks.items.length === 0;

  if (isEmpty && sparks.error) return <ErrorState error={sparks.error} onRetry={sparks.refresh} />;
  if (isEmpty && !sparks.hasMore) {
    return (
      <EmptyState icon="creation" title="No Sparks yet" message="When someone likes you, they'll show up here.">
        <PillButton label="Start swiping" onPress={onStartSwiping} />
      </EmptyState>
    );
  }

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="headlineSmall">
        {totalCount === 1 ? '1 person likes you' : `${totalCount.toLocaleString('en-US')} people like you`}
      </AppText>
      <AppText color="onSurfaceVariant">{"Like them back and it's a match."}</AppText>
    </View>
  );

  return (
    <>
      <TileGrid
        list={sparks}
        cells={sparks.items}
        header={isEmpty ? undefined : header}
        renderCell={(spark) => <SparkTile spark={spark} onAnswer={(kind) => answerSpark(spark, kind)} />}
      />
      {!hasGold && !isEmpty && (
        <ScreenFooter>
          <PillButton
            label="See names with Gold"
            icon="creation"
            variant="gold"
            onPress={() => router.navigate('/gold')}
          />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.sm },
});
