import type { LikeKind } from '@charmade/contract/likes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import RoundIconButton from '@/components/ui/round-icon-button';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

const BUTTON_SIZE = 64;

/** Pass and Like, centred. `children` is a smaller button before them. */
export default function AnswerButtons({
  isDisabled = false,
  onAnswer,
  children,
}: {
  isDisabled?: boolean;
  onAnswer: (kind: LikeKind) => void;
  children?: ReactNode;
}): ReactNode {
  const sharedProps = { size: BUTTON_SIZE, isDisabled };
  return (
    <View style={styles.row}>
      <View style={styles.side}>{children}</View>
      <RoundIconButton icon="close" label="Pass" variant="outlined" onPress={() => onAnswer('pass')} {...sharedProps} />
      <RoundIconButton icon="heart" label="Like" variant="primary" onPress={() => onAnswer('like')} {...sharedProps} />
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.md },
  side: { width: MIN_TOUCH_SIZE },
});
