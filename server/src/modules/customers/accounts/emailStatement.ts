import type { accountsApi } from '@persiana/contracts/accounts';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { formatStatementText, renderStatement } from '@persiana/domain/accounts/renderStatement';
import { toSeller } from '@persiana/domain/documents/seller';
import { assertBranchAccess, type RequestContext } from '../../../http/context';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimit';
import { sendMailNow } from '../../../http/sendMailNow';
import { getStatement } from './getStatement';

const STATEMENTS_PER_USER: RateLimit = { name: 'statement', maxAttempts: 200, windowSeconds: 3600 };

export async function emailStatement(
  context: RequestContext,
  { branchId, email, ...period }: ParsedInputOf<typeof accountsApi.emailStatement>,
) {
  const { runtime, business, user } = context;
  const statement = await getStatement(context, period);
  const seller = toSeller(business, assertBranchAccess(context, branchId));
  await consumeRateLimit(runtime, STATEMENTS_PER_USER, user.id);
  await sendMailNow(runtime, {
    to: email,
    senderName: business.name,
    replyTo: user.email,
    subject: `Tu resumen de cuenta en ${business.name}`,
    text: formatStatementText(statement),
    html: renderStatement(statement, seller).html,
  });
  return {};
}
