import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  stockApi,
  type BranchStock,
  type StockItem,
  type StockMovement,
} from '@persiana/contracts/stock';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatLot } from '@persiana/domain/stock/formatLot';
import { STOCK_MOVEMENT_REASON_LABELS } from '@persiana/domain/stock/movementReasons';
import { formatDateTime } from '@persiana/domain/time';
import { AppText, ChoiceChips, DataList, MessageView, Sheet } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { formatLotName, formatQuantityChange, joinDetails } from './stockText';

interface MovementsSheetProps {
  item: StockItem;
  stock: BranchStock;
  onClose(): void;
}

function formatDetails(movement: StockMovement): string {
  const { occurredAt, userName, note } = movement;
  return joinDetails([formatDateTime(occurredAt), userName, formatLot(movement), note]);
}

export function MovementsSheet({ item, stock, onClose }: MovementsSheetProps) {
  const { t } = useTranslation('stock');
  const [lotId, setLotId] = useState<string>();
  const query = usePagedQuery(stockApi.listStockMovements, {
    branchId: stock.branchId,
    variantId: item.variantId,
    lotId,
  });
  const lotOptions = stock.lots.flatMap((lot) =>
    lot.id ? { value: lot.id, label: formatLotName(lot) } : [],
  );

  /** A reservation leaves the quantity on hand as it is, so it has no sign. */
  function formatChange({ quantity, reserved }: StockMovement): string {
    if (quantity === 0) return formatQuantityWithUnit(Math.abs(reserved), item.unit);
    return formatQuantityChange(quantity, item.unit);
  }

  return (
    <Sheet title={t('movements.title')} scrolls={false} onClose={onClose}>
      <AppText color="muted">{joinDetails([item.name, stock.branchName])}</AppText>
      {lotOptions.length > 1 && (
        <ChoiceChips
          scrolls
          label={t('lot')}
          options={[{ value: undefined, label: t('movements.allLots') }, ...lotOptions]}
          value={lotId}
          onChange={setLotId}
        />
      )}
      <DataList
        query={query}
        empty={
          <MessageView
            icon="swap-vertical"
            title={t('movements.empty.title')}
            body={t('movements.empty.body')}
          />
        }
        columns={[
          {
            title: t('adjust.reason'),
            render: ({ reason }) => STOCK_MOVEMENT_REASON_LABELS[reason],
          },
          { title: t('movements.details'), flex: 2, render: formatDetails },
          { title: t('quantity'), isNumeric: true, render: formatChange },
        ]}
        describeItem={(movement) => ({
          title: STOCK_MOVEMENT_REASON_LABELS[movement.reason],
          subtitle: formatDetails(movement),
          value: formatChange(movement),
        })}
      />
    </Sheet>
  );
}
