import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import TileSkeletons from '@/components/discovery/tile-skeletons';
import { COLUMN_COUNT, tileStyles } from '@/components/discovery/tile-styles';
import AppText from '@/components/ui/app-text';
import PillButton from '@/components/ui/pill-button';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { UnansweredList } from '@/hooks/use-unanswered-list';
import { getErrorMessage } from '@/lib/request-error';
import { showErrorToast } from '@/stores/toasts';
import { spacing } from '@/theme/tokens';

/** A two-column grid of `cells`, which pages through `list` and refreshes it on a pull. */
export default function TileGrid<Cell extends { id: string }>({
  list,
  cells,
  header,
  isFullWidth = () => false,
  renderCell,
}: {
  list: UnansweredList<unknown>;
  cells: Cell[];
  header?: ReactElement;
  isFullWidth?: (cell: Cell) => boolean;
  renderCell: (cell: Cell) => ReactNode;
}): ReactNode {
  const { error, hasMore, loadMore, refresh } = list;
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [reachedCellId, setReachedCellId] = useState<string>();
  const lastCellId = cells.at(-1)?.id;

  // The end can be reached during a refetch, so loading starts as soon as it is possible.
  useEffect(() => {
    if (reachedCellId === lastCellId) loadMore();
  }, [reachedCellId, lastCellId, loadMore]);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    const result = await refresh();
    if (result.error) showErrorToast(result.error);
    setIsRefreshing(false);
  }

  function renderFooter(): ReactElement | null {
    if (!error) return hasMore ? <TileSkeletons rowCount={cells.length === 0 ? 3 : 1} /> : null;
    return (
      <View style={styles.error}>
        <AppText color="onSurfaceVariant" isCentered>
          {getErrorMessage(error)}
        </AppText>
        <PillButton label="Retry" variant="text" onPress={refresh} />
      </View>
    );
  }

  return (
    <FlashList
      data={cells}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ id }) => id}
      getItemType={(cell) => (isFullWidth(cell) ? 'row' : 'tile')}
      overrideItemLayout={(layout, cell) => void (layout.span = isFullWidth(cell) ? COLUMN_COUNT : 1)}
      renderItem={({ item }) => <View style={tileStyles.cell}>{renderCell(item)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => setReachedCellId(lastCellId)}
      onEndReachedThreshold={2}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      contentContainerStyle={tileStyles.grid}
    />
  );
}

const styles = StyleSheet.create({ error: { paddingTop: spacing.lg } });
