import { compact } from 'es-toolkit';
import { formatMoney } from '../numbers/money';
import { formatRate } from '../numbers/rate';
import type { Promotion, PromotionBenefit } from '../pricing/promotions';
import { PAYMENT_LABELS, type PaymentMethod } from '../sales/payments';
import { formatDate, getBusinessDate } from '../time';

/** Indexed by weekday, where 0 is Sunday. */
const WEEKDAY_PLURALS = [
  'domingos',
  'lunes',
  'martes',
  'miércoles',
  'jueves',
  'viernes',
  'sábados',
];

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

// Hermes has no Intl.ListFormat.
function joinWords(words: string[], conjunction: string): string {
  return words.join(', ').replace(/, ([^,]+)$/, ` ${conjunction} $1`);
}

export function describeWeekdays(weekdays: readonly number[]): string {
  const ordered = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
  return joinWords(
    ordered.flatMap((weekday) => WEEKDAY_PLURALS[weekday] ?? []),
    'y',
  );
}

export function describePaymentMethods(methods: readonly PaymentMethod[]): string {
  return joinWords(
    methods.map((method) => PAYMENT_LABELS[method].toLowerCase()),
    'o',
  );
}

export function describeBenefit(benefit: PromotionBenefit): string {
  switch (benefit.type) {
    case 'percent':
      return `${formatRate(benefit.rate)} de descuento`;
    case 'fixed':
      return `${formatMoney(benefit.amount)} de descuento`;
    case 'nXm':
      return `Lleva ${benefit.takeCount}, paga ${benefit.payCount}`;
  }
}

/** The first and last days on which the promotion applies. Null means no bound. */
export function getValidityDates({ startsAt, endsAt }: Pick<Promotion, 'startsAt' | 'endsAt'>) {
  return {
    firstDate: startsAt && getBusinessDate(startsAt),
    lastDate: endsAt && getBusinessDate(Date.parse(endsAt) - 1),
  };
}

export function describeValidity(promotion: Promotion): string {
  const { firstDate, lastDate } = getValidityDates(promotion);
  if (firstDate && lastDate) return `Del ${formatDate(firstDate)} al ${formatDate(lastDate)}`;
  if (firstDate) return `Desde el ${formatDate(firstDate)}`;
  return lastDate ? `Hasta el ${formatDate(lastDate)}` : 'Sin vencimiento';
}

function describeCoverage({ productIds, categoryIds }: Promotion): string {
  const describeCount = ({ length }: string[], noun: string) =>
    length > 0 && `${length} ${noun}${length === 1 ? '' : 's'}`;
  const parts = compact([
    describeCount(categoryIds, 'categoría'),
    describeCount(productIds, 'producto'),
  ]);
  return parts.join(' y ') || 'Todos los productos';
}

export function describeConditions(promotion: Promotion): string {
  const { weekdays, paymentMethods } = promotion;
  return compact([
    describeCoverage(promotion),
    weekdays.length > 0 && `los ${describeWeekdays(weekdays)}`,
    paymentMethods.length > 0 && `con ${describePaymentMethods(paymentMethods)}`,
  ]).join(', ');
}
