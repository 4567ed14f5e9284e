/**
 * This directory is the only code that reads or writes another business's rows.
 *
 * Lock order: the reseller's inbox order, its supplier order, the affiliation, the supplier's order.
 * A supplier's transaction locks no row of a reseller; it enqueues a job for the reseller instead.
 */
import type { Centavos } from '@persiana/domain/numbers/money';
import type { AffiliationStatus } from '@persiana/domain/wholesale/affiliationStatus';
import type { VatConditions } from '@persiana/domain/wholesale/resalePricing';
import type { Scope } from '../../../db/scope';
import { empty, sql, type Sql } from '../../../db/sql';
import { createForbiddenError, createNotFoundError } from '../../../http/errors';

/** A reseller's affiliation with its supplier's terms. Reaching the supplier's catalog or inbox takes one. */
export interface SupplierAccess {
  affiliationId: string;
  status: AffiliationStatus;
  supplierId: string;
  supplierName: string;
  branchId: string;
  priceListId: string | null;
  customerId: string;
  contact: { name: string; email: string };
  minimumOrder: Centavos;
  acceptsDropship: boolean;
  vatConditions: VatConditions;
}

/** In a transaction the affiliations are locked, so that they cannot end or change meanwhile. */
function selectSupplierAccess(scope: Scope, condition: Sql) {
  return scope.query<SupplierAccess>(sql`
    SELECT a.id AS affiliation_id, a.status, a.supplier_id, a.price_list_id, a.customer_id,
      p.name AS supplier_name, p.branch_id, p.minimum_order, p.accepts_dropship,
      json_build_object('name', r.name, 'email', a.contact_email) AS contact,
      json_build_object('supplier', s.vat_condition, 'reseller', r.vat_condition) AS vat_conditions
    FROM affiliations a
    JOIN supplier_profiles p ON p.business_id = a.supplier_id
    JOIN businesses s ON s.id = a.supplier_id
    JOIN businesses r ON r.id = a.reseller_id
    WHERE a.reseller_id = ${scope.businessId} AND a.customer_id IS NOT NULL AND ${condition}
    ORDER BY a.id ${scope.transaction ? sql`FOR NO KEY UPDATE OF a` : empty}`);
}

export function listActiveSupplierAccess(scope: Scope) {
  return selectSupplierAccess(scope, sql`a.status = 'active'`);
}

/** Only for finishing an order that was placed while the affiliation was active. */
export async function getPastSupplierAccess(scope: Scope, affiliationId: string) {
  const [access] = await selectSupplierAccess(scope, sql`a.id = ${affiliationId}`);
  if (!access) throw createNotFoundError('No tenés una afiliación activa con ese proveedor.');
  return access;
}

export async function getSupplierAccess(scope: Scope, affiliationId: string) {
  const access = await getPastSupplierAccess(scope, affiliationId);
  if (access.status !== 'active') {
    throw createForbiddenError(`Tu afiliación con ${access.supplierName} ya no está activa.`);
  }
  return access;
}
