import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  transfersApi,
  type TransferDetail,
  type TransferLine,
} from '@persiana/contracts/transfers';
import { UNIT_SYMBOLS } from '@persiana/domain/catalog/units';
import { formatLot } from '@persiana/domain/stock/formatLot';
import { getOpenDifference, listOutcomes } from '@persiana/domain/transfers/discrepancy';
import { ChoiceField, FormSheet, QuantityField, TextField } from '@/components/forms';
import { AppText } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { joinDetails } from '../stock/stockText';

interface ResolveDiscrepancySheetProps {
  transfer: TransferDetail;
  line: TransferLine;
  onClose(): void;
}

export function ResolveDiscrepancySheet({ transfer, line, onClose }: ResolveDiscrepancySheetProps) {
  const { t } = useTranslation(['transfers', 'stock']);
  const difference = getOpenDifference(line);
  const form = useApiForm(transfersApi.resolveDiscrepancy, {
    defaultValues: { transferId: transfer.id, lineId: line.id, quantity: Math.abs(difference) },
    onSuccess: onClose,
  });
  const outcome = useWatch({ control: form.control, name: 'outcome' });

  function describeEffect(): string | undefined {
    if (!outcome) return undefined;
    if (outcome === 'lost') return t('resolve.lost');
    const branches = { origin: transfer.fromBranchName, destination: transfer.toBranchName };
    return t(`resolve.${difference > 0 ? 'excess' : 'shortfall'}.${outcome}`, branches);
  }

  return (
    <FormSheet
      form={form}
      title={t('resolve.title')}
      submitLabel={t('resolve.submit')}
      onClose={onClose}
    >
      <AppText color="muted">{joinDetails([line.name, formatLot(line)])}</AppText>
      <ChoiceField
        form={form}
        name="outcome"
        label={t('resolve.outcome')}
        hint={describeEffect()}
        options={listOutcomes(line).map((value) => ({ value, label: t(`events.${value}`) }))}
      />
      <QuantityField
        form={form}
        name="quantity"
        label={t('stock:quantity')}
        suffix={UNIT_SYMBOLS[line.unit]}
      />
      <TextField form={form} name="note" label={t('stock:note')} isOptional />
    </FormSheet>
  );
}
