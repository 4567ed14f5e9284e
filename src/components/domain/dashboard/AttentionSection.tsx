import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { AttentionKind, Dashboard } from '@persiana/contracts/dashboard';
import { ListRow, RowPanel, Section, type IconName } from '@/components/ui';

const LINKS: Record<AttentionKind, { icon: IconName; path: string }> = {
  saleReviews: { icon: 'shield-checkmark-outline', path: '/offline/reviews' },
  documents: { icon: 'document-text-outline', path: '/documents?status=attention' },
  closedRegisters: { icon: 'cash-outline', path: '/register/history?status=closed' },
  incomingTransfers: { icon: 'swap-horizontal-outline', path: '/transfers?status=sent' },
  transferDiscrepancies: { icon: 'git-compare-outline', path: '/transfers?status=discrepancy' },
  stockCounts: { icon: 'clipboard-outline', path: '/stock/counts' },
  overdueCustomers: { icon: 'alarm-outline', path: '/customers/debtors?overdue=1' },
};

export function AttentionSection({ items }: { items: Dashboard['attention'] }) {
  const { t } = useTranslation('dashboard');
  if (items.length === 0) return null;
  return (
    <Section title={t('attention.title')}>
      <RowPanel>
        {items.map(({ kind, count }) => (
          <ListRow
            key={kind}
            icon={LINKS[kind].icon}
            title={t(`attention.${kind}`, { count })}
            onPress={() => router.push(LINKS[kind].path)}
          />
        ))}
      </RowPanel>
    </Section>
  );
}
