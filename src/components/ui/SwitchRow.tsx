/** An on/off setting with its explanation. The whole row is the touch target. */
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { metrics, palette, radius } from '@/theme';
import { AppText } from './AppText';
import { Row, Stack } from './layout';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  return (
    <TouchableRipple
      role="switch"
      aria-label={label}
      aria-checked={value}
      borderless
      disabled={disabled}
      onPress={() => void onChange(!value)}
      style={styles.row}
    >
      <Row gap="md">
        <Stack fill gap="none">
          <AppText variant="strong">{label}</AppText>
          {hint ? <AppText variant="caption">{hint}</AppText> : null}
        </Stack>
        <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: metrics.touchTarget },
  track: { backgroundColor: palette.outline, borderRadius: radius.pill, padding: 3, width: 50 },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.brand },
  thumb: { backgroundColor: palette.card, borderRadius: radius.pill, height: 24, width: 24 },
  disabled: { opacity: 0.45 },
});
