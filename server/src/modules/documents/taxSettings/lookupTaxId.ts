import type { taxSettingsApi } from '@persiana/contracts/taxSettings';
import type { RequestContext } from '../../../http/context';
import { consumeRateLimit } from '../../../http/rateLimit';
import type { ReplyOf } from '../../../http/route';
import { connectIntegration } from '../../connections';

const LOOKUP_LIMIT = { name: 'taxIdLookup', maxAttempts: 60, windowSeconds: 60 };

export async function lookupTaxId(
  context: RequestContext,
  { cuit }: { cuit: string },
): Promise<ReplyOf<typeof taxSettingsApi.lookupTaxId>> {
  await consumeRateLimit(context.runtime, LOOKUP_LIMIT, context.userId);
  const authority = await connectIntegration(context, 'tax');
  if (!authority) return { status: 'notConnected' };
  try {
    const taxpayer = await authority.lookupTaxId(cuit);
    return taxpayer ? { status: 'found', taxpayer } : { status: 'unknown' };
  } catch (err) {
    context.runtime.logger.warn({ err }, 'tax id lookup failed');
    return { status: 'unavailable' };
  }
}
