import { useTranslation } from 'react-i18next';
import { businessApi } from '@persiana/contracts/business';
import { FormFooter, IntegerField, TextField } from '@/components/forms';
import { Columns } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ApiError } from '@/services/api/ApiError';
import { callApi } from '@/services/api/callApi';
import { refreshSession } from '@/services/session/sessionActions';
import { SellerVatConditionField } from '../taxSettings/SellerVatConditionField';

export function BusinessSetupForm() {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(businessApi.createBusiness.input, {
    defaultValues: { posNumber: 1, branchName: t('setup.defaultBranchName') },
    async onSubmit(input) {
      await callApi(businessApi.createBusiness, input).catch((error: unknown) => {
        // An earlier attempt succeeded and its reply was lost.
        if (!(error instanceof ApiError && error.code === 'business_exists')) throw error;
      });
      await refreshSession();
    },
  });
  return (
    <>
      <TextField
        form={form}
        name="ownerName"
        label={t('setup.ownerName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField form={form} name="name" label={t('setup.name')} autoCapitalize="words" />
      <Columns minWidth={180}>
        <TextField form={form} name="cuit" label={t('setup.cuit')} inputMode="numeric" isNumeric />
        <IntegerField
          form={form}
          name="posNumber"
          label={t('setup.posNumber')}
          hint={t('setup.posNumberHint')}
        />
      </Columns>
      <SellerVatConditionField form={form} name="vatCondition" />
      <Columns minWidth={180}>
        <TextField form={form} name="branchName" label={t('setup.branchName')} />
        <TextField
          form={form}
          name="branchAddress"
          label={t('setup.branchAddress')}
          autoComplete="street-address"
          submitsOnEnter
        />
      </Columns>
      <FormFooter form={form} submitLabel={t('setup.submit')} />
    </>
  );
}
