import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { auditApi, type AuditEntry } from '@persiana/contracts/audit';
import { AUDIT_ACTION_LABELS, AUDIT_ENTITY_LABELS } from '@persiana/domain/audit/auditEvents';
import { getPresetPeriod } from '@persiana/domain/periods';
import { formatDateTime } from '@persiana/domain/time';
import { AuditEntryView } from '@/components/domain/audit/AuditEntryView';
import { AuditFilterSheet, type AuditFilters } from '@/components/domain/audit/AuditFilterSheet';
import { PeriodFilter } from '@/components/domain/filters/PeriodFilter';
import { DataList, IconAction, MessageView, Page, Sheet, SplitView } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useIsWide } from '@/hooks/useIsWide';

export default function AuditScreen() {
  const { t } = useTranslation(['audit', 'common']);
  const isWide = useIsWide();
  const [period, setPeriod] = useState(() => getPresetPeriod('last7Days'));
  const [filters, setFilters] = useState<AuditFilters>({});
  const [isFiltering, setIsFiltering] = useState(false);
  const [selected, setSelected] = useState<AuditEntry | null>(null);
  const query = usePagedQuery(auditApi.listAuditEvents, { ...period, ...filters });
  const filterCount = compact(Object.values(filters)).length;
  const detail = selected && <AuditEntryView entry={selected} />;
  const closeDetail = () => setSelected(null);

  return (
    <Page
      title={t('title')}
      subtitle={filterCount > 0 ? t('activeFilters', { count: filterCount }) : t('subtitle')}
      parent="/more"
      permission="audit.view"
      scrolls={false}
      accessory={
        <IconAction
          icon="options-outline"
          label={t('common:filters.title')}
          onPress={() => setIsFiltering(true)}
        />
      }
    >
      <PeriodFilter value={period} onChange={setPeriod} />
      <SplitView detail={detail} detailTitle={t('detail')} onCloseDetail={closeDetail}>
        <DataList
          query={query}
          selectedId={selected?.id}
          onPressItem={setSelected}
          empty={
            <MessageView
              icon="shield-checkmark-outline"
              title={t('empty.title')}
              body={t('empty.body')}
            />
          }
          columns={[
            { title: t('record'), flex: 2, render: (entry) => entry.label },
            { title: t('entity'), render: (entry) => AUDIT_ENTITY_LABELS[entry.entity] },
            { title: t('action'), render: (entry) => AUDIT_ACTION_LABELS[entry.action] },
            { title: t('user'), render: (entry) => entry.userName ?? t('system') },
            {
              title: t('time'),
              flex: 1.2,
              render: (entry) => formatDateTime(entry.occurredAt),
            },
          ]}
          describeItem={({ label, entity, action, userName, occurredAt }) => ({
            title: label,
            subtitle: `${AUDIT_ENTITY_LABELS[entity]} · ${AUDIT_ACTION_LABELS[action]}\n${userName ?? t('system')} · ${formatDateTime(occurredAt)}`,
          })}
        />
      </SplitView>
      {detail && !isWide && (
        <Sheet title={t('detail')} onClose={closeDetail}>
          {detail}
        </Sheet>
      )}
      {isFiltering && (
        <AuditFilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Page>
  );
}
