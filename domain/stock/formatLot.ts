import { compact } from 'es-toolkit';
import { formatDate } from '../time';
import type { LotKey } from './lots';

/** "Lote A12 · Vto. 31/12/2027". Empty for the default lot. */
export function formatLot({ batchCode, expiry }: LotKey): string {
  return compact([
    batchCode && `Lote\u00a0${batchCode}`,
    expiry && `Vto.\u00a0${formatDate(expiry)}`,
  ]).join(' · ');
}
