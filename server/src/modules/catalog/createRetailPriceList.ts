import { generateId } from '../../db/model';
import type { TransactionScope } from '../../db/scope';

export function createRetailPriceList(scope: TransactionScope): Promise<void> {
  return scope.insert('price_lists', [
    { id: generateId(), name: 'Minorista', kind: 'retail', isForCounter: true },
  ]);
}
