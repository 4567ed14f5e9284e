/** The modules of one menu group, as tiles. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText, Icon, Row, Stack } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';
import type { MenuItem } from '@/navigation/menu';
import { cardSurface, elevation, metrics, radius, space } from '@/theme';

/** Fits the longest one-word name at the default text size. */
const MIN_COLUMN_WIDTH = 120;

export function ModuleGrid({ items }: { items: MenuItem[] }) {
  const { t } = useTranslation('navigation');
  const { width } = useWindowDimensions();
  const columnWidth = MIN_COLUMN_WIDTH * useFontScale();
  const columnCount = Math.floor(Math.min(width, metrics.formWidth) / columnWidth);
  // Rounded down, so that a rounding error cannot wrap the last column.
  const columnPercent = Math.floor(1000 / columnCount) / 10;
  return (
    <Row wrap gap="none" align="stretch" style={styles.grid}>
      {items.map(({ key, icon, path }) => (
        <View key={key} style={[styles.cell, { width: `${columnPercent}%` }]}>
          <TouchableRipple
            role="button"
            borderless
            onPress={() => router.push(path)}
            style={styles.tile}
          >
            <Stack gap="xs" align="center">
              <Icon name={icon} size={26} />
              <AppText variant="tag" align="center">
                {t(`items.${key}`)}
              </AppText>
            </Stack>
          </TouchableRipple>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.xs },
  cell: { padding: space.xs },
  tile: {
    ...elevation.card,
    ...cardSurface,
    borderRadius: radius.tile,
    flexGrow: 1,
    paddingHorizontal: 2,
    paddingVertical: space.md,
  },
});
