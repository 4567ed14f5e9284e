/** Local system notifications. They show only once the user has allowed them. */
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import type { UserNotification } from './userNotification';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

Notifications.addNotificationResponseReceivedListener(({ notification }) => {
  const href = notification.request.content.data?.href;
  if (typeof href === 'string') router.navigate(href);
});

export async function areNotificationsAllowed(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function canRequestNotificationPermission(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return !granted && canAskAgain;
}

export async function requestNotificationPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync();
}

export async function notifyUser({ title, body, href }: UserNotification): Promise<void> {
  if (!(await areNotificationsAllowed())) return;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { href } },
    trigger: null,
  });
}
