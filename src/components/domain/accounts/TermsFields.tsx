import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AccountTerms } from '@persiana/contracts/customers';
import { IntegerField, MoneyField } from '@/components/forms';
import { Columns } from '@/components/ui';
import type { AppForm } from '@/hooks/useSchemaForm';
import { PriceListField } from '../prices/PriceListField';

/** Each term is given as the path of its field in `form`. */
type TermsFieldsProps<Values extends FieldValues> = Record<
  keyof AccountTerms,
  FieldPath<Values>
> & { form: AppForm<Values> };

export function TermsFields<Values extends FieldValues>({
  form,
  ...paths
}: TermsFieldsProps<Values>) {
  const { t } = useTranslation('customers');
  return (
    <>
      <Columns minWidth={150}>
        <MoneyField
          form={form}
          name={paths.creditLimit}
          label={t('terms.creditLimit')}
          hint={t('terms.creditLimitHint')}
        />
        <IntegerField
          form={form}
          name={paths.paymentTermDays}
          label={t('terms.paymentTerm')}
          suffix={t('terms.days')}
        />
      </Columns>
      <PriceListField form={form} name={paths.priceListId} label={t('terms.priceList')} />
    </>
  );
}
