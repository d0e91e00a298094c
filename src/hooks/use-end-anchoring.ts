import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

const MAX_DISTANCE_FROM_END = 48;

/**
 * Returns the props that keep a list at its end while its height changes, as when the keyboard rises.
 * FlashList's own `autoscrollToBottomThreshold` follows new items, but not a viewport that shrinks by more than it.
 */
export function useEndAnchoring<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): Pick<ScrollViewProps, 'onScroll' | 'onLayout'> {
  const scrollState = useRef({ offset: 0, isAtEnd: true });

  return {
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const { offset, isAtEnd } = scrollState.current;
      const isNearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y <= MAX_DISTANCE_FROM_END;
      // The list may have shrunk again before this event, so only a scroll towards the start releases the anchor.
      scrollState.current = { offset: contentOffset.y, isAtEnd: isNearEnd || (isAtEnd && contentOffset.y >= offset) };
    },
    onLayout() {
      if (scrollState.current.isAtEnd) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    },
  };
}
