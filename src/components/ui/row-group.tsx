import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useAppTheme } from '@/hooks/use-app-theme';
import { radii } from '@/theme/tokens';

/** A rounded surface with a divider between its rows. */
export default function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { borderWidth: 1, borderRadius: radii.tile, overflow: 'hidden' } });
