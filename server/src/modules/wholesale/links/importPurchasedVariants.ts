import type { Centavos } from '@persiana/domain/numbers/money';
import type { Rate } from '@persiana/domain/numbers/rate';
import type { TransactionScope } from '../../../db/scope';
import type { SupplierAccess } from '../crossing/supplierAccess';
import { listPurchasedProductVariants } from '../crossing/supplierCatalog';
import { importVariants } from './importVariants';
import { saveLinks } from './saveLinks';

/** As `importVariants`, for goods that were bought. `markupRate` prices only the variants that are created. */
export async function importPurchasedVariants(
  scope: TransactionScope,
  access: SupplierAccess,
  lines: readonly { variantId: string; unitPrice: Centavos }[],
  markupRate: Rate,
) {
  const paidPrices = new Map(lines.map((line) => [line.variantId, line.unitPrice]));
  const siblings = await listPurchasedProductVariants(scope, access, [...paidPrices.keys()]);
  const variants = siblings.flatMap((variant) => {
    const unitPrice = paidPrices.get(variant.id);
    return unitPrice === undefined ? [] : { ...variant, unitPrice };
  });
  const imported = await importVariants(scope, access, {
    variants,
    siblings,
    markupRate,
    isStoreVisible: false,
  });

  const created = imported.filter(({ origin }) => origin === 'created');
  const matchedByBarcode = imported.filter(({ origin }) => origin === 'barcode');
  await saveLinks(scope, access, created, { markupRate, isDropship: false });
  await saveLinks(scope, access, matchedByBarcode, null);
  return imported;
}
