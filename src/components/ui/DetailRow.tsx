/** A label with its value at the other end. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import type { ColorName, TextVariant } from '@/theme';
import { AppText } from './AppText';
import { Row } from './layout';

/** With less room than this for the label, the value moves below it. */
const MIN_LABEL_WIDTH = 90;

interface DetailRowProps {
  label: string;
  value: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
}

export function DetailRow({ label, value, variant = 'strong', color }: DetailRowProps) {
  const flexBasis = MIN_LABEL_WIDTH * useFontScale();
  return (
    <Row role="group" aria-label={label} gap="md" wrap style={styles.row}>
      <AppText color="muted" style={[styles.label, { flexBasis }]}>
        {label}
      </AppText>
      {typeof value === 'string' || typeof value === 'number' ? (
        <AppText variant={variant} color={color} align="right" selectable shrinks>
          {value}
        </AppText>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
});
