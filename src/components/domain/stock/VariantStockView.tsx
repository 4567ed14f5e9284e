import { stockApi } from '@persiana/contracts/stock';
import { QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { BranchStockPanel } from './BranchStockPanel';

export function VariantStockView({ variantId }: { variantId: string }) {
  const query = useApiQuery(stockApi.getVariantStock, { variantId });
  return (
    <QueryView query={query}>
      {({ branches, ...item }) =>
        branches.map((stock) => <BranchStockPanel key={stock.branchId} item={item} stock={stock} />)
      }
    </QueryView>
  );
}
