import { formatMoney } from '../numbers/money';
import { formatRate } from '../numbers/rate';
import type { Promotion, PromotionBenefit } from '../pricing/promotions';
import { PAYMENT_METHOD_LABELS, type PaymentMethod } from '../sales/payments';
import { getBusinessDate } from '../time';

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
    methods.map((method) => PAYMENT_METHOD_LABELS[method].toLowerCase()),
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
      return `${benefit.takeCount}×${benefit.payCount}`;
  }
}

/** The first and last days on which the promotion applies. Null means no bound. */
export function getValidityDates({ startsAt, endsAt }: Pick<Promotion, 'startsAt' | 'endsAt'>) {
  return {
    firstDate: startsAt && getBusinessDate(startsAt),
    lastDate: endsAt && getBusinessDate(Date.parse(endsAt) - 1),
  };
}
