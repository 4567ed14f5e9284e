import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet, SwitchField, TextField } from '@/components/forms';
import { useDraftForm, type StoreSheetProps } from '@/hooks/store/useDraftForm';

export function PaymentsSheet(props: StoreSheetProps) {
  const { t } = useTranslation('store');
  const form = useDraftForm(props);
  const acceptsTransfer = useWatch({ control: form.control, name: 'transfer.isEnabled' });
  return (
    <FormSheet form={form} title={t('payments.title')} onClose={props.onClose}>
      <SwitchField
        form={form}
        name="acceptsPaymentOnPickup"
        label={t('payments.onPickup')}
        hint={t('payments.onPickupHint')}
      />
      <SwitchField
        form={form}
        name="acceptsOnlinePayment"
        label={t('payments.online')}
        hint={t(props.store.isPaymentServiceConnected ? 'payments.onlineHint' : 'notConnected')}
      />
      <SwitchField
        form={form}
        name="transfer.isEnabled"
        label={t('payments.transfer')}
        hint={t('payments.transferHint')}
      />
      {acceptsTransfer && (
        <>
          <TextField
            form={form}
            name="transfer.account"
            label={t('payments.account')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <TextField form={form} name="transfer.holder" label={t('payments.holder')} isOptional />
        </>
      )}
    </FormSheet>
  );
}
