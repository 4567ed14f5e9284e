/** Answers a request, or changes an active reseller's terms. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { Reseller } from '@persiana/contracts/wholesaleSchemas';
import { formatCuit } from '@persiana/domain/tax/cuit';
import { FormSheet, MoneyField } from '@/components/forms';
import { DetailRow, MoneyRow, Notice, PillButton, Stack } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useEndAffiliation } from '@/hooks/wholesale/useEndAffiliation';
import { showToast } from '@/stores/useFeedbackStore';
import { PriceListField } from '../../prices/PriceListField';

interface ResellerSheetProps {
  reseller: Reseller;
  /** The list that the form starts with. Null is the retail list. */
  priceListId: string | null;
  onClose(): void;
}

export function ResellerSheet({ reseller, priceListId, onClose }: ResellerSheetProps) {
  const { t } = useTranslation('wholesale');
  const { id, version, customer, message } = reseller;
  const isPending = reseller.status === 'pending';
  const end = useEndAffiliation(isPending ? 'decline' : 'end', onClose);
  const form = useApiForm(wholesaleApi.acceptAffiliation, {
    defaultValues: {
      affiliationId: id,
      version,
      priceListId,
      creditLimit: customer?.creditLimit ?? 0,
    },
    onSuccess() {
      showToast(t('resellers.accepted'));
      onClose();
    },
  });

  function openCustomer(customerId: string): void {
    onClose();
    router.push(`/customers/${customerId}`);
  }

  return (
    <FormSheet
      form={form}
      title={reseller.name}
      submitLabel={isPending ? t('resellers.accept') : undefined}
      onClose={onClose}
    >
      <Stack gap="sm">
        <DetailRow label={t('resellers.cuit')} value={formatCuit(reseller.cuit)} />
        <DetailRow label={t('resellers.email')} value={reseller.contactEmail} />
        {customer && <MoneyRow label={t('balance')} amount={customer.balance} />}
      </Stack>
      {isPending && message ? (
        <Notice tone="info" icon="chatbubble-outline" message={message} />
      ) : null}
      {isPending && customer && (
        <Notice tone="caution" message={t('resellers.existingCustomer', { name: customer.name })} />
      )}
      <PriceListField form={form} name="priceListId" label={t('priceList')} />
      <MoneyField
        form={form}
        name="creditLimit"
        label={t('creditLimit')}
        hint={t('resellers.creditHint')}
      />
      {!isPending && customer && (
        <PillButton
          variant="secondary"
          label={t('resellers.openCustomer')}
          onPress={() => openCustomer(customer.id)}
        />
      )}
      <PillButton
        variant="danger"
        label={end.label}
        loading={end.isPending}
        onPress={() => end.run(reseller)}
      />
    </FormSheet>
  );
}
