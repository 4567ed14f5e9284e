import type { RequestContext } from '../../http/context';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit';
import { sendMailNow } from '../../http/sendMailNow';
import { buildCampaignMessage } from './buildCampaignMessage';
import { getCampaign } from './readCampaigns';
import { resolveCouponOffer } from './resolveCouponOffer';
import { TEST_MESSAGE_TOKEN } from './unsubscribe/createUnsubscribeRouter';

const TESTS_PER_USER: RateLimit = { name: 'campaignTest', maxAttempts: 30, windowSeconds: 3600 };

export async function sendTestMessage(context: RequestContext, input: { campaignId: string }) {
  const { runtime, business, user } = context;
  const { subject, body, couponCode } = await getCampaign(context, input);
  const offer = await resolveCouponOffer(context, couponCode);
  await consumeRateLimit(runtime, TESTS_PER_USER, user.id);

  const message = buildCampaignMessage(
    runtime,
    { subject: `[Prueba] ${subject}`, body, ...offer, businessName: business.name, replyTo: null },
    { name: user.name, email: user.email, unsubscribeToken: TEST_MESSAGE_TOKEN },
  );
  await sendMailNow(runtime, message);
  return {};
}
