/** Takes goods back, for money or as part of the payment for other goods. */
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refundsApi, returnSchema, type ReturnRequest } from '@persiana/contracts/refunds';
import { formatMoney } from '@persiana/domain/numbers/money';
import { planRefundPayments } from '@persiana/domain/refunds/planRefundPayments';
import { getDefaultRefundMethod } from '@persiana/domain/refunds/refund';
import {
  computeRefundTotal,
  listRemainingParts,
  type RequestedLine,
} from '@persiana/domain/refunds/refundLines';
import { FormPage, TextField } from '@/components/forms';
import { AppText, MoneyRow, Panel } from '@/components/ui';
import { useRefundOverride } from '@/hooks/refunds/useRefundOverride';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';
import { goBack } from '@/navigation/goBack';
import { startExchange } from '@/services/pos/startExchange';
import { requestConfirmation, showToast } from '@/stores/useFeedbackStore';
import type { RefundFormProps } from './refundFormProps';
import { RefundMethodField } from './RefundMethodField';
import { ReturnedLinesField } from './ReturnedLinesField';

export function ReturnFormPage({
  sale,
  header,
  isExchange,
  children,
}: RefundFormProps & { isExchange: boolean }) {
  const { t } = useTranslation('sales');
  const branchId = useWorkspace().branch.id;
  const [lines, setLines] = useState<RequestedLine[]>([]);
  const amount = computeRefundTotal(sale.lines, lines);
  const { requestOverride, overrideSheet } = useRefundOverride({
    action: 'return',
    saleId: sale.id,
    branchId,
    amount,
  });
  const returnGoods = useSendCommand(refundsApi.returnGoods);

  async function submitReturn(request: ReturnRequest): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('refund.confirmTitle', { amount: formatMoney(amount) }),
      message: t('refund.confirmBody'),
      confirmLabel: t('refund.confirm'),
    });
    const payments = planRefundPayments(amount, request.method, sale.paymentHistory);
    const override = isConfirmed && (await requestOverride(payments));
    if (!override) return;
    const refund = await returnGoods({ ...request, ...override, branchId });
    showToast(t('refund.done', { amount: formatMoney(refund.total) }));
    goBack(header.parent);
  }

  // Nothing is sent yet: the return is recorded together with the new sale.
  async function submitExchange(request: ReturnRequest): Promise<void> {
    await startExchange({ ...sale, branchId }, { ...request, credit: amount });
    router.dismissTo('/sell');
  }

  const form = useSchemaForm(returnSchema, {
    defaultValues: { saleId: sale.id, lines: [], method: getDefaultRefundMethod(sale), reason: '' },
    onSubmit: isExchange ? submitExchange : submitReturn,
  });

  function changeLines(nextLines: RequestedLine[]): void {
    setLines(nextLines);
    form.setValue('lines', nextLines);
    form.clearErrors('lines');
  }

  return (
    <FormPage
      {...header}
      form={form}
      submitLabel={t(isExchange ? 'refund.submitExchange' : 'refund.submit')}
      footer={<MoneyRow label={t('refund.total')} variant="figure" amount={amount} />}
    >
      {children}
      <ReturnedLinesField
        remainingParts={listRemainingParts(sale.lines)}
        value={lines}
        onChange={changeLines}
      />
      <Panel>
        {isExchange && <AppText color="muted">{t('refund.exchangeHint')}</AppText>}
        <RefundMethodField form={form} name="method" sale={sale} amount={isExchange ? 0 : amount} />
        <TextField form={form} name="reason" label={t('refund.reason')} isOptional />
      </Panel>
      {overrideSheet}
    </FormPage>
  );
}
