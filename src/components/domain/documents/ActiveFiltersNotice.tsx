import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@persiana/domain/time';
import { AppText, PillButton, Row, Stack } from '@/components/ui';
import { useBuyer } from '@/hooks/documents/useBuyer';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { DocumentFilters } from './DocumentFilterSheet';

/** Names the filters that are out of sight in their sheet. */
export function ActiveFiltersNotice({
  filters,
  onClear,
}: {
  filters: DocumentFilters;
  onClear(): void;
}) {
  const { t } = useTranslation(['documents', 'common']);
  const { branches } = useWorkspace();
  const { status, branchId, customerId, period } = filters;
  const buyer = useBuyer(customerId ?? null);
  const labels = compact([
    status && t(`statusFilters.${status}`),
    branches.find(({ id }) => id === branchId)?.name,
    customerId && buyer?.name,
    period && `${formatDate(period.from)} – ${formatDate(period.to)}`,
  ]);
  if (labels.length === 0) return null;
  return (
    <Row>
      <Stack fill>
        <AppText variant="label" color="muted">
          {labels.join(' · ')}
        </AppText>
      </Stack>
      <PillButton variant="text" label={t('common:filters.clear')} onPress={onClear} />
    </Row>
  );
}
