/** A label with its value at the other end. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName, TextVariant } from '@/theme';
import { AppText } from './AppText';
import { Row } from './layout';

const NUMERIC_VARIANTS: TextVariant[] = ['number', 'amount', 'figure', 'hero'];

interface DetailRowProps {
  label: string;
  value: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
}

export function DetailRow({ label, value, variant = 'strong', color }: DetailRowProps) {
  // A number must not wrap, so one that does not fit moves below its label.
  const isNumeric = NUMERIC_VARIANTS.includes(variant);
  return (
    <Row role="group" aria-label={label} gap="md" wrap={isNumeric} style={styles.row}>
      <AppText color="muted" style={[styles.label, isNumeric && styles.numericLabel]}>
        {label}
      </AppText>
      {typeof value === 'string' || typeof value === 'number' ? (
        <AppText
          variant={variant}
          color={color}
          align="right"
          selectable
          style={!isNumeric && styles.text}
        >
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
  numericLabel: { flexBasis: 80 },
  text: { maxWidth: '70%' },
});
