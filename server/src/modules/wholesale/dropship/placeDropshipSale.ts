import { pick, sumBy } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { wholesaleApi } from '@persiana/contracts/wholesale';
import { PICKUP } from '@persiana/domain/orders/order';
import { priceOrderLines } from '@persiana/domain/orders/priceOrderLines';
import type { TransactionScope } from '../../../db/scope';
import { attachCatalogData } from '../../catalog';
import { createOrder } from '../../orders';
import { listActivePromotions } from '../../promotions';
import type { SupplierAccess } from '../crossing/supplierAccess';
import { importPurchasedVariants } from '../links/importPurchasedVariants';
import { priceSupplierLines } from '../supplierOrders/createSupplierOrder';
import { sendLinesToSupplier } from './sendLinesToSupplier';

type Input = ParsedInputOf<typeof wholesaleApi.placeSupplierOrder>;
type Shopper = Extract<Input['destination'], { kind: 'customer' }>;

/** From the order form: creates the shopper's order at the reseller's own prices, and forwards all of it. */
export async function placeDropshipSale(
  scope: TransactionScope,
  access: SupplierAccess,
  input: Input,
  shopper: Shopper,
) {
  const { branchId, expectedTotal, note } = input;
  const supplierLines = await priceSupplierLines(scope, access, input.lines);
  const imported = await importPurchasedVariants(scope, access, supplierLines, shopper.markupRate);
  const lines = await attachCatalogData(
    scope,
    imported.map((supplierVariant) => ({
      supplierVariant,
      variantId: supplierVariant.ownVariantId,
      quantity: sumBy(supplierLines, (line) =>
        line.variantId === supplierVariant.id ? line.quantity : 0,
      ),
    })),
  );

  const paymentOption = 'transfer';
  const promotions = await listActivePromotions(scope);
  const order = await createOrder(scope, {
    branchId,
    channel: 'messaging',
    contact: pick(shopper, ['name', 'email', 'phone']),
    lines: priceOrderLines(
      lines.map((line) => ({ ...line, unitPrice: line.price })),
      { promotions, paymentOption },
    ),
    delivery: { ...PICKUP, method: 'own', ...pick(shopper, ['address', 'postalCode']) },
    paymentOption,
  });
  return sendLinesToSupplier(scope, access, order, { lines, expectedTotal, note });
}
