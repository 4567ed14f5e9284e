/** A screen: header above, cards in the middle, and a fixed bar below for the main action. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { hasPermission, type Permission } from '@persiana/domain/access/permissions';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsPhoneLandscape } from '@/hooks/useIsPhoneLandscape';
import { useIsWide } from '@/hooks/useIsWide';
import { useWorkspace } from '@/hooks/useWorkspace';
import { elevation, metrics, palette, space } from '@/theme';
import { Stack } from './layout';
import { MessageView } from './MessageView';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { PillButton } from './PillButton';

export interface PageProps extends PageHeaderProps {
  children: ReactNode;
  footer?: ReactNode;
  /** On a phone on its side, puts the footer beside a list that it would leave no height for. */
  hasSideFooter?: boolean;
  /** False for a screen whose list scrolls by itself. */
  scrolls?: boolean;
  /** Keeps a form or a single record readable on a computer. */
  isNarrow?: boolean;
  /** Without it at the current branch, the screen shows only the no-permission message. */
  permission?: Permission;
}

function ForbiddenPage({ title, parent }: PageHeaderProps) {
  const { t } = useTranslation();
  return (
    <Page title={title} parent={parent}>
      <MessageView
        icon="lock-closed-outline"
        title={t('forbidden.title')}
        body={t('forbidden.body')}
      >
        <PillButton variant="secondary" label={t('goHome')} onPress={() => router.dismissTo('/')} />
      </MessageView>
    </Page>
  );
}

export function Page({
  children,
  footer,
  hasSideFooter,
  scrolls = true,
  isNarrow,
  permission,
  ...header
}: PageProps) {
  const { branch } = useWorkspace();
  const isWide = useIsWide();
  const isCompact = useIsCompact();
  const isFooterAtSide = useIsPhoneLandscape() && hasSideFooter === true;
  const bottomInset = useBottomInset();
  if (permission && !hasPermission(branch.role, permission)) return <ForbiddenPage {...header} />;

  const column = [
    styles.column,
    {
      maxWidth: isNarrow ? metrics.formWidth : metrics.pageWidth,
      paddingHorizontal: isWide ? space.xl : space.lg,
    },
  ];
  // On a tab, the tab bar already clears the home indicator.
  const bottomPadding = { paddingBottom: header.parent || isWide ? bottomInset : 0 };
  return (
    <View style={[styles.page, isFooterAtSide && styles.row]}>
      <View style={[styles.main, (!footer || isFooterAtSide) && bottomPadding]}>
        <View style={[column, isWide ? styles.wideHeader : styles.header]}>
          <PageHeader {...header} hasPrimaryAction={!footer} />
        </View>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <Stack fill style={column}>
            {children}
          </Stack>
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, isFooterAtSide && styles.sideFooter, bottomPadding]}>
          <View style={[column, styles.header]}>
            <Stack gap="sm" style={!isCompact && !isFooterAtSide && styles.trailingActions}>
              {footer}
            </Stack>
          </View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.page, flex: 1 },
  row: { flexDirection: 'row' },
  main: { flex: 1, minWidth: 0 },
  column: { alignSelf: 'center', width: '100%' },
  header: { paddingVertical: space.md },
  wideHeader: { paddingBottom: space.lg, paddingTop: 20 },
  content: { gap: space.lg, paddingBottom: space.xl },
  trailingActions: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    minWidth: metrics.footerActionsWidth,
  },
  footer: { ...elevation.floating, backgroundColor: palette.card },
  sideFooter: { justifyContent: 'flex-end', maxWidth: '45%', width: metrics.footerActionsWidth },
});
