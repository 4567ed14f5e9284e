import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/ui';

export function CloseRegisterButton({ registerId }: { registerId: string }) {
  const { t } = useTranslation('registers');
  return (
    <PillButton
      icon="lock-closed-outline"
      label={t('close.title')}
      onPress={() => router.push(`/register/${registerId}/close`)}
    />
  );
}
