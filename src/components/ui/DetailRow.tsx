/** A label with its value at the other end. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName, TextVariant } from '@/theme';
import { AppText } from './AppText';
import { Row } from './layout';

interface DetailRowProps {
  label: string;
  value: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
}

export function DetailRow({ label, value, variant = 'strong', color }: DetailRowProps) {
  // A large amount takes the width that it needs, because a number must not wrap.
  const isLargeAmount = variant === 'figure' || variant === 'hero';
  return (
    <Row role="group" aria-label={label} gap="md" justify="space-between">
      <AppText color="muted" style={styles.label}>
        {label}
      </AppText>
      {typeof value === 'string' || typeof value === 'number' ? (
        <AppText
          variant={variant}
          color={color}
          align="right"
          selectable
          style={!isLargeAmount && styles.value}
        >
          {value}
        </AppText>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 }, value: { maxWidth: '70%' } });
