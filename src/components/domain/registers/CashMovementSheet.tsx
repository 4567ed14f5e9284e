import { useTranslation } from 'react-i18next';
import { registersApi } from '@persiana/contracts/registers';
import type { CashMovementKind } from '@persiana/domain/registers/moneyMovements';
import { FormSheet, MoneyField, TextField } from '@/components/forms';
import { useApiForm } from '@/hooks/useApiForm';

interface CashMovementSheetProps {
  registerId: string;
  kind: CashMovementKind;
  onClose(): void;
}

export function CashMovementSheet({ registerId, kind, onClose }: CashMovementSheetProps) {
  const { t } = useTranslation('registers');
  const form = useApiForm(registersApi.moveCash, {
    defaultValues: { registerId, kind },
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t(`cash.${kind}`)}
      submitLabel={t('cash.submit')}
      onClose={onClose}
    >
      <MoneyField form={form} name="amount" label={t('cash.amount')} autoFocus />
      <TextField
        form={form}
        name="reason"
        label={t('cash.reason')}
        placeholder={t(`cash.examples.${kind}`)}
        submitsOnEnter
      />
    </FormSheet>
  );
}
