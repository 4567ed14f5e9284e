/**
 * Fields that give the form a parsed value, or null if blank. They keep the typed text while it is
 * edited, and on blur show how it was read.
 */
import { useState, type ComponentType } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatFixedPoint } from '@persiana/domain/numbers/fixedPoint';
import { formatAmount, parseMoney } from '@persiana/domain/numbers/money';
import {
  formatQuantityInput,
  isAmbiguousQuantity,
  parseQuantity,
} from '@persiana/domain/numbers/quantity';
import { parseRate, RATE_SCALE } from '@persiana/domain/numbers/rate';
import { formatDate, insertDateSeparators, parseDate } from '@persiana/domain/time';
import { i18n } from '@/i18n';
import { CalendarButton } from '../ui/CalendarButton';
import { selectOnFocusProps } from '../ui/selectOnFocusProps';
import { TextBox, type TextBoxProps } from '../ui/TextBox';
import type { TextFieldProps } from './TextField';
import { useFormField } from './useFormField';
import { useTextInputProps } from './useTextInputProps';

interface Notation<Value> {
  /** Returns null for unreadable text. */
  parse(text: string): Value | null;
  /** Stands for unreadable text in the form, so that the schema refuses it. */
  invalidValue: Value;
  format(value: Value): string;
  /** Rewrites the text on each key. */
  applyMask?(text: string): string;
  Picker?: ComponentType<{ value: Value | null; onChange(value: Value | null): void }>;
  explainError?(text: string): string | undefined;
  textBox: Partial<TextBoxProps>;
}

function createParsedField<Value>({ Picker, ...notation }: Notation<Value>) {
  return function ParsedField<Values extends FieldValues>(props: TextFieldProps<Values>) {
    const { form, name, submitsOnEnter, scanKind = 'number', ...textBox } = props;
    const { value = null, onChange, onBlur, registerInput, error } = useFormField({ form, name });
    const [draft, setDraft] = useState<{ text: string; value: Value | null }>();
    const formatted = value === null ? '' : notation.format(value);
    // The draft no longer applies once the form sets another value.
    const text = draft && Object.is(draft.value, value) ? draft.text : formatted;
    const isReadable = !Object.is(value, notation.invalidValue);

    function changeText(typedText: string): void {
      const nextText = notation.applyMask?.(typedText) ?? typedText;
      const isBlank = nextText.trim() === '';
      const nextValue = isBlank ? null : (notation.parse(nextText) ?? notation.invalidValue);
      setDraft({ text: nextText, value: nextValue });
      onChange(nextValue);
    }

    function finishEditing(): void {
      if (isReadable) setDraft(undefined);
      onBlur();
    }

    const inputProps = useTextInputProps({
      scanKind,
      text,
      onChangeText: changeText,
      onSubmit: submitsOnEnter ? form.submit : undefined,
    });
    return (
      <TextBox
        ref={registerInput}
        isNumeric
        {...selectOnFocusProps}
        autoComplete="off"
        {...inputProps}
        onBlur={finishEditing}
        accessory={Picker && <Picker value={isReadable ? value : null} onChange={onChange} />}
        error={error && (notation.explainError?.(text) ?? error)}
        {...notation.textBox}
        {...textBox}
      />
    );
  };
}

export const MoneyField = createParsedField({
  parse: parseMoney,
  invalidValue: NaN,
  format: formatAmount,
  textBox: { inputMode: 'decimal', prefix: '$' },
});

export const QuantityField = createParsedField({
  parse: parseQuantity,
  invalidValue: NaN,
  format: formatQuantityInput,
  explainError: (text) => (isAmbiguousQuantity(text) ? i18n.t('ambiguousQuantity') : undefined),
  textBox: { inputMode: 'decimal' },
});

export const RateField = createParsedField({
  parse: parseRate,
  invalidValue: NaN,
  format: (rate) => formatFixedPoint(rate, RATE_SCALE),
  textBox: { inputMode: 'decimal', suffix: '%' },
});

export const IntegerField = createParsedField<number>({
  parse: (text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : null),
  invalidValue: NaN,
  format: String,
  textBox: { inputMode: 'numeric' },
});

export const DateField = createParsedField({
  parse: parseDate,
  invalidValue: '0000-00-00',
  format: formatDate,
  applyMask: insertDateSeparators,
  Picker: CalendarButton,
  textBox: { inputMode: 'numeric', placeholder: i18n.t('datePlaceholder') },
});
