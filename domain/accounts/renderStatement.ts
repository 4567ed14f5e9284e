import { compact } from 'es-toolkit';
import { formatTaxIdentity } from '../customers/identifiers';
import { formatDocumentName, type Buyer, type DocumentIdentity } from '../documents/document';
import type { Seller } from '../documents/seller';
import { formatMoney, type Centavos } from '../numbers/money';
import { describeSeller } from '../printouts/describePrintout';
import { renderAmountRow, renderParagraphs, type Printout } from '../printouts/printout';
import { buildA4Page, renderHeader } from '../printouts/renderA4Page';
import { html } from '../text/html';
import { formatDate, getBusinessDate, type IsoDate } from '../time';
import { ACCOUNT_ENTRY_LABELS, describeBalance, type AccountEntryReason } from './entries';

export interface StatementEntry {
  id: string;
  reason: AccountEntryReason;
  amount: Centavos;
  balance: Centavos;
  dueDate: IsoDate | null;
  note: string | null;
  /** The authorized invoice or note behind the entry. */
  document: DocumentIdentity | null;
  occurredAt: Date | string;
}

interface Statement {
  customer: Buyer;
  from: IsoDate;
  to: IsoDate;
  openingBalance: Centavos;
  entries: StatementEntry[];
  closingBalance: Centavos;
}

const TITLE = 'Resumen de cuenta';
const OPENING_LABEL = 'Saldo anterior';
const COLUMN_TITLES = ['Movimiento', 'Vence', 'Debe', 'Haber', 'Saldo'];

function formatPeriod({ from, to }: Statement): string {
  return `Del ${formatDate(from)} al ${formatDate(to)}`;
}

function describeEntry({ occurredAt, reason, document, note }: StatementEntry): string {
  return compact([
    formatDate(getBusinessDate(occurredAt)),
    document ? formatDocumentName(document) : ACCOUNT_ENTRY_LABELS[reason],
    note,
  ]).join(' · ');
}

function listCells(entry: StatementEntry): string[] {
  const { dueDate, amount, balance } = entry;
  return [
    describeEntry(entry),
    dueDate ? formatDate(dueDate) : '',
    amount > 0 ? formatMoney(amount) : '',
    amount < 0 ? formatMoney(-amount) : '',
    formatMoney(balance),
  ];
}

export function renderStatement(statement: Statement, seller: Seller): Printout {
  const { customer, openingBalance, entries, closingBalance } = statement;
  const header = {
    title: TITLE,
    letter: null,
    typeCode: null,
    number: null,
    date: formatPeriod(statement),
  };
  const rows = [
    [OPENING_LABEL, '', '', '', formatMoney(openingBalance)],
    ...entries.map(listCells),
  ];
  const body = html`
    ${renderHeader({ seller: describeSeller(seller), ...header })}
    <div class="parties">
      <div>
        <strong>${customer.name}</strong
        >${renderParagraphs([formatTaxIdentity(customer), customer.address])}
      </div>
    </div>
    <table>
      <thead>
        <tr>
          ${COLUMN_TITLES.map((title) => html`<th>${title}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (cells) =>
            html`<tr>
              ${cells.map((cell) => html`<td>${cell}</td>`)}
            </tr>`,
        )}
      </tbody>
    </table>
    <footer>
      <div class="totals total">${renderAmountRow(describeBalance(closingBalance))}</div>
      <p class="legends">Documento no válido como factura.</p>
    </footer>
  `;
  return buildA4Page({ title: `${TITLE} de ${customer.name}`, body });
}

/** For mail clients that show no HTML. */
export function formatStatementText(statement: Statement): string {
  const { label, value } = describeBalance(statement.closingBalance);
  return [
    `${TITLE} de ${statement.customer.name}`,
    formatPeriod(statement),
    `${OPENING_LABEL}: ${formatMoney(statement.openingBalance)}`,
    ...statement.entries.map((entry) => `${describeEntry(entry)}: ${formatMoney(entry.amount)}`),
    `${label}: ${value}`,
  ].join('\n');
}
