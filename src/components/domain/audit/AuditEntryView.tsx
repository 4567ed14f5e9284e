import { useTranslation } from 'react-i18next';
import type { AuditEntry } from '@persiana/contracts/audit';
import { AUDIT_ACTION_LABELS, AUDIT_ENTITY_LABELS } from '@persiana/domain/audit/auditEvents';
import { formatDateTime } from '@persiana/domain/time';
import { AppText, DetailRow, ListRow, Panel, RowPanel, Section } from '@/components/ui';

export function AuditEntryView({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation('audit');

  function describeChange({ before, after }: AuditEntry['changes'][number]) {
    if (entry.action !== 'update' || before === null) return after ?? before;
    return `${t('before', { value: before })}\n${t('after', { value: after ?? t('noValue') })}`;
  }

  return (
    <>
      <Panel>
        <AppText variant="heading">{entry.label}</AppText>
        <DetailRow label={t('entity')} value={AUDIT_ENTITY_LABELS[entry.entity]} />
        <DetailRow label={t('action')} value={AUDIT_ACTION_LABELS[entry.action]} />
        <DetailRow label={t('user')} value={entry.userName ?? t('system')} />
        {entry.branchName ? <DetailRow label={t('branch')} value={entry.branchName} /> : null}
        <DetailRow label={t('time')} value={formatDateTime(entry.occurredAt)} />
      </Panel>
      {entry.changes.length > 0 && (
        <Section title={t('changes')}>
          <RowPanel>
            {entry.changes.map((change, index) => (
              <ListRow key={index} title={change.field} subtitle={describeChange(change)} />
            ))}
          </RowPanel>
        </Section>
      )}
    </>
  );
}
