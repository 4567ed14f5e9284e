import { useTranslation } from 'react-i18next';
import {
  purchasingApi,
  supplierFieldsSchema,
  type SupplierRecord,
} from '@persiana/contracts/purchasing';
import { EmailField, FormSheet, SwitchField, TextField } from '@/components/forms';
import { Columns } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';

interface SupplierSheetProps {
  /** Omit it to add a supplier. */
  supplier?: SupplierRecord;
  onSaved?(supplierId: string): void;
  onClose(): void;
}

export function SupplierSheet({ supplier, onSaved, onClose }: SupplierSheetProps) {
  const { t } = useTranslation(['purchasing', 'stock']);
  const createSupplier = useSendCommand(purchasingApi.createSupplier);
  const updateSupplier = useSendCommand(purchasingApi.updateSupplier);
  const form = useSchemaForm(supplierFieldsSchema, {
    defaultValues: { ...supplier },
    async onSubmit(fields) {
      const { id } = supplier
        ? await updateSupplier({ ...fields, supplierId: supplier.id, version: supplier.version })
        : await createSupplier(fields);
      onSaved?.(id);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={supplier?.name ?? t('suppliers.add')} onClose={onClose}>
      <TextField form={form} name="name" label={t('suppliers.name')} autoCapitalize="words" />
      <Columns>
        <TextField
          form={form}
          name="cuit"
          label={t('suppliers.cuit')}
          inputMode="numeric"
          isNumeric
          isOptional
        />
        <TextField
          form={form}
          name="phone"
          label={t('suppliers.phone')}
          inputMode="tel"
          isOptional
        />
      </Columns>
      <EmailField form={form} name="email" label={t('suppliers.email')} isOptional />
      <TextField form={form} name="note" label={t('stock:note')} isOptional />
      {supplier && (
        <SwitchField
          form={form}
          name="isArchived"
          label={t('suppliers.archived')}
          hint={t('suppliers.archivedHint')}
        />
      )}
    </FormSheet>
  );
}
