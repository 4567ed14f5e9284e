/** The fields of the variant at `index`, shared by simple products and the variant panels. */
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PriceList } from '@persiana/contracts/priceLists';
import { generateBarcode } from '@persiana/domain/catalog/barcode';
import { formatAmount } from '@persiana/domain/numbers/money';
import { omitRetailList, resolveListPrice } from '@persiana/domain/pricing/priceLists';
import { MoneyField, QuantityField, TextField } from '@/components/forms';
import { AppText, Columns, FieldFrame, PillButton, Row, Stack } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';
import { ScanButton } from '../../scanner/ScanButton';
import type { ProductForm } from './productDraft';

export interface VariantFieldProps {
  form: ProductForm;
  index: number;
}

export function PriceAndStockFields({
  form,
  index,
  isNew,
  showsHints,
}: VariantFieldProps & { isNew: boolean; showsHints?: boolean }) {
  const { t } = useTranslation('products');
  const { branch } = useWorkspace();
  return (
    <Columns minWidth={120}>
      <MoneyField
        form={form}
        name={`variants.${index}.price`}
        label={t('form.price')}
        hint={showsHints ? t('form.priceHint') : undefined}
      />
      {isNew && (
        <QuantityField
          form={form}
          name={`variants.${index}.stock.0.quantity`}
          label={t('form.quantity')}
          hint={showsHints ? t('form.quantityHint', { branch: branch.name }) : undefined}
        />
      )}
    </Columns>
  );
}

export function BarcodeField({ form, index }: VariantFieldProps) {
  const { t } = useTranslation('products');
  const name = `variants.${index}.barcode` as const;
  const barcode = useWatch({ control: form.control, name });
  const setBarcode = (value: string) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  return (
    <FieldFrame label={t('form.barcode')} isOptional>
      <Row align="flex-start">
        <Stack fill>
          <TextField
            form={form}
            name={name}
            label={t('form.barcode')}
            hidesLabel
            isNumeric
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Stack>
        {!barcode && (
          <PillButton
            variant="secondary"
            label={t('form.generateBarcode')}
            onPress={() => setBarcode(generateBarcode())}
          />
        )}
        <ScanButton onScan={setBarcode} />
      </Row>
    </FieldFrame>
  );
}

export function ListPriceFields({
  form,
  index,
  priceLists,
}: VariantFieldProps & { priceLists: PriceList[] }) {
  const { t } = useTranslation('products');
  const [price, typedPrices = {}] = useWatch({
    control: form.control,
    name: [`variants.${index}.price`, `variants.${index}.listPrices`],
  });
  const listPrices = Object.fromEntries(
    Object.entries(typedPrices).flatMap(([id, ownPrice]) => (ownPrice ? [[id, ownPrice]] : [])),
  );
  const otherLists = omitRetailList(priceLists);
  if (otherLists.length === 0) return null;
  return (
    <Stack gap="xs">
      <Columns minWidth={200}>
        {otherLists.map(({ id, name }) => (
          <MoneyField
            key={id}
            form={form}
            name={`variants.${index}.listPrices.${id}`}
            label={t('form.listPrice', { list: name })}
            placeholder={
              price
                ? formatAmount(resolveListPrice({ price, listPrices }, id, priceLists))
                : undefined
            }
          />
        ))}
      </Columns>
      <AppText variant="caption">{t('form.listPriceHint')}</AppText>
    </Stack>
  );
}
