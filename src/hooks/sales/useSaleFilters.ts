import { mapValues, pickBy } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { saleFiltersSchema, type SaleFilters } from '@persiana/contracts/sales';
import { getBusinessDate } from '@persiana/domain/time';

/** An invalid parameter is ignored, so that a mistyped link still opens the list. */
function parseFilters(parameters: Record<string, unknown>): SaleFilters {
  const invalidNames = saleFiltersSchema
    .safeParse(parameters)
    .error?.issues.map(({ path }) => path[0]);
  return saleFiltersSchema.parse(
    pickBy(parameters, (value, name) => Boolean(value) && !invalidNames?.includes(name)),
  );
}

/** The filters of the sales history, kept in the route's parameters so that other screens can link to it. */
export function useSaleFilters() {
  const filters = parseFilters(useLocalSearchParams());
  const to = filters.to ?? getBusinessDate();
  const coversAllDates = !filters.from && !filters.to && (filters.customerId || filters.registerId);
  const period = coversAllDates ? null : { from: filters.from ?? to, to };

  function updateFilters(changes: SaleFilters): void {
    router.setParams(mapValues(changes, (value) => value?.toString()));
  }

  return { filters, period, updateFilters };
}
