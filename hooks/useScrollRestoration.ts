import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface ScrollRestoration {
  /** Call on every scroll event. */
  recordPosition: () => void;
  /** The onLayout handler of the list's container. */
  restorePosition: (event: LayoutChangeEvent) => void;
}

const TOP_POSITION = { index: 0, viewOffset: 0 };

/**
 * A navigator may take a covered screen out of the layout. FlashList then measures every row as
 * empty and loses its offset, so the position is kept as a row and restored when the height returns.
 * A new contentKey starts at the top.
 */
export function useScrollRestoration<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  contentKey: string,
): ScrollRestoration {
  const isFocused = useIsFocused();
  const position = useRef(TOP_POSITION);
  const isCollapsed = useRef(false);

  useEffect(() => {
    position.current = TOP_POSITION;
    listRef.current?.scrollToTop({ animated: false });
  }, [listRef, contentKey]);

  return {
    recordPosition() {
      const list = listRef.current;
      if (!list || !isFocused || isCollapsed.current) return;
      const index = Math.max(list.getFirstVisibleIndex(), 0);
      const rowOffset = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
      position.current = { index, viewOffset: list.getAbsoluteLastScrollOffset() - rowOffset };
    },
    restorePosition({ nativeEvent: { layout } }) {
      if (isCollapsed.current && layout.height > 0) {
        void listRef.current?.scrollToIndex({ ...position.current, animated: false });
      }
      isCollapsed.current = layout.height === 0;
    },
  };
}
