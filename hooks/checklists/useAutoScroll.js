import { useRef } from 'react';

/**
 * After `enableAutoScroll()`, the list that has `autoScrollProps` scrolls to its end whenever its
 * content grows, until the user touches it. One `scrollToEnd` call would run before a virtualized
 * list has laid out its new rows.
 */
export function useAutoScroll() {
  const listRef = useRef(null);
  const isEnabledRef = useRef(false);

  function enableAutoScroll() {
    isEnabledRef.current = true;
  }

  function disableAutoScroll() {
    isEnabledRef.current = false;
  }

  function scrollIfEnabled(contentWidth, contentHeight) {
    if (isEnabledRef.current) {
      listRef.current.scrollToOffset({ offset: contentHeight });
    }
  }

  return {
    enableAutoScroll,
    autoScrollProps: {
      ref: listRef,
      onContentSizeChange: scrollIfEnabled,
      onTouchStart: disableAutoScroll,
    },
  };
}
