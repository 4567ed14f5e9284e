/** The back button, the title and the actions of a screen. */
import { compact } from 'es-toolkit';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { goBack } from '@/navigation/goBack';
import { metrics } from '@/theme';
import { ActionMenu, type MenuAction } from './ActionMenu';
import { AppText } from './AppText';
import { DocumentTitle } from './DocumentTitle';
import { IconAction } from './IconAction';
import { Row, Stack } from './layout';
import { PillButton } from './PillButton';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /**
   * Where "back" leads when the screen was opened directly. Omit it on a tab. With "/more" the button
   * is hidden beside the side menu.
   */
  parent?: Href;
  /** The first is the main one. Those that do not fit go into a menu; false entries are skipped. */
  actions?: (MenuAction | false)[];
  accessory?: ReactNode;
}

export function PageHeader({ title, subtitle, parent, actions = [], accessory }: PageHeaderProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const allActions = compact(actions);
  const visibleCount = isWide ? 2 : 1;
  const buttons = allActions
    .slice(0, visibleCount)
    .map((action, index) =>
      isWide ? (
        <PillButton
          key={action.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          {...action}
        />
      ) : (
        <IconAction key={action.label} variant="filled" {...action} />
      ),
    );
  return (
    <Row gap="md" style={styles.header}>
      <DocumentTitle title={title} />
      {parent && !(isWide && parent === '/more') ? (
        <IconAction icon="arrow-back" label={t('back')} onPress={() => goBack(parent)} />
      ) : null}
      <Stack fill gap="none">
        <AppText variant="title" role="heading" aria-level={1} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Stack>
      <Row>
        {accessory}
        <ActionMenu actions={allActions.slice(visibleCount)} />
        {buttons.reverse()}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: metrics.touchTarget + 2 } });
