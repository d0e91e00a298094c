import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export default function BlankAdSlot(): ReactNode {
  return <View testID="ad-slot" style={styles.box} />;
}

const styles = StyleSheet.create({ box: { height: 80 } });
