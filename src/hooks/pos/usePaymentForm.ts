import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { positiveAmountSchema } from '@persiana/contracts/core/fields';
import { paymentReferenceSchema } from '@persiana/contracts/pos';
import { computeCreditExcess } from '@persiana/domain/accounts/creditLimit';
import {
  applyTenders,
  assertTenderIsValid,
  COUNTER_METHODS,
  type Tender,
} from '@persiana/domain/pos/tenders';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { sumPayments } from '@persiana/domain/sales/payments';
import { priceCounterCart } from '@/services/pos/priceCounterCart';
import { getCorrectedTime } from '@/services/pos/serverClock';
import type { CounterCart } from '@/stores/useCartStore';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { useSchemaForm } from '../useSchemaForm';
import { useConfirmSale } from './useConfirmSale';
import type { CounterData } from './useCounterData';

const tenderSchema = z.object({
  method: z.enum(COUNTER_METHODS),
  amount: positiveAmountSchema.nullable(),
  reference: paymentReferenceSchema,
  installmentCount: z.int().nullable(),
  terminalId: z.string().nullable(),
});

type TenderValues = z.input<typeof tenderSchema>;
export type PaymentForm = ReturnType<typeof usePaymentForm>;

/** Collects tenders one at a time, and confirms the sale with the one that covers the rest. */
export function usePaymentForm(cart: CounterCart, data: CounterData, onFinish: () => void) {
  const { t } = useTranslation('pos');
  const isOnline = useConnectionStore((state) => state.isOnline);
  const { confirmSale, overrideSheet } = useConfirmSale(data);
  // Fixed while the sheet is open, so that the total cannot change under the cashier.
  const [soldAt] = useState(getCorrectedTime);
  const [addedTenders, setAddedTenders] = useState<Tender[]>([]);
  const [allowsCreditExcess, setAllowsCreditExcess] = useState(false);
  const canUseTerminal = isOnline && !addedTenders.some((tender) => tender.terminalId);
  const terminals = canUseTerminal ? data.terminals : [];

  function toTender({ method = 'cash', ...values }: Partial<TenderValues>): Tender {
    const isCard = method === 'terminal';
    const plan = data.installmentPlans.find(({ count }) => count === values.installmentCount);
    const terminal = terminals.find(({ id }) => id === values.terminalId);
    return {
      method,
      amount: positiveAmountSchema.safeParse(values.amount).data ?? null,
      reference: isCard || method === 'transfer' ? (values.reference ?? null) : null,
      plan: (isCard && plan) || null,
      terminalId: (isCard && terminal?.id) || null,
    };
  }

  const priceWith = (tender: Tender) =>
    priceCounterCart(cart, data, soldAt, [...addedTenders, tender]);

  const form = useSchemaForm(tenderSchema, {
    defaultValues: {
      method: 'cash',
      amount: null,
      installmentCount: null,
      terminalId: terminals[0]?.id ?? null,
    },
    onSubmit: (values): Promise<void> => submitTender(toTender(values)),
  });
  const tender = toTender(useWatch({ control: form.control }));
  const sale = priceWith(tender);
  const amountDue = applyTenders(sale.amountDue, addedTenders).remaining;
  const creditExcess = sale.customer
    ? computeCreditExcess(sale.customer, sumPayments(sale.payments, 'account'))
    : 0;

  async function submitTender(submitted: Tender): Promise<void> {
    if (submitted.method === 'account' && !cart.customerId) {
      throw new RuleViolation('customer_required', t('payment.needsCustomer'));
    }
    assertTenderIsValid(submitted, amountDue);
    const submittedSale = priceWith(submitted);
    if (submittedSale.remaining > 0) {
      setAddedTenders([...addedTenders, submitted]);
      const method = submitted.method === 'cash' ? 'terminal' : 'cash';
      form.reset({
        ...form.getValues(),
        method,
        amount: null,
        reference: null,
        installmentCount: null,
      });
    } else if (await confirmSale(submittedSale, allowsCreditExcess && creditExcess > 0)) {
      onFinish();
    }
  }

  return {
    form,
    sale,
    tender,
    /** What is left for the tender being typed. */
    amountDue,
    terminals,
    addedTenders,
    removeTender: (index: number) =>
      setAddedTenders(addedTenders.filter((_, other) => other !== index)),
    creditExcess,
    allowsCreditExcess,
    setAllowsCreditExcess,
    overrideSheet,
  };
}
