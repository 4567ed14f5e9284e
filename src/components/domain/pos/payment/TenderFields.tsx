/** The fields of the payment being typed, which depend on its method. */
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { getAvailableCredit } from '@persiana/domain/accounts/creditLimit';
import { divideRounded } from '@persiana/domain/numbers/fixedPoint';
import { formatAmount, formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import { formatRate } from '@persiana/domain/numbers/rate';
import { formatDenomination } from '@persiana/domain/registers/banknotes';
import { ChoiceField, MoneyField, TextField } from '@/components/forms';
import { DetailRow, Notice, PillButton, Row, SwitchRow } from '@/components/ui';
import type { CounterData } from '@/hooks/pos/useCounterData';
import type { PaymentForm } from '@/hooks/pos/usePaymentForm';
import { useHasKeyboard } from '@/hooks/useHasKeyboard';
import { useConnectionStore } from '@/stores/useConnectionStore';

const COMMON_BANKNOTES: Centavos[] = [100_000, 1_000_000, 2_000_000];

interface TenderFieldsProps {
  data: CounterData;
  payment: PaymentForm;
}

function CashSuggestions({ payment: { form, amountDue } }: TenderFieldsProps) {
  const roundedUp = COMMON_BANKNOTES.map((banknote) => Math.ceil(amountDue / banknote) * banknote);
  return (
    <Row wrap>
      {uniq(roundedUp)
        .filter((amount) => amount > amountDue)
        .map((amount) => (
          <PillButton
            key={amount}
            fill
            variant="secondary"
            label={formatDenomination(amount)}
            onPress={() => form.setValue('amount', amount, { shouldValidate: true })}
          />
        ))}
    </Row>
  );
}

function CardFields({ data, payment: { form, sale, tender, terminals } }: TenderFieldsProps) {
  const { t } = useTranslation('pos');
  const isOnline = useConnectionStore((state) => state.isOnline);
  const planOptions = data.installmentPlans.map(({ count, surchargeRate }) => ({
    value: count,
    label: t(surchargeRate > 0 ? 'payment.plan' : 'payment.freePlan', {
      count,
      rate: formatRate(surchargeRate),
    }),
  }));
  const count = tender.plan?.count ?? 1;
  const installment = formatMoney(divideRounded([sale.payments.at(-1)?.amount ?? 0], count));
  return (
    <>
      {planOptions.length > 0 && (
        <ChoiceField
          form={form}
          name="installmentCount"
          label={t('payment.installments')}
          hint={
            count > 1 ? t('payment.installmentAmount', { total: count, installment }) : undefined
          }
          options={[{ value: null, label: t('payment.noPlan') }, ...planOptions]}
        />
      )}
      {terminals.length > 0 && (
        <ChoiceField
          form={form}
          name="terminalId"
          label={t('payment.terminal')}
          options={[
            ...terminals.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('payment.manualTerminal') },
          ]}
        />
      )}
      {!isOnline && data.terminals.length > 0 && (
        <Notice tone="caution" message={t('needsConnection.terminal')} />
      )}
      {!tender.terminalId && (
        <TextField
          form={form}
          name="reference"
          label={t('payment.voucher')}
          inputMode="numeric"
          isNumeric
          submitsOnEnter
        />
      )}
    </>
  );
}

function TransferFields({ payment: { form } }: TenderFieldsProps) {
  const { t } = useTranslation('pos');
  return (
    <TextField
      form={form}
      name="reference"
      label={t('payment.transferReference')}
      isOptional
      submitsOnEnter
    />
  );
}

function AccountFields({ payment: { sale } }: TenderFieldsProps) {
  const { t } = useTranslation('pos');
  if (!sale.customer) return <Notice tone="caution" message={t('payment.noAccount')} />;
  return (
    <DetailRow
      label={t('payment.availableCredit', { name: sale.customer.name })}
      variant="amount"
      value={formatMoney(getAvailableCredit(sale.customer))}
    />
  );
}

const FIELDS_BY_METHOD = {
  cash: CashSuggestions,
  terminal: CardFields,
  transfer: TransferFields,
  account: AccountFields,
};

export function TenderFields({ data, payment }: TenderFieldsProps) {
  const { t } = useTranslation('pos');
  const hasKeyboard = useHasKeyboard();
  const { form, tender, amountDue, creditExcess } = payment;
  const isCash = tender.method === 'cash';
  const MethodFields = FIELDS_BY_METHOD[tender.method];
  return (
    <>
      <MoneyField
        form={form}
        name="amount"
        label={t(isCash ? 'payment.tendered' : 'payment.amount')}
        hint={t(isCash ? 'payment.tenderedHint' : 'payment.amountHint')}
        placeholder={formatAmount(amountDue)}
        autoFocus={hasKeyboard}
        blurOnSubmit={false}
        submitsOnEnter
      />
      <MethodFields data={data} payment={payment} />
      {creditExcess > 0 && (
        <SwitchRow
          label={t('payment.exceedLimit')}
          hint={t('payment.exceedLimitHint', { excess: formatMoney(creditExcess) })}
          value={payment.allowsCreditExcess}
          onChange={payment.setAllowsCreditExcess}
        />
      )}
    </>
  );
}
