import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { registersApi } from '@persiana/contracts/registers';
import { ApprovalNotice } from '@/components/domain/registers/ApprovalNotice';
import { CloseRegisterButton } from '@/components/domain/registers/CloseRegisterButton';
import { ExpectedCashPanel } from '@/components/domain/registers/ExpectedCashPanel';
import { OpenRegisterPanel } from '@/components/domain/registers/OpenRegisterPanel';
import { ShiftActivity } from '@/components/domain/registers/ShiftActivity';
import { ListRow, Page, QueryView, RowPanel } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';

export default function RegisterScreen() {
  const { t } = useTranslation('registers');
  const { branch } = useWorkspace();
  const query = useApiQuery(registersApi.getCurrentRegister, { branchId: branch.id });
  const registerId = query.data?.register?.id ?? '';
  const shiftQuery = useApiQuery(
    registersApi.getRegister,
    { registerId },
    { enabled: registerId !== '' },
  );
  return (
    <Page
      isNarrow
      title={t('title')}
      subtitle={branch.name}
      parent="/more"
      permission="registers.operate"
      footer={registerId !== '' && <CloseRegisterButton registerId={registerId} />}
    >
      <ApprovalNotice />
      <QueryView query={query}>
        {({ register }) =>
          register ? <ExpectedCashPanel register={register} /> : <OpenRegisterPanel />
        }
      </QueryView>
      <RowPanel>
        <ListRow
          icon="time-outline"
          title={t('history.title')}
          subtitle={t('history.subtitle')}
          onPress={() => router.push('/register/history')}
        />
      </RowPanel>
      {shiftQuery.data && <ShiftActivity shift={shiftQuery.data} />}
    </Page>
  );
}
