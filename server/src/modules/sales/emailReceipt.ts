import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { salesApi } from '@persiana/contracts/sales';
import { toSeller } from '@persiana/domain/documents/seller';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatQuantityValue } from '@persiana/domain/numbers/quantity';
import { renderReceipt } from '@persiana/domain/sales/renderReceipt';
import { assertBranchAccess, type RequestContext } from '../../http/context';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit';
import { sendMailNow } from '../../http/sendMailNow';
import { renderDocumentAttachment } from '../documents';
import { getSale } from './getSale';

const RECEIPTS_PER_USER: RateLimit = { name: 'receipt', maxAttempts: 120, windowSeconds: 3600 };

export async function emailReceipt(
  context: RequestContext,
  { saleId, email }: ParsedInputOf<typeof salesApi.emailReceipt>,
) {
  const { runtime, business } = context;
  const sale = await getSale(context, { saleId });
  await consumeRateLimit(runtime, RECEIPTS_PER_USER, context.userId);

  const seller = toSeller(business, assertBranchAccess(context, sale.branchId));
  const { title, html } = renderReceipt(sale, seller, 80);
  const text = [
    `${business.name} · ${title}`,
    ...sale.lines.map(
      (line) => `${formatQuantityValue(line.quantity)} × ${line.name}: ${formatMoney(line.total)}`,
    ),
    `Total: ${formatMoney(sale.total)}`,
  ].join('\n');

  const subject = `Tu compra en ${business.name}`;
  const attachments =
    sale.invoice?.status === 'authorized'
      ? [await renderDocumentAttachment(context, sale.invoice.id)]
      : [];

  // Sent directly, so that the cashier learns of a failure while the customer is still there.
  const content = { subject, text, html, attachments };
  await sendMailNow(runtime, { to: email, senderName: business.name, ...content });
  return {};
}
