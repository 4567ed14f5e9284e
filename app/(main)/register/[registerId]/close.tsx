import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { registersApi } from '@persiana/contracts/registers';
import { CloseRegisterPage } from '@/components/domain/registers/CloseRegisterPage';
import { ShiftView } from '@/components/domain/registers/ShiftView';
import { Page } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function CloseRegisterScreen() {
  const { t } = useTranslation('registers');
  const { registerId } = useLocalSearchParams<{ registerId: string }>();
  const { data: shift } = useApiQuery(registersApi.getRegister, { registerId });
  if (shift?.status === 'open') return <CloseRegisterPage shift={shift} />;
  return (
    <Page isNarrow title={t('close.title')} parent="/register">
      <ShiftView registerId={registerId} />
    </Page>
  );
}
