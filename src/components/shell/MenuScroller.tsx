/** The scrolling part of the side menu. It keeps the current entry in view and shows that more follow. */
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText, Icon, Stack } from '@/components/ui';
import { cardFade, metrics, space } from '@/theme';

const HINT_HEIGHT = 56;

interface MenuScrollerProps {
  /** The distance from the top of the content to the current entry. */
  currentEntryOffset: number | undefined;
  children: ReactNode;
}

export function MenuScroller({ currentEntryOffset, children }: MenuScrollerProps) {
  const { t } = useTranslation('navigation');
  const scrollRef = useRef<ScrollView>(null);
  const [scrollOffset, setScrollOffset] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const hasEntriesBelow = contentHeight - scrollOffset - viewportHeight > space.md;

  // An entry that is already in view stays under the pointer that clicked it.
  const revealEntry = useEffectEvent((entryOffset: number) => {
    const lastVisibleOffset = scrollOffset + viewportHeight - HINT_HEIGHT - metrics.touchTarget;
    if (entryOffset >= scrollOffset && entryOffset <= lastVisibleOffset) return;
    scrollRef.current?.scrollTo({ y: entryOffset - viewportHeight / 2, animated: false });
  });
  useEffect(() => {
    if (currentEntryOffset !== undefined && viewportHeight > 0) revealEntry(currentEntryOffset);
  }, [currentEntryOffset, viewportHeight]);

  return (
    <Stack fill gap="none">
      <Divider style={scrollOffset <= 0 && styles.hidden} />
      <ScrollView
        ref={scrollRef}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hasEntriesBelow && (
        <LinearGradient colors={cardFade} locations={[0, 0.5]} style={styles.fade}>
          <Pressable
            role="button"
            onPress={() => scrollRef.current?.scrollToEnd()}
            style={styles.hint}
          >
            <AppText variant="tag" color="brand">
              {t('moreModules')}
            </AppText>
            <Icon name="chevron-down" size={14} />
          </Pressable>
        </LinearGradient>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  content: { paddingBottom: space.md, paddingHorizontal: space.md },
  fade: { bottom: 0, left: 0, position: 'absolute', right: 0 },
  hint: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: space.xs,
    height: HINT_HEIGHT,
    justifyContent: 'center',
    paddingBottom: space.sm,
  },
});
