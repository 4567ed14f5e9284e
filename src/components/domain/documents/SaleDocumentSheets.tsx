import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomerSummary } from '@persiana/contracts/customers';
import { documentsApi } from '@persiana/contracts/documents';
import type { SaleDetail } from '@persiana/contracts/sales';
import { formatMoney } from '@persiana/domain/numbers/money';
import { selectInvoiceLetter } from '@persiana/domain/tax/invoiceLetter';
import { FormSheet, SwitchField, TextField } from '@/components/forms';
import { DetailRow, Section } from '@/components/ui';
import { useBuyer } from '@/hooks/documents/useBuyer';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet';
import { BuyerRow } from './BuyerRow';
import { openDocument } from './describeDocument';

interface SaleSheetProps {
  sale: SaleDetail;
  onClose(): void;
}

export function InvoiceSaleSheet({ sale, onClose }: SaleSheetProps) {
  const { t } = useTranslation('documents');
  const { business } = useWorkspace();
  const [isPicking, setIsPicking] = useState(false);
  const [pickedCustomer, setPickedCustomer] = useState<CustomerSummary>();
  const saleBuyer = useBuyer(sale.customerId);
  const buyer = pickedCustomer ?? saleBuyer ?? sale.buyer;
  const form = useApiForm(documentsApi.invoiceSale, {
    defaultValues: { saleId: sale.id },
    onSuccess: onClose,
  });

  function pickCustomer(customer: CustomerSummary): void {
    form.setValue('customerId', customer.id);
    setPickedCustomer(customer);
    setIsPicking(false);
  }

  if (isPicking)
    return <CustomerPickerSheet onPick={pickCustomer} onClose={() => setIsPicking(false)} />;
  return (
    <FormSheet
      form={form}
      title={t('sale.invoiceTitle')}
      submitLabel={t('sale.submitInvoice', {
        letter: selectInvoiceLetter(business, buyer.vatCondition),
      })}
      onClose={onClose}
    >
      <Section title={t('customer')}>
        <BuyerRow buyer={buyer} onPress={() => setIsPicking(true)} />
      </Section>
      <DetailRow
        label={t('total')}
        variant="figure"
        value={formatMoney(sale.total - sale.refundedTotal)}
      />
    </FormSheet>
  );
}

export function DeliveryNoteSheet({ sale, onClose }: SaleSheetProps) {
  const { t } = useTranslation('documents');
  const form = useApiForm(documentsApi.createSaleDeliveryNote, {
    defaultValues: { saleId: sale.id, showsPrices: false },
    onSuccess({ documentId }) {
      onClose();
      openDocument(documentId);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('sale.deliveryNote')}
      submitLabel={t('sale.submitDeliveryNote')}
      onClose={onClose}
    >
      <TextField form={form} name="note" label={t('sale.deliveryDetails')} isOptional multiline />
      <SwitchField form={form} name="showsPrices" label={t('sale.showsPrices')} />
    </FormSheet>
  );
}
