import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/ui';
import { useSendQueue } from '@/hooks/pos/useSendQueue';

export function SendQueueButton() {
  const { t } = useTranslation('offline');
  const send = useSendQueue();
  return (
    <PillButton
      icon="cloud-upload-outline"
      label={t('queue.send')}
      loading={send.isPending}
      onPress={send.run}
    />
  );
}
