import { useTranslation } from 'react-i18next';
import { productsApi } from '@persiana/contracts/products';
import { UNIT_LABELS, UNITS } from '@persiana/domain/catalog/units';
import { DEFAULT_VAT_RATE, formatVatRate, VAT_RATES } from '@persiana/domain/tax/vat';
import {
  ChoiceField,
  DateField,
  FormPage,
  MoneyField,
  QuantityField,
  SelectField,
  TextField,
} from '@/components/forms';
import { Columns, Panel, Section } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { goBack } from '@/navigation/goBack';
import { showToast } from '@/stores/useFeedbackStore';

const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: UNIT_LABELS[value] }));
const VAT_OPTIONS = VAT_RATES.map((value) => ({ value, label: formatVatRate(value) }));

export default function NewProductScreen() {
  const { t } = useTranslation('products');
  const { branch } = useWorkspace();
  const form = useApiForm(productsApi.createProduct, {
    defaultValues: {
      unit: 'unit',
      vatRate: DEFAULT_VAT_RATE,
      variants: [{ stock: [{ branchId: branch.id }] }],
    },
    onSuccess() {
      showToast(t('form.saved'));
      goBack('/products');
    },
  });
  return (
    <FormPage
      form={form}
      title={t('form.title')}
      parent="/products"
      permission="products.edit"
      submitLabel={t('form.submit')}
    >
      <Section title={t('form.general')}>
        <Panel>
          <TextField form={form} name="name" label={t('form.name')} />
          <Columns>
            <TextField
              form={form}
              name="variants.0.barcode"
              label={t('form.barcode')}
              isOptional
              isNumeric
            />
            <TextField form={form} name="sku" label={t('form.sku')} isOptional />
          </Columns>
          <ChoiceField form={form} name="unit" label={t('form.unit')} options={UNIT_OPTIONS} />
        </Panel>
      </Section>
      <Section title={t('form.pricing')}>
        <Panel>
          <Columns minWidth={140}>
            <MoneyField
              form={form}
              name="variants.0.price"
              label={t('form.price')}
              hint={t('form.priceHint')}
            />
            <MoneyField form={form} name="cost" label={t('form.cost')} isOptional />
            <SelectField
              form={form}
              name="vatRate"
              label={t('form.vatRate')}
              options={VAT_OPTIONS}
            />
          </Columns>
        </Panel>
      </Section>
      <Section title={t('form.stockAt', { branch: branch.name })}>
        <Panel>
          <Columns>
            <QuantityField
              form={form}
              name="variants.0.stock.0.quantity"
              label={t('form.quantity')}
            />
            <QuantityField
              form={form}
              name="variants.0.stock.0.minimum"
              label={t('form.minimum')}
              isOptional
            />
            <TextField
              form={form}
              name="variants.0.stock.0.batchCode"
              label={t('form.batchCode')}
              isOptional
            />
            <DateField
              form={form}
              name="variants.0.stock.0.expiry"
              label={t('form.expiry')}
              isOptional
            />
          </Columns>
        </Panel>
      </Section>
    </FormPage>
  );
}
