/** One line of options that keeps the selected one in view. On a phone it reaches the screen's edges. */
import { Children, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle, type ViewProps } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { space } from '@/theme';
import { Row } from './layout';

interface HorizontalScrollerProps extends ViewProps {
  selectedIndex: number;
  gap: 'none' | 'sm' | 'md';
}

export function HorizontalScroller({
  selectedIndex,
  children,
  style,
  ...row
}: HorizontalScrollerProps) {
  const gutter = useIsWide() ? 0 : space.lg;
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [rightEdges, setRightEdges] = useState<Record<number, number>>({});
  const selectedEdge = rightEdges[selectedIndex];

  useEffect(() => {
    if (selectedEdge === undefined || viewportWidth === 0) return;
    // The margin leaves the start of the next option in view.
    const offset = Math.max(0, selectedEdge + space.xxl - viewportWidth);
    scrollRef.current?.scrollTo({ x: offset });
  }, [selectedEdge, viewportWidth]);

  function recordRightEdge(index: number, { x, width }: LayoutRectangle): void {
    setRightEdges((edges) => ({ ...edges, [index]: x + width }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={[styles.scroller, { marginHorizontal: -gutter }, style]}
    >
      <Row {...row} style={{ paddingHorizontal: gutter }}>
        {Children.map(children, (child, index) => (
          <View onLayout={({ nativeEvent }) => recordRightEdge(index, nativeEvent.layout)}>
            {child}
          </View>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0, flexShrink: 0 } });
