import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet } from 'react-native';

const MAX_TAP_DISTANCE = 12;

/** An invisible button that ignores a drag. On a card that follows the pointer, a drag ends on the button too. */
export default function TapArea({
  label,
  isDisabled,
  onTap,
}: {
  label: string;
  isDisabled: boolean;
  onTap: () => void;
}): ReactNode {
  const startX = useRef<number>(null);

  function handlePress(event: GestureResponderEvent): void {
    // A press by keyboard or screen reader has no position.
    const endX = event.nativeEvent.pageX;
    const isDrag = startX.current && endX && Math.abs(endX - startX.current) > MAX_TAP_DISTANCE;
    startX.current = null;
    if (!isDrag) onTap();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPressIn={(event) => (startX.current = event.nativeEvent.pageX)}
      onPress={handlePress}
      style={styles.area}
    />
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
