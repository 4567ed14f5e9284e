import { useTranslation } from 'react-i18next';
import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { FormSheet, SwitchField } from '@/components/forms';
import { AppText } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';

export function FinishCountSheet({ countId, onClose }: { countId: string; onClose(): void }) {
  const { t } = useTranslation('stockCounts');
  const form = useApiForm(stockCountsApi.submitStockCount, {
    defaultValues: { countId, isComplete: false },
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('finish.open')}
      submitLabel={t('finish.submit')}
      onClose={onClose}
    >
      <AppText color="muted">{t('finish.body')}</AppText>
      <SwitchField
        form={form}
        name="isComplete"
        label={t('finish.isComplete')}
        hint={t('finish.isCompleteHint')}
      />
    </FormSheet>
  );
}
