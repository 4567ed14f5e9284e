/** The final customer of a dropship order. */
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InputOf } from '@persiana/contracts/core/endpoint';
import type { wholesaleApi } from '@persiana/contracts/wholesale';
import { RateField, SwitchField, TextField } from '@/components/forms';
import { Columns } from '@/components/ui';
import type { AppForm } from '@/hooks/useSchemaForm';

interface ShopperFieldsProps {
  form: AppForm<Pick<InputOf<typeof wholesaleApi.placeSupplierOrder>, 'destination' | 'note'>>;
}

export function ShopperFields({ form }: ShopperFieldsProps) {
  const { t } = useTranslation('wholesale');
  const recordsSale = useWatch({ control: form.control, name: 'destination.recordsSale' });
  return (
    <>
      <TextField
        form={form}
        name="destination.name"
        label={t('checkout.name')}
        autoCapitalize="words"
      />
      <TextField form={form} name="destination.address" label={t('checkout.address')} />
      <Columns minWidth={200}>
        <TextField
          form={form}
          name="destination.postalCode"
          label={t('checkout.postalCode')}
          autoCapitalize="characters"
          isOptional
        />
        <TextField
          form={form}
          name="destination.phone"
          label={t('checkout.phone')}
          inputMode="tel"
          isOptional
        />
      </Columns>
      <SwitchField
        form={form}
        name="destination.recordsSale"
        label={t('checkout.recordsSale')}
        hint={t('checkout.recordsSaleHint')}
      />
      {recordsSale && (
        <>
          <TextField
            form={form}
            name="destination.email"
            label={t('checkout.email')}
            inputMode="email"
            autoCapitalize="none"
            isOptional
          />
          <RateField
            form={form}
            name="destination.markupRate"
            label={t('markup')}
            hint={t('receive.markupHint')}
          />
        </>
      )}
    </>
  );
}
