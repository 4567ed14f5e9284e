/** The rules of a campaign's segment, with a live count of the customers who meet them. */
import { isNotNil, xor } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { campaignsApi, segmentRulesSchema, type SegmentRules } from '@persiana/contracts/campaigns';
import { AppText, Columns, Panel, Row, Section, ToggleChip } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { CampaignForm } from './campaignForm';
import { RuleField } from './RuleField';
import { SavedSegmentActions } from './SavedSegmentActions';
import { SegmentCountTiles } from './SegmentCountTiles';

const COUNT_DEBOUNCE_MS = 300;

const RULE_GROUPS = [
  { key: 'lastPurchase', rules: ['purchasedWithinDays', 'inactiveForDays'] },
  { key: 'spent', rules: ['minSpent', 'maxSpent'] },
  { key: 'product', rules: ['product'] },
  { key: 'category', rules: ['category'] },
  { key: 'branch', rules: ['branch'] },
  { key: 'tag', rules: ['tag'] },
  { key: 'balance', rules: ['balance'] },
] as const;

type RuleGroup = (typeof RULE_GROUPS)[number];

function listUsedGroups(rules: Partial<SegmentRules>): RuleGroup[] {
  return RULE_GROUPS.filter((group) => group.rules.some((rule) => isNotNil(rules[rule])));
}

export function SegmentBuilder({ form }: { form: CampaignForm }) {
  const { t } = useTranslation('campaigns');
  const typedRules = useWatch({ control: form.control, name: 'rules' });
  const [openGroups, setOpenGroups] = useState(() => listUsedGroups(typedRules));
  const [debouncedRules] = useDebounce(typedRules, COUNT_DEBOUNCE_MS);
  const counted = segmentRulesSchema.safeParse(debouncedRules);
  const countQuery = useApiQuery(
    campaignsApi.countSegment,
    { rules: counted.data ?? {} },
    { enabled: counted.success },
  );

  function toggleGroup(group: RuleGroup): void {
    for (const rule of group.rules) form.setValue(`rules.${rule}`, null, { shouldDirty: true });
    setOpenGroups(xor(openGroups, [group]));
  }

  function applyRules(rules: SegmentRules): void {
    form.setValue('rules', rules, { shouldDirty: true });
    setOpenGroups(listUsedGroups(rules));
  }

  return (
    <Section title={t('segment.title')}>
      <Panel>
        <AppText variant="caption">{t('segment.hint')}</AppText>
        <Row wrap role="group" aria-label={t('segment.conditions')}>
          {RULE_GROUPS.map((group) => (
            <ToggleChip
              key={group.key}
              label={t(`segment.groups.${group.key}`)}
              isSelected={openGroups.includes(group)}
              onPress={() => toggleGroup(group)}
            />
          ))}
        </Row>
        {openGroups.map((group) => (
          <Columns key={group.key} minWidth={170}>
            {group.rules.map((rule) => (
              <RuleField key={rule} form={form} rule={rule} />
            ))}
          </Columns>
        ))}
        <SavedSegmentActions rules={typedRules} onPick={applyRules} />
      </Panel>
      <SegmentCountTiles query={countQuery} />
    </Section>
  );
}
