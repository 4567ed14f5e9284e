import { router } from 'expo-router';
import type { UserNotification } from './userNotification';

/** Phone browsers let only a service worker show notifications, so this is for computers. */
function getPermission(): NotificationPermission {
  const isSupported = 'Notification' in window && !navigator.userAgent.includes('Android');
  return isSupported ? Notification.permission : 'denied';
}

export async function areNotificationsAllowed(): Promise<boolean> {
  return getPermission() === 'granted';
}

export async function canRequestNotificationPermission(): Promise<boolean> {
  return getPermission() === 'default';
}

export async function requestNotificationPermission(): Promise<void> {
  await Notification.requestPermission();
}

export async function notifyUser({ title, body, href }: UserNotification): Promise<void> {
  if (!(await areNotificationsAllowed())) return;
  // The tag merges the copies that several open tabs raise.
  const notification = new Notification(title, { body, tag: `${title} ${body}` });
  notification.addEventListener('click', () => {
    window.focus();
    router.navigate(href);
  });
}
