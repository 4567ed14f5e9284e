/** The cards of one stage: a column of the board, or the whole list on a phone. */
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { crmApi, type OpportunityDetail } from '@persiana/contracts/crm';
import type { OpportunityStage } from '@persiana/domain/crm/stages';
import { formatMoney } from '@persiana/domain/numbers/money';
import { ActionMenu, AppText, Panel, QueryView, Stack } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { metrics, space } from '@/theme';
import { useStageActions } from './useStageActions';

function OpportunityCard({ opportunity }: { opportunity: OpportunityDetail }) {
  const { t } = useTranslation('crm');
  const { id, title, customerName, value, ownerName } = opportunity;
  const stageActions = useStageActions(opportunity);
  return (
    <Panel gap="none" style={styles.card}>
      <TouchableRipple role="button" onPress={() => router.push(`/crm/${id}`)}>
        <Stack gap="sm" style={styles.content}>
          <Stack gap="none">
            <AppText variant="strong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" numberOfLines={1}>
              {customerName}
            </AppText>
          </Stack>
          <Stack gap="none" style={styles.figures}>
            <AppText variant="amount">{formatMoney(value)}</AppText>
            <AppText variant="caption" numberOfLines={1}>
              {ownerName}
            </AppText>
          </Stack>
        </Stack>
      </TouchableRipple>
      <Stack style={styles.menu}>
        <ActionMenu key={id} label={t('opportunity.moveNamed', { title })} actions={stageActions} />
      </Stack>
    </Panel>
  );
}

export function StageList({ stage, ownerId }: { stage: OpportunityStage; ownerId?: string }) {
  const { t } = useTranslation('crm');
  const query = usePagedQuery(crmApi.listOpportunities, { stage, ownerId });
  return (
    <QueryView query={query}>
      {(opportunities) => (
        <FlashList
          data={opportunities}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <OpportunityCard opportunity={item} />}
          onEndReached={query.loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <AppText variant="caption" align="center" style={styles.content}>
              {t('pipeline.emptyStage')}
            </AppText>
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm, overflow: 'hidden', padding: 0 },
  content: { padding: space.md },
  figures: { paddingRight: metrics.touchTarget },
  menu: { bottom: space.sm, position: 'absolute', right: space.sm },
});
