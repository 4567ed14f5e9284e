/** A labelled action. A screen has one primary button. */
import { StyleSheet } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { metrics, palette, radius, space, tones } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';

/** Above it, the words of two buttons in a row would break on a small phone. */
const MAX_LABEL_FONT_SCALE = 1.3;

const VARIANTS = {
  primary: { color: 'onBrand', backgroundColor: palette.brand, borderColor: palette.brand },
  secondary: { color: 'deep', backgroundColor: palette.card, borderColor: palette.brandLine },
  danger: { color: 'bad', backgroundColor: tones.bad.background, borderColor: 'transparent' },
  text: { color: 'brand', backgroundColor: 'transparent', borderColor: 'transparent' },
} as const;

interface PillButtonProps {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** A keyboard shortcut to show after the label. */
  shortcut?: string;
  loading?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
}

export function PillButton(props: PillButtonProps) {
  const { label, onPress, variant = 'primary', icon, shortcut, loading, disabled, fill } = props;
  const { color, ...surface } = VARIANTS[variant];
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled || loading}
      onPress={() => void onPress()}
      style={[styles.button, surface, fill && styles.fill, disabled && styles.disabled]}
    >
      <Row justify="center">
        {loading ? (
          <ActivityIndicator size={18} color={palette[color]} aria-hidden />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <AppText
          variant="strong"
          color={color}
          align="center"
          shrinks
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </AppText>
        {shortcut ? (
          <AppText
            variant="tag"
            color={color}
            style={[styles.shortcut, { borderColor: palette[color] }]}
          >
            {shortcut}
          </AppText>
        ) : null}
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.pill,
    borderWidth: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: metrics.touchTarget + 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  shortcut: { borderRadius: 6, borderWidth: 1, paddingHorizontal: space.xs },
  fill: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
