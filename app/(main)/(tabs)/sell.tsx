import { useTranslation } from 'react-i18next';
import { registersApi } from '@persiana/contracts/registers';
import { Counter } from '@/components/domain/pos/Counter';
import { OpenRegisterPanel } from '@/components/domain/registers/OpenRegisterPanel';
import { Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';

export default function SellScreen() {
  const { t } = useTranslation('pos');
  const { branch } = useWorkspace();
  const query = useApiQuery(registersApi.getCurrentRegister, { branchId: branch.id });
  if (query.data?.register) return <Counter registerId={query.data.register.id} />;
  return (
    <Page isNarrow title={t('title')} subtitle={branch.name}>
      <QueryView query={query}>{() => <OpenRegisterPanel />}</QueryView>
    </Page>
  );
}
