import { useTranslation } from 'react-i18next';
import { AccountPanel } from '@/components/shell/AccountPanel';
import { ModuleGrid } from '@/components/shell/ModuleGrid';
import { Page, Section } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';
import { listMenuGroups } from '@/navigation/menu';

export default function MoreScreen() {
  const { t } = useTranslation('navigation');
  const { business, branch } = useWorkspace();
  const groups = listMenuGroups(branch.role)
    .map((group) => ({ ...group, items: group.items.filter((item) => !item.isTab) }))
    .filter((group) => group.items.length > 0);
  return (
    <Page isNarrow title={t('items.more')} subtitle={`${business.name} · ${branch.name}`}>
      {groups.map((group) => (
        <Section key={group.key} title={t(`groups.${group.key}`)}>
          <ModuleGrid items={group.items} />
        </Section>
      ))}
      <AccountPanel />
    </Page>
  );
}
