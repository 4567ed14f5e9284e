import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { DocumentDetail } from '@persiana/contracts/documents';
import { PillButton, Stack } from '@/components/ui';
import { usePermission } from '@/hooks/useWorkspace';

export function QuoteActions({ quote }: { quote: DocumentDetail }) {
  const { t } = useTranslation('quotes');
  const canQuote = usePermission('quotes.manage');
  return (
    <Stack gap="sm">
      {canQuote && (
        <PillButton
          variant="secondary"
          icon="copy-outline"
          label={t('copy')}
          onPress={() => router.push(`/quotes/new?copyOf=${quote.id}`)}
        />
      )}
    </Stack>
  );
}
