import { formatQuantity, type Quantity } from '../numbers/quantity';
import { RuleViolation } from '../RuleViolation';

export function assertStockCovers(name: string, requested: Quantity, sellable: Quantity): void {
  if (requested <= sellable) return;
  const message =
    sellable > 0
      ? `No alcanza el stock de ${name}: hay ${formatQuantity(sellable)} y pediste ${formatQuantity(requested)}.`
      : `No hay stock de ${name}.`;
  throw new RuleViolation('insufficient_stock', message);
}
