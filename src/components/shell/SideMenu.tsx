import { usePathname, useSegments } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Divider, TouchableRipple } from 'react-native-paper';
import { AppText, BrandMark, Icon, Row } from '@/components/ui';
import { useUnreadOrderCount } from '@/hooks/orders/useUnreadOrderCount';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getModulePath, listMenuGroups, openMenuItem, type MenuItem } from '@/navigation/menu';
import { metrics, palette, radius, space } from '@/theme';
import { AccountButton } from './AccountButton';
import { MenuScroller } from './MenuScroller';

interface MenuLinkProps {
  item: MenuItem;
  isCurrent: boolean;
  badgeCount: number;
}

function MenuLink({ item, isCurrent, badgeCount }: MenuLinkProps) {
  const { t } = useTranslation('navigation');
  const segments: string[] = useSegments();
  return (
    <TouchableRipple
      role="button"
      aria-current={isCurrent ? 'page' : undefined}
      borderless
      onPress={() => openMenuItem(item, segments.includes('(tabs)'))}
      style={[styles.link, isCurrent && styles.currentLink]}
    >
      <Row gap="md">
        <Icon name={item.icon} color={isCurrent ? 'brand' : 'muted'} />
        <AppText shrinks variant={isCurrent ? 'strong' : 'body'} color={isCurrent ? 'deep' : 'ink'}>
          {t(`items.${item.key}`)}
        </AppText>
        {badgeCount > 0 && <Badge size={24}>{badgeCount}</Badge>}
      </Row>
    </TouchableRipple>
  );
}

/** Every module of the user's role, in place of the tabs on a wide screen. */
export function SideMenu() {
  const { t } = useTranslation(['navigation', 'common']);
  const { branch } = useWorkspace();
  const unreadOrderCount = useUnreadOrderCount();
  const bottomInset = useBottomInset();
  const [entryOffsets, setEntryOffsets] = useState<Record<string, number>>({});
  const currentPath = getModulePath(usePathname());

  function recordOffset(path: string, offset: number): void {
    setEntryOffsets((offsets) => ({ ...offsets, [path]: offset }));
  }

  return (
    <View role="navigation" aria-label={t('menu')} style={styles.menu}>
      <Row gap="md" style={styles.brand}>
        <BrandMark size={36} />
        <AppText variant="title" color="deep">
          {t('common:appName')}
        </AppText>
      </Row>
      <MenuScroller currentEntryOffset={entryOffsets[currentPath]}>
        {listMenuGroups(branch.role).map((group) => (
          <Fragment key={group.key}>
            <AppText variant="overline" style={styles.groupTitle}>
              {t(`groups.${group.key}`)}
            </AppText>
            {group.items.map((item) => (
              <View
                key={item.key}
                onLayout={({ nativeEvent }) => recordOffset(item.path, nativeEvent.layout.y)}
              >
                <MenuLink
                  item={item}
                  isCurrent={item.path === currentPath}
                  badgeCount={item.key === 'orders' ? unreadOrderCount : 0}
                />
              </View>
            ))}
          </Fragment>
        ))}
      </MenuScroller>
      <Divider />
      <View style={[styles.account, { marginBottom: bottomInset }]}>
        <AccountButton showsNames />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderRightWidth: 1,
    width: metrics.sideMenuWidth,
  },
  brand: { paddingBottom: space.md, paddingHorizontal: 20, paddingTop: 20 },
  groupTitle: { paddingBottom: space.xs, paddingHorizontal: space.md, paddingTop: space.md },
  link: {
    borderRadius: radius.control,
    justifyContent: 'center',
    minHeight: metrics.touchTarget,
    paddingHorizontal: space.md,
  },
  account: { paddingHorizontal: space.md, paddingVertical: space.sm },
  currentLink: { backgroundColor: palette.tint },
});
