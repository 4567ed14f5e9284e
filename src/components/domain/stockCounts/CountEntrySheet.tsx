import { useTranslation } from 'react-i18next';
import type { StockItem } from '@persiana/contracts/stock';
import { stockCountsApi, type CountLine } from '@persiana/contracts/stockCounts';
import { formatQuantityWithUnit, UNIT_SYMBOLS } from '@persiana/domain/catalog/units';
import { ChoiceField, FormSheet, QuantityField } from '@/components/forms';
import { PillButton } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiForm } from '@/hooks/useApiForm';
import { useSendCommand } from '@/hooks/useSendCommand';

interface CountEntrySheetProps {
  countId: string;
  item: StockItem;
  /** The item's line, when it was opened from the list. It can then be recounted or removed. */
  line?: CountLine;
  onClose(): void;
}

export function CountEntrySheet({ countId, item, line, onClose }: CountEntrySheetProps) {
  const { t } = useTranslation('stock');
  const form = useApiForm(stockCountsApi.recordCountedQuantity, {
    defaultValues: { countId, variantId: item.variantId, mode: line ? 'replace' : 'add' },
    onSuccess: onClose,
  });
  const removeCountLine = useSendCommand(stockCountsApi.removeCountLine);
  const remove = useAction(async (lineId: string) => {
    await removeCountLine({ countId, lineId });
    onClose();
  });
  return (
    <FormSheet form={form} title={item.name} onClose={onClose}>
      <QuantityField
        form={form}
        name="quantity"
        label={t('quantity')}
        hint={
          line
            ? t('counts.entry.soFar', { quantity: formatQuantityWithUnit(line.counted, item.unit) })
            : t('counts.entry.addHint')
        }
        suffix={UNIT_SYMBOLS[item.unit]}
        autoFocus
        submitsOnEnter
      />
      {line && (
        <>
          <ChoiceField
            form={form}
            name="mode"
            label={t('counts.entry.mode')}
            options={[
              { value: 'replace', label: t('counts.entry.replace') },
              { value: 'add', label: t('counts.entry.add') },
            ]}
          />
          <PillButton
            variant="text"
            label={t('counts.entry.remove')}
            loading={remove.isPending}
            onPress={() => remove.run(line.id)}
          />
        </>
      )}
    </FormSheet>
  );
}
