/** Asks for a customer's duplicate, and then which of the two profiles stays. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { customersApi, type CustomerSummary } from '@persiana/contracts/customers';
import { describeBalance } from '@persiana/domain/accounts/entries';
import { FormFooter } from '@/components/forms';
import {
  AppText,
  DetailRow,
  ListRow,
  Notice,
  PillButton,
  RowPanel,
  Section,
  Sheet,
} from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';
import { CustomerPickerSheet } from './CustomerPickerSheet';
import { describeCustomer } from './describeCustomer';

interface MergeSheetProps {
  customer: CustomerSummary;
  onClose(): void;
}

function MergeConfirmation(props: MergeSheetProps & { other: CustomerSummary }) {
  const { customer, other, onClose } = props;
  const { t } = useTranslation('customers');
  const [{ survivor, duplicate }, setPair] = useState({ survivor: customer, duplicate: other });
  const form = useApiForm(customersApi.mergeCustomers, {
    defaultValues: { customerId: customer.id, duplicateId: other.id },
    onSuccess() {
      showToast(t('merge.done', { name: survivor.name }));
      onClose();
    },
  });

  function swapProfiles(): void {
    setPair({ survivor: duplicate, duplicate: survivor });
    form.reset({ ...form.getValues(), customerId: duplicate.id, duplicateId: survivor.id });
  }

  return (
    <Sheet
      title={t('merge.title')}
      onClose={onClose}
      footer={<FormFooter form={form} submitLabel={t('merge.submit')} isDestructive />}
    >
      <Notice tone="caution" message={t('merge.warning')} />
      <Section title={t('merge.survivor')}>
        <RowPanel>
          <ListRow {...describeCustomer(survivor)} />
        </RowPanel>
      </Section>
      <Section title={t('merge.duplicate')}>
        <RowPanel>
          <ListRow {...describeCustomer(duplicate)} />
        </RowPanel>
      </Section>
      <PillButton
        variant="secondary"
        icon="swap-vertical"
        label={t('merge.swap')}
        onPress={swapProfiles}
      />
      <DetailRow variant="amount" {...describeBalance(survivor.balance + duplicate.balance)} />
      <AppText variant="caption">{t('merge.effects')}</AppText>
    </Sheet>
  );
}

export function MergeCustomersSheet({ customer, onClose }: MergeSheetProps) {
  const { t } = useTranslation('customers');
  const [other, setOther] = useState<CustomerSummary | null>(null);
  if (other) return <MergeConfirmation customer={customer} other={other} onClose={onClose} />;
  return (
    <CustomerPickerSheet
      title={t('merge.pickTitle')}
      otherThanId={customer.id}
      onPick={setOther}
      onClose={onClose}
    />
  );
}
