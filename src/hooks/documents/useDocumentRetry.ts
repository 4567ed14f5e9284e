import { useTranslation } from 'react-i18next';
import { documentsApi } from '@persiana/contracts/documents';
import { showToast } from '@/stores/useFeedbackStore';
import { useAction } from '../useAction';
import { useSendCommand } from '../useSendCommand';

interface Correction {
  customerId?: string;
  usesSuggestedLetter?: boolean;
}

export function useDocumentRetry(documentId: string) {
  const { t } = useTranslation('documents');
  const sendRetry = useSendCommand(documentsApi.retryDocument);
  return useAction(async (correction?: Correction) => {
    await sendRetry({ documentId, ...correction });
    showToast(t('retry.sent'));
  });
}
