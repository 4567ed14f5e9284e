import { groupBy, sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import { sumPayments } from '@persiana/domain/sales/payments';
import { sumSellable } from '@persiana/domain/stock/lots';
import { getBusinessDate } from '@persiana/domain/time';
import { announceChanges } from '@/services/live/changeListeners';
import { getCorrectedTime } from '@/services/pos/serverClock';
import { useCartStore } from '@/stores/useCartStore';
import { useCatalogStore } from '@/stores/useCatalogStore';
import { useSaleQueueStore } from '@/stores/useSaleQueueStore';
import { useWorkspace } from '../useWorkspace';
import { useCounterQueries } from './useCounterQueries';

export type CounterData = NonNullable<ReturnType<typeof useCounterData>['data']>;

/** Cached stock and balances, corrected for the sales that the server has not seen yet. */
function useLocalBalances() {
  const branchId = useWorkspace().branch.id;
  const stock = useCatalogStore((state) => state.stock);
  const customers = useCatalogStore((state) => state.customers);
  const queuedSales = useSaleQueueStore((state) => state.sales);
  const today = getBusinessDate(getCorrectedTime());

  return useMemo(() => {
    if (!stock || !customers) return null;
    const commands = queuedSales.map((sale) => sale.command);
    const queuedLines = groupBy(
      commands
        .flatMap((command) => (command.branchId === branchId ? command.lines : []))
        .filter((line) => line.variantId !== null),
      (line) => line.variantId,
    );
    return {
      getSellableStock: (variantId: string) =>
        sumSellable(stock.get(variantId) ?? [], today) -
        sumBy(queuedLines[variantId] ?? [], (line) => line.quantity),

      getCustomer(customerId: string) {
        const customer = customers.get(customerId);
        const queuedCharges = sumBy(commands, (command) =>
          command.customerId === customerId ? sumPayments(command.payments, 'account') : 0,
        );
        return customer && { ...customer, balance: customer.balance + queuedCharges };
      },
    };
  }, [stock, customers, queuedSales, branchId, today]);
}

/** Everything a sale is made from. `data` is null when the user has no open register. */
export function useCounterData() {
  const queries = useCounterQueries();
  const catalog = useCatalogStore((state) => state.catalog);
  const syncError = useCatalogStore((state) => state.error);
  const isCartRestored = useCartStore((state) => state.storageKey !== null);
  const balances = useLocalBalances();

  const registerId = queries.register.data && (queries.register.data.register?.id ?? null);
  const setup = queries.setup.data;
  const promotions = queries.promotions.data;
  const priceLists = queries.priceLists.data?.items;
  const categories = queries.categories.data?.items;
  const bestSellerIds = queries.bestSellers.data?.productIds;

  const data = useMemo(() => {
    if (registerId === null) return null;
    if (!registerId || !catalog || !balances || !setup || !promotions || !priceLists) return;
    const browsing = { categories: categories ?? [], bestSellerIds: bestSellerIds ?? [] };
    return { ...setup, ...promotions, ...balances, ...browsing, registerId, catalog, priceLists };
  }, [registerId, catalog, balances, setup, promotions, priceLists, categories, bestSellerIds]);

  const failedQuery = Object.values(queries).find((query) => query.error && !query.data);
  return {
    data: isCartRestored ? data : undefined,
    error: failedQuery?.error ?? syncError,
    staleSince: queries.register.staleSince,
    isFetching: data === undefined,
    refetch: () => announceChanges(),
  };
}
