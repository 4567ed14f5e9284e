/** The lines being confirmed, each with its quantity and the other products that it might mean. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LineProposal, OrderDetail } from '@persiana/contracts/orders';
import type { VariantMatch } from '@persiana/contracts/products';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import { multiplyByQuantity, ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { VariantSearchSheet } from '@/components/domain/products/VariantSearchSheet';
import {
  AppText,
  FittedAmount,
  IconAction,
  Panel,
  PillButton,
  QuantityControl,
  Row,
  Section,
  SelectBox,
  Stack,
} from '@/components/ui';
import { generateId } from '@/services/generateId';

type Candidate = LineProposal['candidates'][number];

export interface OrderDraftLine {
  id: string;
  variant: Candidate;
  /** Missing on a line that a person added, or confirmed earlier. */
  proposal?: LineProposal;
}

interface DraftLineCardProps {
  line: OrderDraftLine;
  onChange(variant: Candidate): void;
}

interface DraftLineListProps {
  branchId: string;
  lines: OrderDraftLine[];
  onChange(lines: OrderDraftLine[]): void;
}

export function buildDraftLines(order: OrderDetail, proposals: LineProposal[]): OrderDraftLine[] {
  const confirmedLines = order.lines.map((variant) => ({ id: generateId(), variant }));
  const proposedLines = proposals.flatMap((proposal) => {
    const [variant] = proposal.candidates;
    return variant ? [{ id: generateId(), variant, proposal }] : [];
  });
  return [...confirmedLines, ...proposedLines];
}

function DraftLineCard({ line: { variant, proposal }, onChange }: DraftLineCardProps) {
  const { t } = useTranslation('orders');
  const { name, unit, unitPrice, quantity, available } = variant;
  const candidates = proposal?.candidates ?? [];
  const stock = formatQuantityWithUnit(available, unit);
  return (
    <Panel gap="sm">
      <Row align={candidates.length > 1 ? 'flex-end' : 'center'}>
        <Stack fill gap="xs">
          {proposal && candidates.length > 1 ? (
            <SelectBox
              label={`«${proposal.text}»`}
              options={candidates.map((value) => ({
                value,
                label: value.name,
                description: formatMoney(value.unitPrice),
              }))}
              value={candidates.find(({ variantId }) => variantId === variant.variantId)}
              onChange={onChange}
            />
          ) : (
            <>
              {proposal && <AppText variant="label">{`«${proposal.text}»`}</AppText>}
              <AppText variant="strong">{name}</AppText>
            </>
          )}
        </Stack>
        <IconAction
          icon="trash-outline"
          variant="plain"
          color="bad"
          label={t('lines.remove', { name })}
          onPress={() => onChange({ ...variant, quantity: 0 })}
        />
      </Row>
      <Row justify="space-between">
        <Stack fill gap="none">
          <FittedAmount
            variant="amount"
            value={formatMoney(multiplyByQuantity(unitPrice, quantity))}
          />
          <AppText variant="caption" color={quantity > available ? 'bad' : 'muted'}>
            {available > 0 ? t('detail.shortage', { quantity: stock }) : t('detail.outOfStock')}
          </AppText>
        </Stack>
        <QuantityControl
          name={name}
          value={quantity}
          unit={unit}
          onChange={(value) => onChange({ ...variant, quantity: value })}
        />
      </Row>
    </Panel>
  );
}

export function DraftLineList({ branchId, lines, onChange }: DraftLineListProps) {
  const { t } = useTranslation('orders');
  const [isSearching, setIsSearching] = useState(false);

  function changeLine(id: string, variant: Candidate): void {
    const nextLines = lines.map((line) => (line.id === id ? { ...line, variant } : line));
    onChange(nextLines.filter((line) => line.variant.quantity > 0));
  }

  function appendLine(match: VariantMatch): void {
    const variant = { ...match, unitPrice: match.price, quantity: ONE_UNIT };
    onChange([...lines, { id: generateId(), variant }]);
    setIsSearching(false);
  }

  return (
    <Section title={t('detail.lines')}>
      {lines.length === 0 && <AppText color="muted">{t('lines.empty')}</AppText>}
      {lines.map((line) => (
        <DraftLineCard
          key={line.id}
          line={line}
          onChange={(variant) => changeLine(line.id, variant)}
        />
      ))}
      <PillButton
        variant="secondary"
        icon="add"
        label={t('lines.add')}
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <VariantSearchSheet
          branchId={branchId}
          onPick={appendLine}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Section>
  );
}
