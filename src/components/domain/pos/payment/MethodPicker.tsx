import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { COUNTER_METHODS, type CounterMethod } from '@persiana/domain/pos/tenders';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { AppText, Icon, Row, Stack, type IconName } from '@/components/ui';
import { useShortcutLabel } from '@/hooks/pos/useShortcutLabel';
import { metrics, palette, radius, space } from '@/theme';

const METHOD_ICONS: Record<CounterMethod, IconName> = {
  cash: 'cash-outline',
  terminal: 'card-outline',
  transfer: 'phone-portrait-outline',
  account: 'book-outline',
};

interface MethodPickerProps {
  value: CounterMethod;
  onChange(method: CounterMethod): void;
}

export function MethodPicker({ value, onChange }: MethodPickerProps) {
  const { t } = useTranslation('pos');
  const keyboardHint = useShortcutLabel()(t('payment.keyboardHint'));
  return (
    <Stack gap="xs">
      <Row wrap role="radiogroup" aria-label={t('payment.method')}>
        {COUNTER_METHODS.map((method) => {
          const color = method === value ? 'onBrand' : 'deep';
          return (
            <TouchableRipple
              key={method}
              role="radio"
              aria-checked={method === value}
              borderless
              onPress={() => onChange(method)}
              style={[styles.method, method === value && styles.selected]}
            >
              <Row justify="center">
                <Icon name={METHOD_ICONS[method]} color={color} />
                <AppText variant="label" color={color} style={styles.label}>
                  {PAYMENT_LABELS[method]}
                </AppText>
              </Row>
            </TouchableRipple>
          );
        })}
      </Row>
      {keyboardHint ? <AppText variant="caption">{keyboardHint}</AppText> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  method: {
    backgroundColor: palette.tint,
    borderRadius: radius.control,
    flexBasis: '45%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: metrics.controlHeight,
    paddingHorizontal: space.sm,
  },
  selected: { backgroundColor: palette.deep },
  label: { flexShrink: 1 },
});
