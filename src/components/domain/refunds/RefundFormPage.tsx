import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refundsApi, returnSchema, type ReturnRequest } from '@persiana/contracts/refunds';
import type { SaleDetail } from '@persiana/contracts/sales';
import { formatMoney } from '@persiana/domain/numbers/money';
import {
  computeRefundTotal,
  listRemainingParts,
  type RequestedLine,
} from '@persiana/domain/refunds/refundLines';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { FormPage, TextField } from '@/components/forms';
import { AppText, ChoiceChips, MoneyRow, Panel, type PageHeaderProps } from '@/components/ui';
import { useRefundOverride } from '@/hooks/refunds/useRefundOverride';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';
import { goBack } from '@/navigation/goBack';
import { startExchange } from '@/services/pos/startExchange';
import { requestConfirmation, showToast } from '@/stores/useFeedbackStore';

import { RefundMethodField } from './RefundMethodField';
import { ReturnedLinesField } from './ReturnedLinesField';

export function RefundFormPage({ sale, header }: { sale: SaleDetail; header: PageHeaderProps }) {
  const { t } = useTranslation('sales');
  const { branch } = useWorkspace();
  const [isExchange, setIsExchange] = useState(false);
  const [lines, setLines] = useState<RequestedLine[]>([]);
  const total = computeRefundTotal(sale.lines, lines);
  const { requestOverride, overrideSheet } = useRefundOverride(sale, 'return', total);
  const returnGoods = useSendCommand(refundsApi.returnGoods);

  async function submitReturn(request: ReturnRequest): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('refund.confirmTitle', { amount: formatMoney(total) }),
      message: t('refund.confirmBody'),
      confirmLabel: t('refund.confirm'),
    });
    const override = isConfirmed && (await requestOverride());
    if (!override) return;
    const refund = await returnGoods({ ...request, ...override });
    showToast(t('refund.done', { amount: formatMoney(refund.total) }));
    goBack(`/sales/${sale.id}`);
  }

  // Nothing is sent yet: the return is recorded together with the new sale.
  async function submitExchange(request: ReturnRequest): Promise<void> {
    if (sale.branchId !== branch.id) {
      throw new RuleViolation('other_branch', t('refund.otherBranch', { name: sale.branchName }));
    }
    await startExchange(sale, { ...request, credit: total });
    router.dismissTo('/sell');
  }

  const form = useSchemaForm(returnSchema, {
    defaultValues: { saleId: sale.id, lines: [], method: 'original', reason: '' },
    onSubmit: isExchange ? submitExchange : submitReturn,
  });

  function changeLines(nextLines: RequestedLine[]): void {
    setLines(nextLines);
    form.setValue('lines', nextLines, { shouldValidate: form.formState.isSubmitted });
  }

  return (
    <FormPage
      {...header}
      form={form}
      submitLabel={t(isExchange ? 'refund.submitExchange' : 'refund.submit')}
      footer={<MoneyRow label={t('refund.total')} variant="figure" amount={total} />}
    >
      <ChoiceChips
        label={t('refund.title')}
        value={isExchange}
        onChange={setIsExchange}
        options={[
          { value: false, label: t('refund.asReturn') },
          { value: true, label: t('refund.asExchange') },
        ]}
      />
      <ReturnedLinesField
        remainingParts={listRemainingParts(sale.lines)}
        value={lines}
        onChange={changeLines}
      />
      <Panel>
        {isExchange && <AppText color="muted">{t('refund.exchangeHint')}</AppText>}
        <RefundMethodField form={form} name="method" sale={sale} amount={isExchange ? 0 : total} />
        <TextField form={form} name="reason" label={t('refund.reason')} isOptional />
      </Panel>
      {overrideSheet}
    </FormPage>
  );
}
