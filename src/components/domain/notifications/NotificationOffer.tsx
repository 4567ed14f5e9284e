/** Offers to turn notifications on, for as long as the system lets the app ask. */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import {
  canRequestNotificationPermission,
  requestNotificationPermission,
} from '@/services/notifications/notifications';

export function NotificationOffer({ message }: { message: string }) {
  const { t } = useTranslation('stock');
  const [canRequest, setCanRequest] = useState(false);
  useEffect(() => void canRequestNotificationPermission().then(setCanRequest), []);

  async function requestPermission(): Promise<void> {
    await requestNotificationPermission();
    setCanRequest(await canRequestNotificationPermission());
  }

  if (!canRequest) return null;
  return (
    <Notice
      icon="notifications-outline"
      message={message}
      action={{ label: t('notifications.enable'), onPress: requestPermission }}
    />
  );
}
