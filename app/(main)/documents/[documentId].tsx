import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DocumentView } from '@/components/domain/documents/DocumentView';
import { Page } from '@/components/ui';

export default function DocumentScreen() {
  const { t } = useTranslation('documents');
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return (
    <Page isNarrow title={t('document')} parent="/documents" permission="documents.view">
      <DocumentView documentId={documentId} />
    </Page>
  );
}
