import { compact } from 'es-toolkit';
import { formatDocumentName } from '@persiana/domain/documents/document';
import { formatMoney } from '@persiana/domain/numbers/money';
import { STATUS_WARNINGS } from '@persiana/domain/printouts/describePrintout';
import { createScope } from '../../../db/scope';
import type { CommandContext } from '../../../http/context';
import { consumeRateLimit } from '../../../http/rateLimit';
import { enqueueJob, type JobHandler } from '../../../jobs/job';
import { getBusinessProfile } from '../../business';
import { getDocument, loadDocument } from '../getDocument';
import { renderAttachment } from './printDocument';

const EMAIL_LIMIT = { name: 'documentEmail', maxAttempts: 120, windowSeconds: 3600 };

interface DocumentEmail {
  documentId: string;
  email: string;
}

export const emailDocumentJob: JobHandler<DocumentEmail & { businessId: string; replyTo: string }> =
  {
    name: 'emailDocument',
    async run(runtime, { businessId, documentId, email, replyTo }) {
      const scope = createScope(runtime, businessId);
      const business = await getBusinessProfile(scope);
      const document = await loadDocument(scope, documentId);
      const name = formatDocumentName(document);
      const paragraphs = compact([
        'Hola:',
        `Te enviamos adjunto, en PDF, tu comprobante de ${business.name}.`,
        document.showsPrices ? `${name}, por ${formatMoney(document.total)}` : name,
        STATUS_WARNINGS[document.status],
      ]);
      await runtime.services.mail.send({
        to: email,
        senderName: business.name,
        replyTo,
        subject: `${name} de ${business.name}`,
        text: paragraphs.join('\n\n'),
        attachments: [await renderAttachment(scope, document)],
      });
    },
  };

export async function emailDocument(context: CommandContext, { documentId, email }: DocumentEmail) {
  const { businessId, user } = context;
  await getDocument(context, { documentId });
  await consumeRateLimit(context.runtime, EMAIL_LIMIT, user.id);
  await enqueueJob(context, emailDocumentJob, {
    businessId,
    documentId,
    email,
    replyTo: user.email,
  });
  return {};
}
