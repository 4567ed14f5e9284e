/** A round button with only an icon. `label` is what a screen reader says. */
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { metrics, palette, radius, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  variant?: 'outlined' | 'filled' | 'tinted' | 'plain';
  color?: ColorName;
  disabled?: boolean;
}

export function IconAction(props: IconActionProps) {
  const { icon, label, onPress, variant = 'outlined', color = 'deep', disabled } = props;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={variant === 'filled' ? 'onBrand' : color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: metrics.touchTarget,
    justifyContent: 'center',
    width: metrics.touchTarget,
  },
  outlined: { backgroundColor: palette.card, borderColor: palette.line, borderWidth: 1 },
  filled: { backgroundColor: palette.brand },
  tinted: { backgroundColor: palette.tint, borderRadius: radius.control },
  plain: {},
  disabled: { opacity: 0.4 },
});
