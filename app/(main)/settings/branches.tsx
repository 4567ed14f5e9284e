import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { businessApi, type BranchRecord } from '@persiana/contracts/business';
import { BranchSheet } from '@/components/domain/settings/BranchSheet';
import { ListRow, Page, QueryView, RowPanel, StatusTag } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function BranchesScreen() {
  const { t } = useTranslation('settings');
  const query = useApiQuery(businessApi.listBranches, {});
  const [sheet, setSheet] = useState<{ branch?: BranchRecord } | null>(null);
  return (
    <Page
      isNarrow
      title={t('links.branches.title')}
      parent="/settings"
      permission="business.manage"
      actions={[{ label: t('branches.add'), icon: 'add', onPress: () => setSheet({}) }]}
    >
      <QueryView query={query}>
        {({ items }) => (
          <RowPanel>
            {items.map((branch) => (
              <ListRow
                key={branch.id}
                icon="storefront-outline"
                title={branch.name}
                subtitle={branch.address}
                status={
                  branch.isArchived && (
                    <StatusTag tone="neutral" icon="archive" label={t('branches.archived')} />
                  )
                }
                onPress={() => setSheet({ branch })}
              />
            ))}
          </RowPanel>
        )}
      </QueryView>
      {sheet && <BranchSheet branch={sheet.branch} onClose={() => setSheet(null)} />}
    </Page>
  );
}
