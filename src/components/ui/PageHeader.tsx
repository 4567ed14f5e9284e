/** The back button, the title and the actions of a screen. */
import { compact, difference } from 'es-toolkit';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsCompact } from '@/hooks/useIsCompact';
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
  /** Shown before the title. */
  leading?: ReactNode;
  /** Shown before the actions. */
  accessory?: ReactNode;
}

function HeaderButton({ action, isPrimary }: { action: MenuAction; isPrimary: boolean }) {
  return useIsCompact() ? (
    <IconAction variant={isPrimary ? 'filled' : 'outlined'} {...action} />
  ) : (
    <PillButton variant={isPrimary ? 'primary' : 'secondary'} {...action} />
  );
}

/** `hasPrimaryAction` is false when the screen's primary button is in its footer. */
export function PageHeader(props: PageHeaderProps & { hasPrimaryAction: boolean }) {
  const { title, subtitle, parent, actions = [], leading, accessory, hasPrimaryAction } = props;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const allActions = compact(actions);
  const buttonCount = isWide ? 2 : 1;
  const buttonActions = allActions.filter((action) => !action.isDestructive).slice(0, buttonCount);
  const buttons = buttonActions.map((action, index) => (
    <HeaderButton key={action.label} action={action} isPrimary={hasPrimaryAction && index === 0} />
  ));
  return (
    <Row gap="md" style={styles.header}>
      <DocumentTitle title={title} />
      {parent && !(isWide && parent === '/more') ? (
        <IconAction icon="arrow-back" label={t('back')} onPress={() => goBack(parent)} />
      ) : null}
      {leading}
      <Stack fill gap="none">
        {/* Already large, and an enlarged word would break between the buttons. */}
        <AppText
          variant="title"
          role="heading"
          aria-level={1}
          allowFontScaling={false}
          numberOfLines={2}
        >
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
        <ActionMenu actions={difference(allActions, buttonActions)} />
        {buttons.reverse()}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: metrics.touchTarget + 2 } });
