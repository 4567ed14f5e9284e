import { renderCampaignMail, type CampaignContent } from '@persiana/domain/campaigns/campaignMail';
import type { MailMessage } from '../../integrations/mailer';
import type { Runtime } from '../../runtime';
import { UNSUBSCRIBE_PATH } from './unsubscribe/createUnsubscribeRouter';

interface Addressee {
  name: string;
  email: string;
  unsubscribeToken: string;
}

export function buildCampaignMessage(
  runtime: Runtime,
  content: CampaignContent & { replyTo: string | null },
  { name, email, unsubscribeToken }: Addressee,
): MailMessage {
  const unsubscribeUrl = `${runtime.publicUrl}${UNSUBSCRIBE_PATH}/${unsubscribeToken}`;
  return {
    ...renderCampaignMail(content, name, unsubscribeUrl),
    to: email,
    senderName: content.businessName,
    replyTo: content.replyTo ?? undefined,
    // One-click unsubscription, as in RFC 8058.
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
