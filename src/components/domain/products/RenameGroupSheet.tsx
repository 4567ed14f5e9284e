import { useTranslation } from 'react-i18next';
import { productsApi, type ProductGroup } from '@persiana/contracts/products';
import { FormSheet, TextField } from '@/components/forms';
import { useApiForm } from '@/hooks/useApiForm';

interface RenameGroupSheetProps {
  kind: 'category' | 'brand';
  group: ProductGroup;
  onClose(): void;
}

export function RenameGroupSheet({ kind, group, onClose }: RenameGroupSheetProps) {
  const { t } = useTranslation('products');
  const form = useApiForm(productsApi.renameProductGroup, {
    defaultValues: { kind, groupId: group.id, name: group.name },
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title={t('groupNames.rename')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('form.name')}
        hint={t('groupNames.renameHint')}
        submitsOnEnter
      />
    </FormSheet>
  );
}
