import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_COUNT, tileStyles } from '@/components/discovery/tile-styles';
import SkeletonBlock from '@/components/ui/skeleton-block';

export default function TileSkeletons({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <View style={styles.rows}>
      {Array.from({ length: rowCount * COLUMN_COUNT }, (_, index) => (
        <View key={index} style={[tileStyles.cell, styles.column]}>
          <SkeletonBlock style={tileStyles.tile} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: `${100 / COLUMN_COUNT}%` },
});
