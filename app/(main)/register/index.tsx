import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { registersApi } from '@persiana/contracts/registers';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatDateTime } from '@persiana/domain/time';
import { OpenRegisterPanel } from '@/components/domain/registers/OpenRegisterPanel';
import { DetailRow, Page, Panel, PillButton, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';

export default function RegisterScreen() {
  const { t } = useTranslation('registers');
  const { branch } = useWorkspace();
  const query = useApiQuery(registersApi.getCurrentRegister, { branchId: branch.id });
  return (
    <Page isNarrow title={t('title')} subtitle={branch.name} parent="/more">
      <QueryView query={query}>
        {({ register }) =>
          register ? (
            <Panel>
              <DetailRow label={t('openedAt')} value={formatDateTime(register.openedAt)} />
              <DetailRow
                label={t('open.openingFloat')}
                variant="amount"
                value={formatMoney(register.openingFloat)}
              />
              <DetailRow
                label={t('expectedCash')}
                variant="figure"
                value={formatMoney(register.expected.cash ?? 0)}
              />
              <PillButton label={t('sell')} onPress={() => router.dismissTo('/sell')} />
            </Panel>
          ) : (
            <OpenRegisterPanel />
          )
        }
      </QueryView>
    </Page>
  );
}
