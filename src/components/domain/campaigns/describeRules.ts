import { compact } from 'es-toolkit';
import type { SegmentRules } from '@persiana/contracts/campaigns';
import { formatMoney } from '@persiana/domain/numbers/money';
import { i18n } from '@/i18n';

const t = i18n.getFixedT(null, 'campaigns');

/** One line for each rule in use. */
export function describeRules(rules: SegmentRules): string {
  function describeRule<Rule extends keyof SegmentRules>(
    rule: Rule,
    formatValue: (value: NonNullable<SegmentRules[Rule]>) => string,
  ) {
    const value = rules[rule];
    const labels = t('segment.rules', { returnObjects: true });
    return value !== null && `${labels[rule]}: ${formatValue(value)}`;
  }
  const formatDays = (count: number) => t('segment.dayCount', { count });
  const lines = compact([
    describeRule('purchasedWithinDays', formatDays),
    describeRule('inactiveForDays', formatDays),
    describeRule('minSpent', formatMoney),
    describeRule('maxSpent', formatMoney),
    describeRule('product', ({ name }) => name),
    describeRule('category', ({ name }) => name),
    describeRule('branch', ({ name }) => name),
    describeRule('tag', String),
    describeRule('balance', (condition) => t(`segment.balances.${condition}`)),
  ]);
  return lines.join('\n') || t('segment.everyone');
}
