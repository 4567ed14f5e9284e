import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { LinkedVariant } from '@persiana/contracts/wholesaleSchemas';
import { formatRate } from '@persiana/domain/numbers/rate';
import { AppText, DetailRow, MoneyRow, PillButton, Row, Sheet } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation } from '@/stores/useFeedbackStore';

export function LinkedVariantSheet({ link, onClose }: { link: LinkedVariant; onClose(): void }) {
  const { t } = useTranslation('wholesale');
  const sendUnlink = useSendCommand(wholesaleApi.unlinkVariant);
  const unlink = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('links.unlinkTitle', { name: link.name }),
      message: t('links.unlinkBody'),
      confirmLabel: t('links.unlink'),
    });
    if (!isConfirmed) return;
    await sendUnlink({ linkId: link.id });
    onClose();
  });

  function openProduct(): void {
    onClose();
    router.push(`/products/${link.productId}`);
  }

  return (
    <Sheet
      title={link.name}
      onClose={onClose}
      footer={
        <Row>
          <PillButton
            fill
            variant="secondary"
            label={t('links.unlink')}
            loading={unlink.isPending}
            onPress={unlink.run}
          />
          <PillButton fill label={t('links.openProduct')} onPress={openProduct} />
        </Row>
      }
    >
      <DetailRow label={t('supplier')} value={link.supplierName} />
      <MoneyRow label={t('links.supplierPrice')} amount={link.supplierPrice} />
      <DetailRow label={t('links.markup')} variant="amount" value={formatRate(link.markupRate)} />
      <MoneyRow label={t('links.price')} amount={link.price} />
      <DetailRow
        label={t('links.stock')}
        value={t(link.isDropship ? 'links.dropship' : 'links.ownStock')}
      />
      <AppText variant="caption">{t('links.changeHint')}</AppText>
    </Sheet>
  );
}
