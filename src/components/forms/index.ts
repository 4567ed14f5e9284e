export { ChoiceField, MultiChoiceField, SelectField, SwitchField } from './choiceFields';
export { FormFooter } from './FormFooter';
export { FormPage } from './FormPage';
export { FormSheet } from './FormSheet';
export { DateField, IntegerField, MoneyField, QuantityField, RateField } from './parsedFields';
export { TextField } from './TextField';
export { useDiscardGuard } from './useDiscardGuard';
export { useFormField, type FieldBinding } from './useFormField';
