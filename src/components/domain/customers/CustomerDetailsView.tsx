import { useTranslation } from 'react-i18next';
import { customersApi, type CustomerProfile } from '@persiana/contracts/customers';
import { formatDni } from '@persiana/domain/customers/identifiers';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatCuit } from '@persiana/domain/tax/cuit';
import { VAT_CONDITION_LABELS } from '@persiana/domain/tax/vatCondition';
import { formatDate, getBusinessDate } from '@persiana/domain/time';
import { AppText, DetailRow, Panel, PillButton, Section } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { usePermission } from '@/hooks/useWorkspace';
import { requestConfirmation } from '@/stores/useFeedbackStore';

interface CustomerDetailsViewProps {
  customer: CustomerProfile;
  onEditDetails(): void;
  onEditTerms(): void;
}

function ArchiveButton({ customer: { id, name, isArchived } }: { customer: CustomerProfile }) {
  const { t } = useTranslation('customers');
  const setArchived = useSendCommand(customersApi.setCustomerArchived);
  const toggleArchived = useAction(async () => {
    const confirmation = {
      title: t('profile.archiveTitle', { name }),
      message: t('profile.archiveBody'),
      confirmLabel: t('profile.archive'),
    };
    if (isArchived || (await requestConfirmation(confirmation))) {
      await setArchived({ customerId: id, isArchived: !isArchived });
    }
  });
  return (
    <PillButton
      variant={isArchived ? 'secondary' : 'danger'}
      icon="archive-outline"
      label={t(isArchived ? 'profile.restore' : 'profile.archive')}
      onPress={toggleArchived.run}
    />
  );
}

export function CustomerDetailsView({
  customer,
  onEditDetails,
  onEditTerms,
}: CustomerDetailsViewProps) {
  const { t } = useTranslation('customers');
  const canManage = usePermission('accounts.manage');
  const { cuit, dni, unsubscribedAt, notes } = customer;
  const consent = unsubscribedAt
    ? t('profile.unsubscribed', { date: formatDate(getBusinessDate(unsubscribedAt)) })
    : t(customer.hasOptedIn ? 'profile.optedIn' : 'profile.optedOut');
  const rows = [
    { label: t('form.cuit'), value: cuit && formatCuit(cuit) },
    { label: t('form.dni'), value: dni && formatDni(dni) },
    { label: t('profile.vatCondition'), value: VAT_CONDITION_LABELS[customer.vatCondition] },
    { label: t('form.phone'), value: customer.phone },
    { label: t('profile.email'), value: customer.email },
    { label: t('form.address'), value: customer.address },
    { label: t('form.tags'), value: customer.tags.join(', ') },
    { label: t('profile.promotions'), value: consent },
  ];
  return (
    <>
      <Panel>
        {rows
          .filter(({ value }) => value)
          .map((row) => (
            <DetailRow key={row.label} {...row} />
          ))}
        <PillButton
          variant="secondary"
          icon="create-outline"
          label={t('form.editTitle')}
          onPress={onEditDetails}
        />
      </Panel>
      {notes ? (
        <Section title={t('form.notes')}>
          <Panel>
            <AppText selectable>{notes}</AppText>
          </Panel>
        </Section>
      ) : null}
      <Section title={t('terms.title')}>
        <Panel>
          <DetailRow
            label={t('terms.creditLimit')}
            variant="amount"
            value={formatMoney(customer.creditLimit)}
          />
          <DetailRow
            label={t('terms.paymentTerm')}
            value={t('terms.dayCount', { count: customer.paymentTermDays })}
          />
          <DetailRow
            label={t('terms.priceList')}
            value={customer.priceListName ?? t('terms.retailList')}
          />
          {canManage && (
            <PillButton variant="secondary" label={t('terms.edit')} onPress={onEditTerms} />
          )}
        </Panel>
      </Section>
      {canManage && <ArchiveButton customer={customer} />}
    </>
  );
}
