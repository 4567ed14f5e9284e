/** One line of options that scrolls out to the edges of the screen and keeps the selected one in view. */
import { Children, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle, type ViewProps } from 'react-native';
import { space } from '@/theme';
import { Row } from './layout';

interface HorizontalScrollerProps extends ViewProps {
  selectedIndex: number;
  gap: 'none' | 'sm';
}

export function HorizontalScroller({
  selectedIndex,
  children,
  style,
  ...row
}: HorizontalScrollerProps) {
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
      style={[styles.scroller, style]}
    >
      <Row {...row} style={styles.content}>
        {Children.map(children, (child, index) => (
          <View onLayout={({ nativeEvent }) => recordRightEdge(index, nativeEvent.layout)}>
            {child}
          </View>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg },
});
