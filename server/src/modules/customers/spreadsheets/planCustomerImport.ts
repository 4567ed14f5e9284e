import { isNull, omit, omitBy } from 'es-toolkit';
import type { ImportedCustomer } from '@persiana/contracts/customerImport';
import type { CustomerDetails } from '@persiana/contracts/customers';
import { DEFAULT_PAYMENT_TERM_DAYS } from '@persiana/domain/accounts/entries';
import { diffFields } from '@persiana/domain/audit/diffFields';
import { createCustomerIndex } from '@persiana/domain/customers/customerIndex';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import type { RowIssue } from '@persiana/domain/spreadsheets/rowIssues';
import { normalizeText } from '@persiana/domain/text/search';
import { getBusinessDate, shiftDate, type IsoDate } from '@persiana/domain/time';
import { generateId } from '../../../db/model';
import type { AuditEvent } from '../../audit';

export interface CustomerRow extends CustomerDetails {
  id: string;
  creditLimit: Centavos;
  paymentTermDays: number;
  priceListId: string | null;
  balance: Centavos;
}

export interface StoredCustomer extends CustomerRow {
  hasEntries: boolean;
  hasUnsubscribed: boolean;
  /** The customer that this profile was merged into, if any. */
  survivorName: string | null;
}

interface StoredData {
  candidates: StoredCustomer[];
  unsubscribedEmails: ReadonlySet<string | null>;
  priceLists: { id: string; name: string }[];
}

export interface ImportPlan {
  created: CustomerRow[];
  updated: CustomerRow[];
  openings: { id: string; customerId: string; amount: Centavos; dueDate: IsoDate | null }[];
  auditEvents: AuditEvent[];
  warnings: RowIssue[];
}

function createBlankCustomer(): StoredCustomer {
  return {
    id: generateId(),
    name: '',
    cuit: null,
    dni: null,
    vatCondition: 'FinalConsumer',
    address: null,
    email: null,
    phone: null,
    hasOptedIn: false,
    tags: [],
    notes: null,
    creditLimit: 0,
    paymentTermDays: DEFAULT_PAYMENT_TERM_DAYS,
    priceListId: null,
    balance: 0,
    hasEntries: false,
    hasUnsubscribed: false,
    survivorName: null,
  };
}

/** A filled cell replaces the stored value, except for a ledger in use and an unsubscription. */
function mergeRow(
  stored: StoredCustomer,
  imported: ImportedCustomer,
  priceListIdByName: ReadonlyMap<string, string>,
) {
  const { hasEntries, hasUnsubscribed, ...current } = omit(stored, ['survivorName']);
  const merged: CustomerRow = Object.assign(
    {},
    current,
    omitBy(omit(imported, ['row', 'dueDate', 'priceListName']), isNull),
  );
  const reasons: string[] = [];
  if (imported.priceListName !== null) {
    const priceListId = priceListIdByName.get(normalizeText(imported.priceListName));
    if (priceListId) merged.priceListId = priceListId;
    else
      reasons.push(
        `No tenés la lista «${imported.priceListName}». Creala en Precios y volvé a importar.`,
      );
  }
  if (hasEntries && merged.balance !== current.balance) {
    merged.balance = current.balance;
    reasons.push(
      `Su cuenta ya tiene movimientos: el saldo sigue en ${formatMoney(current.balance)}.`,
    );
  }
  if (hasUnsubscribed && merged.hasOptedIn) {
    merged.hasOptedIn = false;
    reasons.push('Pidió no recibir promociones: sigue dado de baja.');
  }
  return { current, merged, reasons };
}

function planOpening(customer: CustomerRow, dueDate: IsoDate | null) {
  const { id: customerId, balance: amount, paymentTermDays } = customer;
  const opening = { id: generateId(), customerId, amount };
  if (amount < 0) return { ...opening, dueDate: null };
  return { ...opening, dueDate: dueDate ?? shiftDate(getBusinessDate(), paymentTermDays) };
}

export function planCustomerImport(
  rows: ImportedCustomer[],
  { candidates, unsubscribedEmails, priceLists }: StoredData,
): ImportPlan {
  const priceListIdByName = new Map(priceLists.map(({ id, name }) => [normalizeText(name), id]));
  const plan: ImportPlan = {
    created: [],
    updated: [],
    openings: [],
    auditEvents: [],
    warnings: [],
  };
  const index = createCustomerIndex<StoredCustomer>();
  const mergedIndex = createCustomerIndex<StoredCustomer>();
  for (const candidate of candidates) {
    (candidate.survivorName === null ? index : mergedIndex).add(candidate);
  }
  const rowNumberById = new Map<string, number>();

  for (const imported of rows) {
    const addWarning = (reason: string) =>
      plan.warnings.push({ row: imported.row, name: imported.name, reason });
    const match = index.find(imported);
    const survivorName = match ? null : mergedIndex.find(imported)?.survivorName;
    if (survivorName) {
      addWarning(`No se importó: esa ficha se unificó con la de ${survivorName}.`);
      continue;
    }
    const stored = match ?? createBlankCustomer();
    if (rowNumberById.has(stored.id)) {
      addWarning(`No se importó: repite al cliente de la fila ${rowNumberById.get(stored.id)}.`);
      continue;
    }
    rowNumberById.set(stored.id, imported.row);

    const hasUnsubscribed = stored.hasUnsubscribed || unsubscribedEmails.has(imported.email);
    const { current, merged, reasons } = mergeRow(
      { ...stored, hasUnsubscribed },
      imported,
      priceListIdByName,
    );
    reasons.forEach(addWarning);
    if (!match) index.add({ ...stored, ...merged });
    const difference = diffFields(current, merged);
    if (!difference) continue;

    plan[match ? 'updated' : 'created'].push(merged);
    if (merged.balance !== current.balance)
      plan.openings.push(planOpening(merged, imported.dueDate));
    plan.auditEvents.push({
      action: match ? 'update' : 'create',
      entity: 'customer',
      entityId: merged.id,
      label: merged.name,
      before: match ? difference.before : null,
      after: difference.after,
    });
  }
  return plan;
}
