/** One figure with its label. Put several in `Columns`. */
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { elevation, palette, radius, textStyles, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';

/** Longer values take the smaller font, so that they fit half of a phone's width. */
const MAX_LARGE_VALUE_LENGTH = 10;

interface FigureTileProps {
  label: string;
  value: string;
  caption?: string;
  icon?: IconName;
  color?: ColorName;
  onPress?(): unknown;
}

export function FigureTile({ label, value, caption, icon, color, onPress }: FigureTileProps) {
  const isLong = value.length > MAX_LARGE_VALUE_LENGTH || value.includes('$');
  const content = (
    <Stack gap="xs">
      <Row gap="xs" align="flex-start">
        <AppText variant="overline" style={styles.label}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={16} color={color} />}
      </Row>
      <AppText
        variant={isLong ? 'amount' : 'figure'}
        color={color}
        style={isLong && styles.longValue}
      >
        {value}
      </AppText>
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
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderRadius: radius.tile,
    borderWidth: 1,
    flexGrow: 1,
    padding: 12,
  },
  label: { flex: 1, letterSpacing: 0.3 },
  longValue: { fontSize: 16, letterSpacing: -1.2, lineHeight: textStyles.figure.lineHeight },
});
