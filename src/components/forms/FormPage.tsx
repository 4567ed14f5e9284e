/** A screen that is one form. */
import type { FieldValues } from 'react-hook-form';
import { Page, type PageProps } from '../ui/Page';
import { FormFooter, type FormFooterProps } from './FormFooter';
import { useDiscardGuard } from './useDiscardGuard';

export function FormPage<Values extends FieldValues>(props: PageProps & FormFooterProps<Values>) {
  const { form, submitLabel, isDestructive, footer, ...page } = props;
  useDiscardGuard(form.hasUnsavedChanges);
  return (
    <Page
      isNarrow
      {...page}
      footer={
        <>
          {footer}
          <FormFooter form={form} submitLabel={submitLabel} isDestructive={isDestructive} />
        </>
      }
    />
  );
}
