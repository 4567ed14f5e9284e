import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui';
import { useFeedbackStore } from '@/stores/useFeedbackStore';
import { elevation, palette, radius, space } from '@/theme';

const BASE_DURATION_MS = 2000;
const READING_MS_PER_CHARACTER = 50;

/** Shows the message of `showToast` at the top, clear of the keyboard and the main action. */
export function ToastHost() {
  const toast = useFeedbackStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = BASE_DURATION_MS + toast.message.length * READING_MS_PER_CHARACTER;
    const timer = setTimeout(() => useFeedbackStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View role="status" style={[styles.anchor, { top: insets.top + space.md }]}>
      <View style={styles.toast}>
        <AppText variant="label" color="onBrand">
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    alignItems: 'center',
    left: space.lg,
    pointerEvents: 'none',
    position: 'absolute',
    right: space.lg,
  },
  toast: {
    ...elevation.floating,
    backgroundColor: palette.ink,
    borderRadius: radius.tile,
    maxWidth: 520,
    padding: 14,
  },
});
