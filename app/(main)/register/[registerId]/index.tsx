import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ShiftView } from '@/components/domain/registers/ShiftView';
import { Page } from '@/components/ui';

export default function ShiftScreen() {
  const { t } = useTranslation('registers');
  const { registerId } = useLocalSearchParams<{ registerId: string }>();
  return (
    <Page isNarrow title={t('summary.title')} parent="/register" permission="registers.operate">
      <ShiftView registerId={registerId} />
    </Page>
  );
}
