/** The pipeline with its totals: a board on a computer, one stage at a time on a phone. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StageTotal } from '@persiana/contracts/crm';
import { STAGE_LABELS, type OpportunityStage } from '@persiana/domain/crm/stages';
import { formatMoney } from '@persiana/domain/numbers/money';
import { AppText, DetailRow, Icon, Row, Stack, TabStrip } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { palette, radius, space, tones } from '@/theme';
import { StageList } from './StageList';
import { STAGE_STYLES } from './StageTag';

interface PipelineViewProps {
  totals: StageTotal[];
  ownerId?: string;
}

export function PipelineView({ totals, ownerId }: PipelineViewProps) {
  const { t } = useTranslation('crm');
  const isWide = useIsWide();
  const [selectedStage, setSelectedStage] = useState<OpportunityStage>(
    totals.find(({ count }) => count > 0)?.stage ?? 'lead',
  );
  const formatHeading = ({ stage, count }: StageTotal) =>
    t('pipeline.stageWithCount', { stage: STAGE_LABELS[stage], total: count });

  if (!isWide) {
    const value = totals.find(({ stage }) => stage === selectedStage)?.value ?? 0;
    return (
      <>
        <TabStrip
          label={t('pipeline.stage')}
          options={totals.map((total) => ({ value: total.stage, label: formatHeading(total) }))}
          value={selectedStage}
          onChange={setSelectedStage}
        />
        <DetailRow
          label={t('pipeline.stageTotal', { stage: STAGE_LABELS[selectedStage] })}
          variant="amount"
          value={formatMoney(value)}
        />
        <StageList key={selectedStage} stage={selectedStage} ownerId={ownerId} />
      </>
    );
  }
  return (
    <Row fill gap="md" align="stretch" style={styles.board}>
      {totals.map((total) => {
        const { icon, tone } = STAGE_STYLES[total.stage];
        return (
          <Stack
            key={total.stage}
            fill
            gap="xs"
            role="group"
            aria-label={STAGE_LABELS[total.stage]}
            style={styles.column}
          >
            <Stack gap="none" style={styles.heading}>
              <Row>
                <Icon name={icon} size={16} color={tones[tone].color} />
                <AppText shrinks variant="overline" color="deep">
                  {formatHeading(total)}
                </AppText>
              </Row>
              <AppText variant="amount">{formatMoney(total.value)}</AppText>
            </Stack>
            <StageList stage={total.stage} ownerId={ownerId} />
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  board: { paddingBottom: space.lg },
  column: { backgroundColor: palette.tint, borderRadius: radius.sheet, padding: space.sm },
  heading: { padding: space.sm },
});
