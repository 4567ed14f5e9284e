/** Says that products are still linked to a former supplier, and unlinks or archives them all at once. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { AffiliatedSupplier } from '@persiana/contracts/wholesaleSchemas';
import { FormSheet, SwitchField } from '@/components/forms';
import { AppText, Notice } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';

function UnlinkSheet({ supplier, onClose }: { supplier: AffiliatedSupplier; onClose(): void }) {
  const { t } = useTranslation('wholesale');
  const form = useApiForm(wholesaleApi.unlinkSupplierProducts, {
    defaultValues: { affiliationId: supplier.id, archivesUnstocked: true },
    onSuccess({ archivedCount }) {
      showToast(t('orphans.done', { count: archivedCount }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('orphans.title', { name: supplier.name })}
      submitLabel={t('orphans.submit')}
      onClose={onClose}
    >
      <AppText color="muted">{t('orphans.explanation')}</AppText>
      <SwitchField
        form={form}
        name="archivesUnstocked"
        label={t('orphans.archive')}
        hint={t('orphans.archiveHint')}
      />
    </FormSheet>
  );
}

export function OrphanedProductsNotice({ supplier }: { supplier: AffiliatedSupplier }) {
  const { t } = useTranslation('wholesale');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone="caution"
        message={t('orphans.notice', { count: supplier.orphanedProductCount, name: supplier.name })}
        action={{ label: t('orphans.open'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && <UnlinkSheet supplier={supplier} onClose={() => setIsOpen(false)} />}
    </>
  );
}
