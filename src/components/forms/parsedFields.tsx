/** Fields that keep the typed text on screen and give the form its parsed value, or null if blank. */
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatFixedPoint } from '@persiana/domain/numbers/fixedPoint';
import { formatAmount, parseMoney } from '@persiana/domain/numbers/money';
import {
  formatQuantityInput,
  isAmbiguousQuantity,
  parseQuantity,
} from '@persiana/domain/numbers/quantity';
import { parseRate, RATE_SCALE } from '@persiana/domain/numbers/rate';
import { formatDate, parseDate } from '@persiana/domain/time';
import { i18n } from '@/i18n';
import { TextBox, type TextBoxProps } from '../ui/TextBox';
import type { TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface Notation<Value> {
  /** For unreadable text, returns a value that the schema refuses. */
  parse(text: string): Value;
  format(value: Value): string;
  explainError?(text: string): string | undefined;
  textBox: Partial<TextBoxProps>;
}

function createParsedField<Value>(notation: Notation<Value>) {
  return function ParsedField<Values extends FieldValues>(props: TextFieldProps<Values>) {
    const { form, name, submitsOnEnter, ...textBox } = props;
    const { value = null, onChange, onBlur, registerInput, error } = useFormField({ form, name });
    const [draft, setDraft] = useState<{ text: string; value: Value | null }>();
    const formatted = value === null ? '' : notation.format(value);
    // The draft no longer applies once the form sets another value.
    const text = draft && Object.is(draft.value, value) ? draft.text : formatted;

    function changeText(nextText: string): void {
      const nextValue = nextText.trim() === '' ? null : notation.parse(nextText);
      setDraft({ text: nextText, value: nextValue });
      onChange(nextValue);
    }

    return (
      <TextBox
        ref={registerInput}
        isNumeric
        selectTextOnFocus
        autoComplete="off"
        value={text}
        onChangeText={changeText}
        onBlur={onBlur}
        onSubmitEditing={submitsOnEnter ? form.submit : undefined}
        error={error && (notation.explainError?.(text) ?? error)}
        {...notation.textBox}
        {...textBox}
      />
    );
  };
}

export const MoneyField = createParsedField({
  parse: (text) => parseMoney(text) ?? NaN,
  format: formatAmount,
  textBox: { inputMode: 'decimal', prefix: '$' },
});

export const QuantityField = createParsedField({
  parse: (text) => parseQuantity(text) ?? NaN,
  format: formatQuantityInput,
  explainError: (text) => (isAmbiguousQuantity(text) ? i18n.t('ambiguousQuantity') : undefined),
  textBox: { inputMode: 'decimal' },
});

export const RateField = createParsedField({
  parse: (text) => parseRate(text) ?? NaN,
  format: (rate) => formatFixedPoint(rate, RATE_SCALE),
  textBox: { inputMode: 'decimal', suffix: '%' },
});

export const IntegerField = createParsedField<number>({
  parse: (text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN),
  format: String,
  textBox: { inputMode: 'numeric' },
});

export const DateField = createParsedField({
  parse: (text) => parseDate(text) ?? text,
  format: formatDate,
  textBox: { keyboardType: 'numbers-and-punctuation', placeholder: i18n.t('datePlaceholder') },
});
