import { compact } from 'es-toolkit';
import type { StockFigures } from '@persiana/contracts/stock';
import { formatQuantityWithUnit, type Unit } from '@persiana/domain/catalog/units';
import { formatQuantityValue, type Quantity } from '@persiana/domain/numbers/quantity';
import { formatLot } from '@persiana/domain/stock/formatLot';
import type { LotKey } from '@persiana/domain/stock/lots';
import { i18n } from '@/i18n';

export const STOCK_FIGURES = ['onHand', 'reserved', 'inTransit', 'available'] as const;

export function joinDetails(details: (string | null | false)[]): string {
  return compact(details).join(' · ');
}

export function formatLotName(lot: LotKey): string {
  return formatLot(lot) || i18n.t('stock:defaultLot');
}

export function formatQuantityChange(change: Quantity, unit: Unit): string {
  return `${change < 0 ? '−' : '+'}${formatQuantityWithUnit(Math.abs(change), unit)}`;
}

/** "Reservado 2 · En tránsito 5", leaving out the figures that are zero. */
export function describeFigures(figures: StockFigures, names: (keyof StockFigures)[]): string {
  return joinDetails(
    names
      .filter((name) => figures[name] !== 0)
      .map((name) => `${i18n.t(`stock:figures.${name}`)} ${formatQuantityValue(figures[name])}`),
  );
}
