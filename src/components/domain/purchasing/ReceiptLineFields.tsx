import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { InputOf } from '@persiana/contracts/core/endpoint';
import type { purchasingApi } from '@persiana/contracts/purchasing';
import type { StockItem } from '@persiana/contracts/stock';
import { UNIT_SYMBOLS } from '@persiana/domain/catalog/units';
import { DateField, MoneyField, QuantityField, TextField } from '@/components/forms';
import { AppText, Columns, IconAction, Panel, PillButton, Row, Stack } from '@/components/ui';
import type { AppForm } from '@/hooks/useSchemaForm';
import { useWorkspace } from '@/hooks/useWorkspace';

export type ReceiptForm = AppForm<InputOf<typeof purchasingApi.receiveGoods>>;
export type ReceiptItem = StockItem & { sku: string | null };

interface ReceiptLineFieldsProps {
  form: ReceiptForm;
  index: number;
  item: ReceiptItem;
  onRemove(): void;
}

export function ReceiptLineFields({ form, index, item, onRemove }: ReceiptLineFieldsProps) {
  const { t } = useTranslation(['purchasing', 'stock']);
  const { business } = useWorkspace();
  const [showsLot, setShowsLot] = useState(false);

  return (
    <Panel role="group" aria-label={item.name} gap="sm">
      <Row gap="none">
        <Stack fill gap="none">
          <AppText variant="strong">{item.name}</AppText>
          {item.sku ? <AppText variant="caption">{item.sku}</AppText> : null}
        </Stack>
        {!showsLot && (
          <PillButton
            variant="text"
            label={t('receipt.addLot')}
            onPress={() => setShowsLot(true)}
          />
        )}
        <IconAction
          variant="plain"
          icon="trash-outline"
          label={t('stock:lines.remove', { name: item.name })}
          onPress={onRemove}
        />
      </Row>
      <Columns minWidth={140}>
        <QuantityField
          form={form}
          name={`lines.${index}.quantity`}
          label={t('stock:quantity')}
          suffix={UNIT_SYMBOLS[item.unit]}
        />
        <MoneyField
          form={form}
          name={`lines.${index}.unitCost`}
          label={t(business.vatCondition === 'RI' ? 'receipt.netCost' : 'receipt.grossCost')}
        />
      </Columns>
      {showsLot && (
        <Columns minWidth={150}>
          <TextField
            form={form}
            name={`lines.${index}.batchCode`}
            label={t('stock:batchCode')}
            scanKind="code"
          />
          <DateField form={form} name={`lines.${index}.expiry`} label={t('stock:expiry.label')} />
        </Columns>
      )}
    </Panel>
  );
}
