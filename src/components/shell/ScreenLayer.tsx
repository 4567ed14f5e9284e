import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useModalStore } from '@/stores/useModalStore';

/** Hides the screens from TalkBack while a sheet is open, since Android ignores `aria-modal`. */
export function ScreenLayer({ children }: { children: ReactNode }) {
  const hasOpenModal = useModalStore((state) => state.openIds.length > 0);
  return (
    // A flattened view would be created, and the screens reattached, whenever a sheet opens.
    <View aria-hidden={hasOpenModal} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
