import { getBarcodeKey } from '@persiana/domain/catalog/barcode';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';

/** Names the field and the product at fault, which the unique index cannot. */
export async function assertBarcodesAreFree(
  scope: Scope,
  productId: string,
  variants: { barcode: string | null }[],
): Promise<void> {
  const keys = variants.map(({ barcode }) => barcode && getBarcodeKey(barcode));
  const owners = await scope.query<{ barcodeKey: string; name: string; isArchived: boolean }>(sql`
    SELECT v.barcode_key, p.name, p.is_archived
    FROM variants v JOIN products p ON p.id = v.product_id
    WHERE v.business_id = ${scope.businessId} AND v.barcode_key = ANY (${keys}::text[])
      AND NOT v.is_archived AND p.id <> ${productId}`);

  keys.forEach((key, index) => {
    if (key === null) return;
    const owner = owners.find((row) => row.barcodeKey === key);
    if (!owner && keys.indexOf(key) === index) return;
    const message = owner
      ? `Ese código ya es de «${owner.name}»${owner.isArchived ? ', que está archivado' : ''}.`
      : 'Ese código está repetido en otra variante.';
    throw new RuleViolation('duplicate_barcode', message, `variants.${index}.barcode`);
  });
}
