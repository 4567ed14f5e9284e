/** Large − and + buttons around a quantity that can also be typed. */
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import {
  normalizeQuantityText,
  parseQuantityInUnit,
  type Unit,
} from '@persiana/domain/catalog/units';
import {
  formatQuantityInput,
  MAX_QUANTITY,
  ONE_UNIT,
  type Quantity,
} from '@persiana/domain/numbers/quantity';
import { useFontScale } from '@/hooks/useFontScale';
import { metrics, palette, radius, textStyles } from '@/theme';
import { IconAction } from './IconAction';
import { Row } from './layout';
import { selectOnFocusProps } from './selectOnFocusProps';

/** Fits "12,345" at the default text size. */
const INPUT_WIDTH = 54;

interface QuantityControlProps {
  /** What is being counted, for the controls' labels. */
  name: string;
  value: Quantity;
  unit: Unit;
  onChange(quantity: Quantity): void;
  max?: Quantity;
  /** Applies a typed zero at once. For a line that stays on screen at zero. */
  allowsZero?: boolean;
  /** Called on each key, before `onChange`. */
  onEditText?(text: string, renderedText: string): void;
  onEnter?(): void;
}

export function QuantityControl({
  name,
  value,
  unit,
  onChange,
  max = MAX_QUANTITY,
  allowsZero,
  onEditText,
  onEnter,
}: QuantityControlProps) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const [draft, setDraft] = useState<string | null>(null);
  const renderedText = draft ?? formatQuantityInput(value);

  function setQuantity(quantity: Quantity): void {
    setDraft(null);
    onChange(clamp(quantity, 0, max));
  }

  // A zero that removes the line is applied only on blur, because it may be the start of "0,5".
  function editDraft(text: string): void {
    onEditText?.(text, renderedText);
    setDraft(text);
    const quantity = parseQuantityInUnit(text, unit);
    if (quantity !== null && (quantity > 0 || allowsZero)) onChange(clamp(quantity, 0, max));
  }

  function finishEditing(): void {
    if (draft !== null && parseQuantityInUnit(draft, unit) === 0) onChange(0);
    setDraft(null);
  }

  return (
    <Row gap="xs">
      <IconAction
        variant="tinted"
        icon="remove"
        label={t('decrease', { name })}
        disabled={value <= 0}
        onPress={() => setQuantity(value - ONE_UNIT)}
      />
      <TextInput
        aria-label={t('quantityOf', { name })}
        inputMode="decimal"
        {...selectOnFocusProps}
        maxFontSizeMultiplier={metrics.maxFontScale}
        value={renderedText}
        onChangeText={(text) => editDraft(normalizeQuantityText(text, unit))}
        onBlur={finishEditing}
        onSubmitEditing={() => onEnter?.()}
        style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
      />
      <IconAction
        variant="tinted"
        icon="add"
        label={t('increase', { name })}
        disabled={value >= max}
        onPress={() => setQuantity(value + ONE_UNIT)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.amount,
    borderRadius: radius.control,
    color: palette.ink,
    height: metrics.touchTarget,
    outlineColor: palette.brand,
    padding: 0,
    textAlign: 'center',
  },
});
