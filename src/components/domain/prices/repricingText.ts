import type { Repricing } from '@persiana/contracts/repricings';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import { formatRate } from '@persiana/domain/numbers/rate';
import type { RepricingRule } from '@persiana/domain/pricing/repricing';
import { i18n } from '@/i18n';

export function describeRule({ method, rate }: RepricingRule): string {
  return i18n.t(`prices:history.rule.${method}`, { rate: formatRate(rate) });
}

export function describeScope({ groupNames, priceListName }: Repricing): string {
  return [...groupNames, i18n.t('prices:history.priceList', { name: priceListName })].join(' · ');
}

export function describeRoundingStep(step: Centavos): string {
  return step === 1
    ? i18n.t('prices:reprice.noRounding')
    : i18n.t('prices:reprice.roundingStep', { step: formatMoney(step) });
}
