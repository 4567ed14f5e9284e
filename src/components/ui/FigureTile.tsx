/** One figure with its label. Put several in `Columns`. */
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { cardSurface, elevation, radius, space, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { FittedAmount } from './FittedAmount';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';

/** Amounts of up to "$ 9.999.999,99" share one font size. */
const COMMON_AMOUNT_LENGTH = 14;

interface FigureTileProps {
  label: string;
  value: string;
  caption?: string;
  icon?: IconName;
  color?: ColorName;
  onPress?(): unknown;
}

export function FigureTile({ label, value, caption, icon, color, onPress }: FigureTileProps) {
  const minLength = value.includes('$') ? COMMON_AMOUNT_LENGTH : undefined;
  const content = (
    <Stack gap="xs">
      <Row gap="xs" align="flex-start">
        <AppText variant="overline" style={styles.label}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={16} color={color} />}
      </Row>
      <FittedAmount variant="figure" value={value} color={color} minLength={minLength} />
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
    </Stack>
  );
  return onPress ? (
    <TouchableRipple role="button" borderless onPress={() => void onPress()} style={styles.tile}>
      {content}
    </TouchableRipple>
  ) : (
    <View role="group" aria-label={label} style={styles.tile}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...elevation.card,
    ...cardSurface,
    borderRadius: radius.tile,
    flexGrow: 1,
    padding: space.md,
  },
  label: { flex: 1, letterSpacing: 0 },
});
