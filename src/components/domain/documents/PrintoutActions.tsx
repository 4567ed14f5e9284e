/** Print, share and email for any document. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { documentsApi, PRINT_FORMATS, type PrintFormat } from '@persiana/contracts/documents';
import { EmailField, FormSheet } from '@/components/forms';
import { ListRow, PillButton, Row, RowPanel, Sheet } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiForm } from '@/hooks/useApiForm';
import { callApi } from '@/services/api/callApi';
import { printPrintout } from '@/services/files/printouts';
import { savePdfFile } from '@/services/files/savePdfFile';
import { showToast } from '@/stores/useFeedbackStore';

interface PrintoutActionsProps {
  documentId: string;
  /** Fills in the address of the email. */
  email?: string | null;
}

function EmailSheet({ documentId, email, onClose }: PrintoutActionsProps & { onClose(): void }) {
  const { t } = useTranslation('documents');
  const form = useApiForm(documentsApi.emailDocument, {
    defaultValues: { documentId, email: email ?? '' },
    onSuccess(_output, input) {
      showToast(t('printout.queued', { email: input.email }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('printout.emailTitle')}
      submitLabel={t('printout.send')}
      onClose={onClose}
    >
      <EmailField
        form={form}
        name="email"
        label={t('printout.address')}
        hint={t('printout.addressHint')}
        submitsOnEnter
      />
    </FormSheet>
  );
}

export function PrintoutActions({ documentId, email }: PrintoutActionsProps) {
  const { t } = useTranslation('documents');
  const [sheet, setSheet] = useState<'formats' | 'email' | null>(null);
  const closeSheet = () => setSheet(null);
  const share = useAction(async () =>
    savePdfFile(await callApi(documentsApi.getDocumentPdf, { documentId })),
  );
  const print = useAction(async (format: PrintFormat) => {
    closeSheet();
    await printPrintout(await callApi(documentsApi.getDocumentPrintout, { documentId, format }));
  });

  return (
    <>
      <Row wrap>
        <PillButton
          fill
          variant="secondary"
          icon="print-outline"
          label={t('printout.print')}
          loading={print.isPending}
          onPress={() => setSheet('formats')}
        />
        <PillButton
          fill
          variant="secondary"
          icon="share-outline"
          label={t('printout.share')}
          loading={share.isPending}
          onPress={share.run}
        />
        <PillButton
          fill
          variant="secondary"
          icon="mail-outline"
          label={t('printout.email')}
          onPress={() => setSheet('email')}
        />
      </Row>
      {sheet === 'formats' && (
        <Sheet title={t('printout.print')} onClose={closeSheet}>
          <RowPanel>
            {PRINT_FORMATS.map((format) => (
              <ListRow
                key={format}
                icon={format === 'a4' ? 'document-text-outline' : 'receipt-outline'}
                title={t(`printout.formats.${format}`)}
                onPress={() => print.run(format)}
              />
            ))}
          </RowPanel>
        </Sheet>
      )}
      {sheet === 'email' && (
        <EmailSheet documentId={documentId} email={email} onClose={closeSheet} />
      )}
    </>
  );
}
