// Photos that swipe sideways, one per page. Only the current page and its neighbours are rendered.
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DirectionView } from '..';

export default function PhotoPager({ photos, index, onIndexChange, renderPage, style, ...scrollProps }) {
  const scrollRef = useRef(null);
  const positionRef = useRef({ index, pageWidth: null });
  const [size, setSize] = useState(null);
  const [contentWidth, setContentWidth] = useState(0);

  // Follows `index` when a button changes it, and keeps the page in place when the width changes.
  useEffect(() => {
    const pageWidth = contentWidth / photos.length;
    const previous = positionRef.current;
    if (pageWidth === 0 || (previous.index === index && previous.pageWidth === pageWidth)) return;
    const animated = previous.pageWidth === pageWidth && Math.abs(previous.index - index) === 1;
    if (!animated) positionRef.current = { index, pageWidth };
    scrollRef.current.scrollTo({ x: index * pageWidth, animated });
  }, [index, contentWidth, photos.length]);

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const { index: previousIndex, pageWidth } = positionRef.current;
    if (Math.abs(layoutMeasurement.width - pageWidth) > 1) return;
    const scrolledIndex = Math.round(contentOffset.x / pageWidth);
    if (scrolledIndex === previousIndex || !photos[scrolledIndex]) return;
    positionRef.current = { index: scrolledIndex, pageWidth };
    onIndexChange(scrolledIndex);
  }

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <DirectionView direction="ltr" onLayout={handleLayout} style={style}>
      {size && (
        <ScrollView
          ref={scrollRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={handleScroll}
          onContentSizeChange={(width) => setContentWidth(width)}
          style={StyleSheet.absoluteFill}
          {...scrollProps}
        >
          {photos.map((photo, pageIndex) => (
            <View key={photo.id} style={size}>
              {Math.abs(pageIndex - index) <= 1 && renderPage(photo, pageIndex, size)}
            </View>
          ))}
        </ScrollView>
      )}
    </DirectionView>
  );
}
