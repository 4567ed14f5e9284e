import { useTranslation } from 'react-i18next';
import type { StockItem } from '@persiana/contracts/stock';
import { stockCountsApi, type CountLine } from '@persiana/contracts/stockCounts';
import { formatQuantityWithUnit, UNIT_SYMBOLS } from '@persiana/domain/catalog/units';
import { assertWholeUnits } from '@persiana/domain/stock/assertWholeUnits';
import { ChoiceField, FormSheet, QuantityField } from '@/components/forms';
import { PillButton } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';
import { queueCountEntry } from '@/services/stockCounts/deviceCountQueue';

const entrySchema = stockCountsApi.recordCountedQuantity.input.pick({ mode: true, quantity: true });

interface CountEntrySheetProps {
  countId: string;
  item: StockItem;
  /** The item's line, when it was opened from the list. It can then be removed. */
  line?: CountLine;
  onClose(): void;
}

export function CountEntrySheet({ countId, item, line, onClose }: CountEntrySheetProps) {
  const { t } = useTranslation('stockCounts');
  const { user } = useWorkspace();
  const form = useSchemaForm(entrySchema, {
    defaultValues: { mode: line ? 'replace' : 'add' },
    onSubmit(entry) {
      assertWholeUnits(item, entry.quantity, 'quantity');
      void queueCountEntry(user.id, item, { ...entry, countId });
      onClose();
    },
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
        label={t('entry.quantity')}
        hint={
          line && t('entry.soFar', { quantity: formatQuantityWithUnit(line.counted, item.unit) })
        }
        suffix={UNIT_SYMBOLS[item.unit]}
        autoFocus
        submitsOnEnter
      />
      <ChoiceField
        form={form}
        name="mode"
        label={t('entry.mode')}
        options={[
          { value: 'add', label: t('entry.add') },
          { value: 'replace', label: t('entry.replace') },
        ]}
      />
      {line && (
        <PillButton
          variant="text"
          label={t('entry.remove')}
          loading={remove.isPending}
          onPress={() => remove.run(line.id)}
        />
      )}
    </FormSheet>
  );
}
