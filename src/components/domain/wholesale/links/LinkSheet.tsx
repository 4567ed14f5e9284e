import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { SupplierCatalogFilter } from '@persiana/contracts/supplierCatalog';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { AffiliatedSupplier } from '@persiana/contracts/wholesaleSchemas';
import { DEFAULT_MARKUP_RATE } from '@persiana/domain/wholesale/resalePricing';
import { FormSheet, RateField, SwitchField } from '@/components/forms';
import { AppText } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';

interface LinkSheetProps {
  title: string;
  supplier: AffiliatedSupplier;
  selection: SupplierCatalogFilter & { productIds: string[] | null };
  onClose(): void;
}

export function LinkSheet({ title, supplier, selection, onClose }: LinkSheetProps) {
  const { t } = useTranslation('wholesale');
  const acceptsDropship = supplier.terms?.acceptsDropship ?? false;
  const form = useApiForm(wholesaleApi.linkProducts, {
    defaultValues: {
      affiliationId: supplier.id,
      ...selection,
      markupRate: DEFAULT_MARKUP_RATE,
      isStoreVisible: true,
      isDropship: acceptsDropship,
    },
    onSuccess() {
      showToast(t('link.done'));
      onClose();
      router.dismissTo('/wholesale?tab=links');
    },
  });
  return (
    <FormSheet form={form} title={title} submitLabel={t('catalog.link')} onClose={onClose}>
      <AppText color="muted">{t('link.explanation')}</AppText>
      <RateField form={form} name="markupRate" label={t('markup')} />
      <SwitchField form={form} name="isStoreVisible" label={t('link.isStoreVisible')} />
      {acceptsDropship && (
        <SwitchField
          form={form}
          name="isDropship"
          label={t('link.isDropship')}
          hint={t('link.dropshipHint')}
        />
      )}
    </FormSheet>
  );
}
