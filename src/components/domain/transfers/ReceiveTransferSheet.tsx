import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { transfersApi, type TransferDetail } from '@persiana/contracts/transfers';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatLot } from '@persiana/domain/stock/formatLot';
import { FormSheet, TextField } from '@/components/forms';
import { AppText, Notice, RowPanel } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { StepperLineField } from '../stock/StepperLineField';
import { joinDetails } from '../stock/stockText';

interface ReceiveTransferSheetProps {
  transfer: TransferDetail;
  onClose(): void;
}

export function ReceiveTransferSheet({ transfer, onClose }: ReceiveTransferSheetProps) {
  const { t } = useTranslation(['transfers', 'stock']);
  const form = useApiForm(transfersApi.receiveTransfer, {
    defaultValues: {
      transferId: transfer.id,
      lines: transfer.lines.map((line) => ({ lineId: line.id, received: line.quantity })),
    },
    onSuccess: onClose,
  });
  const entries = useWatch({ control: form.control, name: 'lines' });
  const hasDifference = transfer.lines.some(
    (line, index) => line.quantity !== entries[index]?.received,
  );
  return (
    <FormSheet
      form={form}
      title={t('receive.title')}
      submitLabel={t('receive.submit')}
      onClose={onClose}
    >
      <AppText color="muted">{t('receive.body')}</AppText>
      <RowPanel>
        {transfer.lines.map((line, index) => (
          <StepperLineField
            key={line.id}
            form={form}
            name={`lines.${index}.received`}
            title={line.name}
            unit={line.unit}
            subtitle={joinDetails([
              t('lines.sent', { quantity: formatQuantityWithUnit(line.quantity, line.unit) }),
              formatLot(line),
            ])}
          />
        ))}
      </RowPanel>
      {hasDifference && <Notice tone="caution" message={t('receive.differenceWarning')} />}
      <TextField form={form} name="note" label={t('stock:note')} isOptional />
    </FormSheet>
  );
}
