import type { StockSummary } from '@persiana/contracts/stock';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import type { RowContent } from '@/components/ui';
import { StockLevelTag } from './StockLevelTag';
import { describeFigures } from './stockText';

export function describeStockSummary(item: StockSummary): RowContent {
  const isAllAvailable = item.onHand === item.available;
  return {
    title: item.name,
    subtitle: describeFigures(
      item,
      isAllAvailable ? ['inTransit'] : ['onHand', 'reserved', 'inTransit'],
    ),
    value: formatQuantityWithUnit(item.available, item.unit),
    status: <StockLevelTag {...item} />,
  };
}
