import { formatQuantityValue, type Quantity } from '../numbers/quantity';
import { RuleViolation } from '../RuleViolation';

export function assertStockCovers(name: string, requested: Quantity, sellable: Quantity): void {
  if (requested <= sellable) return;
  const message =
    sellable > 0
      ? `No alcanza el stock de ${name}: hay ${formatQuantityValue(sellable)} y pediste ${formatQuantityValue(requested)}.`
      : `No hay stock de ${name}.`;
  throw new RuleViolation('insufficient_stock', message);
}
