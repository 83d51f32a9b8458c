import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

const AT_END_WITHIN = 48;

/**
 * Keeps a list at its end as rows arrive and the keyboard opens, until its reader scrolls up.
 * FlashList's own threshold scrolls before a new row has its height, and so stops short.
 */
export function useFollowEnd<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  lastQueuedId: string | undefined,
): Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'> {
  const isFollowing = useRef(true);
  const lastOffset = useRef(0);

  // Someone who has scrolled up still sees what they send.
  useEffect(() => {
    if (lastQueuedId) isFollowing.current = true;
  }, [lastQueuedId]);

  function follow() {
    if (isFollowing.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return {
    onLayout: follow,
    onContentSizeChange: follow,
    onScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
      const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
      if (below <= AT_END_WITHIN) isFollowing.current = true;
      else if (contentOffset.y < lastOffset.current) isFollowing.current = false;
      lastOffset.current = contentOffset.y;
    },
  };
}
