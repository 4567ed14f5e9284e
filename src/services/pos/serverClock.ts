/** Dates sales by the server's clock, so that a till set to the wrong time still sells in its shift. */
import { posApi } from '@persiana/contracts/pos';
import { deviceStorage } from '@/persistence/deviceStorage';
import { callApi } from '../api/callApi';

const STORAGE_KEY = 'clockOffsetMs';

let offsetMs = 0;

export function getCorrectedTime(): Date {
  return new Date(Date.now() + offsetMs);
}

export async function syncClock(): Promise<void> {
  offsetMs = Number(await deviceStorage.getItem(STORAGE_KEY));
  const { readAt } = await callApi(posApi.getServerTime, {});
  offsetMs = Date.parse(readAt) - Date.now();
  await deviceStorage.setItem(STORAGE_KEY, String(offsetMs));
}
