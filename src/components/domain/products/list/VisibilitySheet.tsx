/** Shows or hides every product of the current list in the store or the wholesale catalog. */
import { useTranslation } from 'react-i18next';
import { productsApi, type ProductFilter } from '@persiana/contracts/products';
import { AppText, Panel, PillButton, QueryView, Row, Sheet, Stack } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation, showToast } from '@/stores/useFeedbackStore';

const CHANNELS = ['store', 'wholesale'] as const;

interface ChannelPanelProps {
  filter: ProductFilter;
  channel: (typeof CHANNELS)[number];
  totalCount: number;
  visibleCount: number;
}

function ChannelPanel({ filter, channel, totalCount, visibleCount }: ChannelPanelProps) {
  const { t } = useTranslation('products');
  const sendCommand = useSendCommand(productsApi.setProductVisibility);

  async function setVisibility(isVisible: boolean): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: isVisible
        ? t('visibility.confirmShow', { count: totalCount - visibleCount })
        : t('visibility.confirmHide', { count: visibleCount }),
      message: t(`visibility.effect.${channel}`),
      confirmLabel: t(isVisible ? 'visibility.show' : 'visibility.hide'),
    });
    if (!isConfirmed) return;
    const { changeCount } = await sendCommand({ ...filter, channel, isVisible });
    showToast(t('visibility.done', { count: changeCount }));
  }
  const showAll = useAction(() => setVisibility(true));
  const hideAll = useAction(() => setVisibility(false));

  return (
    <Panel role="group" aria-label={t(`channels.${channel}`)}>
      <Stack gap="none">
        <AppText variant="strong">{t(`channels.${channel}`)}</AppText>
        <AppText variant="caption">
          {t('visibility.summary', {
            visible: visibleCount,
            total: totalCount,
          })}
        </AppText>
      </Stack>
      <Row>
        <PillButton
          fill
          variant="secondary"
          icon="eye-off-outline"
          label={t('visibility.hide')}
          disabled={visibleCount === 0}
          loading={hideAll.isPending}
          onPress={hideAll.run}
        />
        <PillButton
          fill
          icon="eye-outline"
          label={t('visibility.show')}
          disabled={visibleCount === totalCount}
          loading={showAll.isPending}
          onPress={showAll.run}
        />
      </Row>
    </Panel>
  );
}

interface VisibilitySheetProps {
  filter: ProductFilter;
  onClose(): void;
}

export function VisibilitySheet({ filter, onClose }: VisibilitySheetProps) {
  const { t } = useTranslation('products');
  const query = useApiQuery(productsApi.countProducts, filter);
  return (
    <Sheet title={t('visibility.title')} onClose={onClose}>
      <QueryView query={query}>
        {({ totalCount, visibleCounts }) => (
          <>
            <AppText color="muted">{t('visibility.scope', { count: totalCount })}</AppText>
            {CHANNELS.map((channel) => (
              <ChannelPanel
                key={channel}
                filter={filter}
                channel={channel}
                totalCount={totalCount}
                visibleCount={visibleCounts[channel]}
              />
            ))}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
