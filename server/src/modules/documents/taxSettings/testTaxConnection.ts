import { selectInvoiceLetter } from '@persiana/domain/tax/invoiceLetter';
import { runTransaction } from '../../../db/runTransaction';
import type { RequestContext } from '../../../http/context';
import { connectIntegration } from '../../connections';
import { describeFailure, NOT_CONNECTED_MESSAGE } from '../authorization/delays';
import { toFiscalSeries } from '../authorization/pendingDocument';
import { resumeAuthorization } from '../authorization/queueAuthorization';

export async function testTaxConnection(context: RequestContext) {
  const { business, runtime } = context;
  const authority = await connectIntegration(context, 'tax');
  if (!authority) return { problem: NOT_CONNECTED_MESSAGE };

  const letter = selectInvoiceLetter(business, 'FinalConsumer');
  try {
    await authority.getLastNumber(
      toFiscalSeries(business.cuit, { kind: 'invoice', letter, posNumber: business.posNumber }),
    );
  } catch (err) {
    runtime.logger.warn({ err }, 'tax connection test failed');
    return { problem: describeFailure(err) };
  }
  await runTransaction(context, resumeAuthorization);
  return { problem: null };
}
