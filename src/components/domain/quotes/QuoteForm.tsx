import { clamp, pick } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomerSummary } from '@persiana/contracts/customers';
import { quotesApi, type QuoteTerms } from '@persiana/contracts/quotes';
import { FINAL_CONSUMER } from '@persiana/domain/documents/document';
import { DEFAULT_QUOTE_VALIDITY_DAYS, priceQuote } from '@persiana/domain/documents/quote';
import { formatMoney } from '@persiana/domain/numbers/money';
import { FULL_RATE } from '@persiana/domain/numbers/rate';
import { getBusinessDate, shiftDate } from '@persiana/domain/time';
import { DateField, FormPage, RateField, TextField } from '@/components/forms';
import { Columns, DetailRow, Panel, Section } from '@/components/ui';
import { usePriceLists } from '@/hooks/prices/usePriceLists';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet';
import { BuyerRow } from '../documents/BuyerRow';
import { PriceListField } from '../prices/PriceListField';
import { QuoteLinesSection, type QuoteLine } from './QuoteLinesSection';

interface QuoteFormProps {
  initialCustomer?: CustomerSummary;
  /** An earlier quote to start from. */
  template?: QuoteTerms;
  opportunityId?: string;
}

function toInputLines(lines: QuoteLine[]) {
  return lines.map((line) => pick(line, ['variantId', 'quantity']));
}

export function QuoteForm({ initialCustomer, template, opportunityId }: QuoteFormProps) {
  const { t } = useTranslation('quotes');
  const { branch } = useWorkspace();
  const priceLists = usePriceLists();
  const [customer, setCustomer] = useState(initialCustomer);
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const [lines, setLines] = useState(template?.lines.filter((line) => !line.isArchived) ?? []);
  const form = useApiForm(quotesApi.createQuote, {
    defaultValues: {
      branchId: branch.id,
      opportunityId,
      customerId: customer?.id ?? null,
      priceListId: (template ?? customer)?.priceListId ?? null,
      discountRate: template?.discountRate ?? null,
      note: template?.note ?? '',
      validUntil: shiftDate(getBusinessDate(), DEFAULT_QUOTE_VALIDITY_DAYS),
      lines: toInputLines(lines),
    },
    onSuccess: ({ documentId }) => router.replace(`/documents/${documentId}`),
  });
  const [priceListId = null, typedRate] = useWatch({
    control: form.control,
    name: ['priceListId', 'discountRate'],
  });
  const cart = priceQuote(
    lines,
    { priceListId, discountRate: clamp(typedRate || 0, 0, FULL_RATE) },
    priceLists,
  );

  function changeLines(nextLines: QuoteLine[]): void {
    setLines(nextLines);
    form.setValue('lines', toInputLines(nextLines), { shouldDirty: true });
    form.clearErrors('lines');
  }

  function pickCustomer(picked?: CustomerSummary): void {
    setCustomer(picked);
    setIsPickingCustomer(false);
    form.setValue('customerId', picked?.id ?? null);
    form.setValue('priceListId', picked?.priceListId ?? null);
  }

  return (
    <FormPage
      form={form}
      title={t('title')}
      subtitle={branch.name}
      parent="/documents"
      permission="quotes.manage"
      submitLabel={t('submit')}
      footer={<DetailRow label={t('total')} variant="figure" value={formatMoney(cart.total)} />}
    >
      <Section title={t('customer')}>
        <BuyerRow buyer={customer ?? FINAL_CONSUMER} onPress={() => setIsPickingCustomer(true)} />
      </Section>
      <QuoteLinesSection lines={cart.lines} priceListId={priceListId} onChange={changeLines} />
      <Section title={t('terms')}>
        <Panel>
          <Columns minWidth={150}>
            <PriceListField form={form} name="priceListId" label={t('priceList')} />
            <RateField form={form} name="discountRate" label={t('discount')} isOptional />
          </Columns>
          <DateField
            form={form}
            name="validUntil"
            label={t('validUntil')}
            hint={t('validityHint')}
          />
          <TextField form={form} name="note" label={t('note')} isOptional multiline />
        </Panel>
      </Section>
      {isPickingCustomer && (
        <CustomerPickerSheet
          onPick={pickCustomer}
          onPickFinalConsumer={() => pickCustomer()}
          onClose={() => setIsPickingCustomer(false)}
        />
      )}
    </FormPage>
  );
}
