/** A supplier's catalog as an order form: every variant has its quantity in the list itself. */
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlacedSupplierOrder, SupplierItem } from '@persiana/contracts/wholesaleSchemas';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import { useDiscardGuard } from '@/components/forms';
import { MoneyRow, Notice, Page, PillButton, QuantityControl } from '@/components/ui';
import { useEndAffiliation } from '@/hooks/wholesale/useEndAffiliation';
import { useSupplierCatalog } from '@/hooks/wholesale/useSupplierCatalog';
import { describeMinimumOrder } from '../wholesaleText';
import { CheckoutSheet } from './CheckoutSheet';
import { sumLines, type OrderDraftLine } from './orderDraft';
import { SupplierCatalogList } from './SupplierCatalogList';

interface OrderFormPageProps {
  affiliationId: string;
  initialDraft?: OrderDraftLine[];
  /** How many lines of a repeated order are no longer offered. */
  droppedLineCount?: number;
}

export function OrderFormPage({
  affiliationId,
  initialDraft = [],
  droppedLineCount = 0,
}: OrderFormPageProps) {
  const { t } = useTranslation('wholesale');
  const catalog = useSupplierCatalog(affiliationId);
  const { supplier } = catalog;
  const [draft, setDraft] = useState(initialDraft);
  const [isReviewing, setIsReviewing] = useState(false);
  const [isEdited, setIsEdited] = useState(false);
  const isFinished = useRef(false);
  const canOrder = supplier?.status === 'active' && draft.length > 0;
  useDiscardGuard(() => !isFinished.current && isEdited && canOrder);
  const end = useEndAffiliation('end', () => {
    isFinished.current = true;
    router.dismissTo('/wholesale');
  });

  function setQuantity(item: SupplierItem, quantity: Quantity): void {
    setIsEdited(true);
    setDraft((lines) => {
      const otherLines = lines.filter((line) => line.id !== item.id);
      return quantity > 0 ? [...otherLines, { ...item, quantity }] : otherLines;
    });
  }

  function openPlacedOrder({ supplierOrderId, sourceOrderId }: PlacedSupplierOrder): void {
    isFinished.current = true;
    router.replace(
      sourceOrderId ? `/orders/${sourceOrderId}` : `/wholesale/orders/${supplierOrderId}`,
    );
  }

  return (
    <Page
      title={supplier?.name ?? t('catalog.title')}
      subtitle={supplier?.terms ? describeMinimumOrder(supplier.terms) : undefined}
      parent="/wholesale"
      permission="wholesale.manage"
      scrolls={false}
      actions={
        supplier?.terms
          ? [
              {
                label: t('catalog.link'),
                icon: 'link',
                onPress: () => router.push(`/wholesale/suppliers/${affiliationId}/link`),
              },
              {
                label: end.label,
                icon: 'remove-circle-outline',
                isDestructive: true,
                onPress: () => end.run(supplier),
              },
            ]
          : []
      }
      footer={
        <>
          <MoneyRow
            label={t('catalog.selection', { count: draft.length })}
            variant="figure"
            amount={sumLines(draft)}
          />
          <PillButton
            label={t('catalog.reviewOrder')}
            disabled={!canOrder}
            onPress={() => setIsReviewing(true)}
          />
        </>
      }
    >
      {droppedLineCount > 0 && (
        <Notice tone="caution" message={t('catalog.dropped', { count: droppedLineCount })} />
      )}
      <SupplierCatalogList
        catalog={catalog}
        renderControl={(item) => (
          // The key keeps half-typed text from following a recycled row.
          <QuantityControl
            key={item.id}
            name={item.name}
            unit={item.unit}
            value={draft.find((line) => line.id === item.id)?.quantity ?? 0}
            onChange={(quantity) => setQuantity(item, quantity)}
          />
        )}
      />
      {isReviewing && supplier && (
        <CheckoutSheet
          supplier={supplier}
          draft={draft}
          onPlaced={openPlacedOrder}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </Page>
  );
}
