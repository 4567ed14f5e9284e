/**
 * A modal: a bottom sheet on a phone, a centred dialog elsewhere. Render it only while open.
 * The portal delivers new children one commit late, which resets a native text input on each key, so
 * keep an input's state in a component inside the sheet. Form fields already do.
 */
import { useContext, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Pressable, ScrollView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsFocused } from 'expo-router';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useEntranceProgress } from '@/hooks/useEntranceProgress';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useModalDismissal } from '@/hooks/useModalDismissal';
import { WorkspaceContext } from '@/hooks/useWorkspace';
import { elevation, palette, radius, space } from '@/theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { Row, Stack } from './layout';

export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** False gives the sheet a fixed height, for content with a list of its own. */
  scrolls?: boolean;
  /** For a short question, so that as a dialog it stands out from the dialog behind it. */
  isNarrow?: boolean;
}

function SheetOverlay({ title, onClose, children, footer, scrolls = true, isNarrow }: SheetProps) {
  const { t } = useTranslation();
  const isDialog = !useIsCompact();
  const paddingTop = useSafeAreaInsets().top + space.lg;
  const bottomInset = useBottomInset();
  const modalProps = useModalDismissal(onClose);
  const opacity = useEntranceProgress();
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [space.xxl, 0] });
  return (
    <Animated.View style={[styles.overlay, isDialog && styles.centered, { opacity, paddingTop }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        {...modalProps}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          isDialog
            ? [styles.dialog, isNarrow && styles.narrow, { marginBottom: bottomInset + space.lg }]
            : { paddingBottom: bottomInset + space.sm },
          !scrolls && styles.fixedHeight,
          { transform: [{ translateY }] },
        ]}
      >
        <Row style={styles.header}>
          <AppText
            variant="heading"
            role="heading"
            aria-level={2}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconAction variant="plain" icon="close" label={t('close')} onPress={onClose} />
        </Row>
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <Stack fill style={styles.content}>
            {children}
          </Stack>
        )}
        {footer ? <Stack style={[styles.content, styles.footer]}>{footer}</Stack> : null}
      </Animated.View>
    </Animated.View>
  );
}

export function Sheet(props: SheetProps) {
  // A portal renders outside the tree of its screen, where this context is missing.
  const workspace = useContext(WorkspaceContext);
  // The keyboard belongs to a field behind the sheet. This runs before the sheet's own autoFocus.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <WorkspaceContext value={workspace}>
        <SheetOverlay {...props} />
      </WorkspaceContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    backgroundColor: palette.backdrop,
    flex: 1,
    justifyContent: 'flex-end',
  },
  centered: { justifyContent: 'center' },
  sheet: {
    ...elevation.floating,
    backgroundColor: palette.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    flexShrink: 1,
    maxWidth: 560,
    width: '100%',
  },
  dialog: { borderRadius: radius.sheet, paddingBottom: space.sm },
  narrow: { maxWidth: 440 },
  fixedHeight: { height: 680 },
  header: { paddingLeft: 20, paddingRight: space.sm, paddingTop: space.sm },
  title: { flex: 1 },
  content: { gap: space.md, paddingBottom: space.md, paddingHorizontal: 20, paddingTop: space.sm },
  footer: { borderTopColor: palette.line, borderTopWidth: 1, paddingTop: space.md },
});
