/** A sheet that is one form. */
import type { FieldValues } from 'react-hook-form';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { FormFooter, type FormFooterProps } from './FormFooter';
import { confirmDiscard } from './useDiscardGuard';

type FormSheetProps<Values extends FieldValues> = Omit<SheetProps, 'footer'> &
  FormFooterProps<Values>;

export function FormSheet<Values extends FieldValues>(props: FormSheetProps<Values>) {
  const { form, submitLabel, isDestructive, onClose, ...sheet } = props;

  async function requestClose(): Promise<void> {
    if (!form.hasUnsavedChanges() || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      {...sheet}
      onClose={requestClose}
      footer={<FormFooter form={form} submitLabel={submitLabel} isDestructive={isDestructive} />}
    />
  );
}
