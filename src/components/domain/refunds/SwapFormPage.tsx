/** Swaps goods for another size or colour of the same product, at no charge. */
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { refundsApi, type ReturnableSale, type SwapLine } from '@persiana/contracts/refunds';
import { computeRefundTotal, listRemainingParts } from '@persiana/domain/refunds/refundLines';
import { FormPage } from '@/components/forms';
import { AppText, MoneyRow, Section } from '@/components/ui';
import { useRefundOverride } from '@/hooks/refunds/useRefundOverride';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showToast } from '@/stores/useFeedbackStore';
import type { RefundFormProps } from './refundFormProps';
import { SwapLinePanel } from './SwapLinePanel';

const swapFormSchema = refundsApi.swapVariants.input.pick({ lines: true });

export function listSwappableParts({ lines, swapOptions }: ReturnableSale) {
  return listRemainingParts(lines)
    .map((part) => ({
      part,
      options: swapOptions.filter(({ saleLineId }) => saleLineId === part.line.id),
    }))
    .filter(({ options }) => options.length > 0);
}

export function SwapFormPage({ sale, header, children }: RefundFormProps) {
  const { t } = useTranslation('sales');
  const target = { saleId: sale.id, branchId: useWorkspace().branch.id };
  const swapVariants = useSendCommand(refundsApi.swapVariants);
  const form = useSchemaForm(swapFormSchema, {
    defaultValues: { lines: [] },
    onSubmit: submitSwap,
  });
  const lines = useWatch({ control: form.control, name: 'lines' });
  const amount = computeRefundTotal(sale.lines, lines);
  const { requestOverride, overrideSheet } = useRefundOverride({
    ...target,
    action: 'return',
    amount,
  });

  async function submitSwap(request: { lines: SwapLine[] }): Promise<void> {
    const override = await requestOverride([]);
    if (!override) return;
    const { saleId } = await swapVariants({ ...target, ...request, ...override });
    showToast(t('swap.done'));
    router.replace(`/sales/${saleId}`);
  }

  function changeLine(saleLineId: string, line: SwapLine | undefined): void {
    const otherLines = lines.filter((other) => other.saleLineId !== saleLineId);
    form.setValue('lines', compact([...otherLines, line]));
    form.clearErrors('lines');
  }

  return (
    <FormPage
      {...header}
      form={form}
      submitLabel={t('swap.submit')}
      footer={<MoneyRow label={t('swap.difference')} variant="figure" amount={0} />}
    >
      {children}
      <Section title={t('swap.lines')}>
        {listSwappableParts(sale).map(({ part, options }) => (
          <SwapLinePanel
            key={part.line.id}
            part={part}
            options={options}
            value={lines.find(({ saleLineId }) => saleLineId === part.line.id)}
            onChange={(line) => changeLine(part.line.id, line)}
          />
        ))}
      </Section>
      <AppText variant="caption">{t('swap.hint')}</AppText>
      {overrideSheet}
    </FormPage>
  );
}
