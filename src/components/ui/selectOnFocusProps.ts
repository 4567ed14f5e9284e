import type { TextInputProps } from 'react-native';

export type SelectOnFocusProps = Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'>;

/** Selects an input's text when it gains the focus, so that typing replaces that text. */
export const selectOnFocusProps: SelectOnFocusProps = { selectTextOnFocus: true };
