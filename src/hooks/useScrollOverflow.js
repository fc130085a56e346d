import { useState } from 'react';

/** Reports whether a scroll view's content, apart from its `bottomPadding`, is taller than its viewport. */
export function useScrollOverflow(bottomPadding) {
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  return {
    isOverflowing: contentHeight - bottomPadding > viewportHeight,
    onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
}
