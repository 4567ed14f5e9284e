import { stockApi } from '@persiana/contracts/stock';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { getBusinessDate } from '@persiana/domain/time';
import { i18n } from '@/i18n';
import { deviceStorage } from '@/persistence/deviceStorage';
import { ApiError } from '../api/ApiError';
import { callApi } from '../api/callApi';
import { areNotificationsAllowed, notifyUser } from '../notifications/notifications';

/** One notification for the crossings since the last one that this device announced. */
async function notifyLowStock(userId: string): Promise<void> {
  const storageKey = `stockAlerts.${userId}.lastAlertedAt`;
  const lastAlertedAt = (await deviceStorage.getItem(storageKey)) ?? '';
  const { items, nextCursor } = await callApi(stockApi.listLowStockAlerts, {});
  const [latest, ...others] = items.filter((alert) => alert.alertedAt > lastAlertedAt);
  if (!latest) return;

  await deviceStorage.setItem(storageKey, latest.alertedAt);
  const { name, branchName: branch } = latest;
  const quantity = formatQuantityWithUnit(latest.available, latest.unit);
  const exceedsPage = nextCursor !== null && others.length === items.length - 1;
  const summaryKey = exceedsPage ? 'manyLow' : 'severalLow';
  await notifyUser({
    title: i18n.t('stock:level.low'),
    body:
      others.length === 0
        ? i18n.t('stock:notifications.lowStock', { name, branch, quantity })
        : i18n.t(`stock:notifications.${summaryKey}`, { name, count: others.length }),
    href: '/stock/alerts',
  });
}

/** At most one notification a day, for as long as there are lots to deal with. */
async function notifyExpiries(userId: string): Promise<void> {
  const storageKey = `stockAlerts.${userId}.lastExpiryDate`;
  const today = getBusinessDate();
  if ((await deviceStorage.getItem(storageKey)) === today) return;
  const { expiryCount } = await callApi(stockApi.countStockAlerts, {});
  if (expiryCount === 0) return;

  await deviceStorage.setItem(storageKey, today);
  await notifyUser({
    title: i18n.t('stock:alerts.expiry'),
    body: i18n.t('stock:notifications.expiry', { count: expiryCount }),
    href: '/stock/alerts?kind=expiry',
  });
}

export async function notifyStockAlerts(userId: string): Promise<void> {
  if (!(await areNotificationsAllowed())) return;
  try {
    await notifyLowStock(userId);
    await notifyExpiries(userId);
  } catch (error) {
    // After a failed request, the next change or reconnect finds the same alerts.
    if (!(error instanceof ApiError)) throw error;
  }
}
