import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accountsApi } from '@persiana/contracts/accounts';
import type { CustomerSummary } from '@persiana/contracts/customers';
import { registersApi } from '@persiana/contracts/registers';
import {
  COLLECTION_METHODS,
  describeBalance,
  requiresRegister,
} from '@persiana/domain/accounts/entries';
import { formatMoney } from '@persiana/domain/numbers/money';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { ChoiceField, FormSheet, MoneyField, TextField } from '@/components/forms';
import { DetailRow, Notice, Panel } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';

const METHOD_OPTIONS = COLLECTION_METHODS.map((value) => ({
  value,
  label: PAYMENT_LABELS[value],
}));

interface CollectPaymentSheetProps {
  customer: CustomerSummary;
  onCollected(collectionId: string): void;
  onClose(): void;
}

export function CollectPaymentSheet({ customer, onCollected, onClose }: CollectPaymentSheetProps) {
  const { t } = useTranslation('customers');
  const { id: customerId, balance } = customer;
  const branchId = useWorkspace().branch.id;
  const registerQuery = useApiQuery(registersApi.getCurrentRegister, { branchId });
  const form = useApiForm(accountsApi.collectPayment, {
    defaultValues: {
      branchId,
      customerId,
      method: 'cash',
      amount: balance > 0 ? balance : undefined,
    },
    onSuccess: ({ id }) => onCollected(id),
  });
  const [amount, method] = useWatch({ control: form.control, name: ['amount', 'method'] });
  const remaining = balance - (amount || 0);
  return (
    <FormSheet
      form={form}
      title={t('collection.action')}
      submitLabel={t('collection.submit')}
      onClose={onClose}
    >
      <MoneyField form={form} name="amount" label={t('collection.amount')} />
      <ChoiceField
        form={form}
        name="method"
        label={t('collection.method')}
        options={METHOD_OPTIONS}
      />
      {method !== 'cash' && (
        <TextField form={form} name="reference" label={t('collection.reference')} isOptional />
      )}
      {requiresRegister(method) && registerQuery.data?.register === null && (
        <Notice
          tone="caution"
          message={t('collection.noRegister')}
          action={{ label: t('collection.openRegister'), onPress: () => router.push('/register') }}
        />
      )}
      <Panel gap="sm">
        <DetailRow label={t('customer')} value={customer.name} />
        <DetailRow variant="amount" {...describeBalance(balance)} />
        <DetailRow
          label={t(remaining < 0 ? 'collection.surplus' : 'collection.remaining')}
          variant="amount"
          color={remaining > 0 ? 'caution' : 'good'}
          value={formatMoney(Math.abs(remaining))}
        />
      </Panel>
    </FormSheet>
  );
}
