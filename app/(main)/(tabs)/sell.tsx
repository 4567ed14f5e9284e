import { useTranslation } from 'react-i18next';
import { Counter } from '@/components/domain/pos/Counter';
import { OpenRegisterPanel } from '@/components/domain/registers/OpenRegisterPanel';
import { Page, QueryView } from '@/components/ui';
import { useCounterData } from '@/hooks/pos/useCounterData';
import { useWorkspace } from '@/hooks/useWorkspace';

export default function SellScreen() {
  const { t } = useTranslation('pos');
  const { branch } = useWorkspace();
  const query = useCounterData();
  if (query.data) return <Counter data={query.data} staleSince={query.staleSince} />;
  return (
    <Page isNarrow title={t('title')} subtitle={branch.name}>
      <QueryView query={query}>{() => <OpenRegisterPanel />}</QueryView>
    </Page>
  );
}
