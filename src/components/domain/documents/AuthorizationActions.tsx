/** What can be done about a document that the authority has not authorized. */
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { documentsApi } from '@persiana/contracts/documents';
import type { DocumentDetail } from '@persiana/contracts/documentSchemas';
import { suggestInvoiceLetter } from '@persiana/domain/documents/invoiceRules';
import { AppText, Notice, PillButton, Stack } from '@/components/ui';
import { useDocumentRetry } from '@/hooks/documents/useDocumentRetry';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { usePermission } from '@/hooks/useWorkspace';
import { requestConfirmation, showToast } from '@/stores/useFeedbackStore';
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet';

export function RetryNowButton({ documentId }: { documentId: string }) {
  const { t } = useTranslation('documents');
  const retry = useDocumentRetry(documentId);
  return (
    <PillButton
      variant="secondary"
      icon="refresh"
      label={t('retry.now')}
      loading={retry.isPending}
      onPress={retry.run}
    />
  );
}

function DiscardButton({ documentId }: { documentId: string }) {
  const { t } = useTranslation('documents');
  const sendDiscard = useSendCommand(documentsApi.discardDocument);
  const discard = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.body'),
      confirmLabel: t('discard.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendDiscard({ documentId });
    showToast(t('discard.done'));
  });
  return (
    <PillButton
      variant="text"
      label={t('discard.action')}
      loading={discard.isPending}
      onPress={discard.run}
    />
  );
}

function RejectionActions({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation('documents');
  const { id, kind, customerId } = document;
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const retry = useDocumentRetry(id);
  const letter = suggestInvoiceLetter(document);

  function retryWithCustomer(customer: { id: string }): void {
    setIsPickingCustomer(false);
    void retry.run({ customerId: customer.id });
  }

  return (
    <>
      {letter ? <AppText color="muted">{t('retry.letterHint', { letter })}</AppText> : null}
      <PillButton
        icon="refresh"
        label={letter ? t('retry.withLetter', { letter }) : t('retry.again')}
        loading={retry.isPending}
        onPress={() => retry.run({ usesSuggestedLetter: letter !== null })}
      />
      {kind === 'invoice' && customerId !== null && (
        <PillButton
          variant="secondary"
          label={t('retry.editCustomer')}
          onPress={() => router.push(`/customers/${customerId}`)}
        />
      )}
      {kind === 'invoice' && (
        <PillButton
          variant="secondary"
          label={t(customerId ? 'retry.changeCustomer' : 'retry.pickCustomer')}
          onPress={() => setIsPickingCustomer(true)}
        />
      )}
      {isPickingCustomer && (
        <CustomerPickerSheet
          onPick={retryWithCustomer}
          onClose={() => setIsPickingCustomer(false)}
        />
      )}
    </>
  );
}

export function AuthorizationActions({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation('documents');
  const canDiscard = usePermission('documents.manage');
  const { id, status, relatedId, relatedDocuments } = document;
  if (status === 'pending') {
    const waitsForInvoice = relatedDocuments.some(
      (related) => related.id === relatedId && related.status !== 'authorized',
    );
    return waitsForInvoice ? (
      <Notice message={t('waitsForInvoice')} />
    ) : (
      <RetryNowButton documentId={id} />
    );
  }
  if (status !== 'rejected') return null;
  return (
    <Stack gap="sm">
      <RejectionActions document={document} />
      {canDiscard && <DiscardButton documentId={id} />}
    </Stack>
  );
}
