import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { AffiliatedSupplier, PlacedSupplierOrder } from '@persiana/contracts/wholesaleSchemas';
import { formatMoney } from '@persiana/domain/numbers/money';
import { DEFAULT_MARKUP_RATE } from '@persiana/domain/wholesale/resalePricing';
import { ChoiceField, FormSheet, TextField } from '@/components/forms';
import { ListRow, MoneyRow, Notice, RowPanel, StatusTag } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showToast } from '@/stores/useFeedbackStore';
import { describeAvailability, describePricedQuantity } from '../wholesaleText';
import { repriceDraft, sumLines, type OrderDraftLine } from './orderDraft';
import { ShopperFields } from './ShopperFields';

const checkoutSchema = wholesaleApi.placeSupplierOrder.input.pick({
  destination: true,
  note: true,
});
const SHOPPER_DEFAULTS = { recordsSale: true, markupRate: DEFAULT_MARKUP_RATE };
const DESTINATION_KINDS = ['branch', 'pickup', 'customer'] as const;

interface CheckoutSheetProps {
  supplier: AffiliatedSupplier;
  draft: OrderDraftLine[];
  onPlaced(placement: PlacedSupplierOrder): void;
  onClose(): void;
}

export function CheckoutSheet({ supplier, draft, onPlaced, onClose }: CheckoutSheetProps) {
  const { t } = useTranslation('wholesale');
  const { branch } = useWorkspace();
  const { id: affiliationId, terms } = supplier;
  const quote = useApiQuery(wholesaleApi.quoteSupplierItems, {
    affiliationId,
    variantIds: draft.map((line) => line.variantId),
  });
  const lines = quote.data ? repriceDraft(draft, quote.data.items) : draft;
  const total = sumLines(lines);
  const placeOrder = useSendCommand(wholesaleApi.placeSupplierOrder);
  const form = useSchemaForm(checkoutSchema, {
    defaultValues: { destination: { ...SHOPPER_DEFAULTS, kind: 'branch' } },
    async onSubmit(values) {
      const order = { ...values, affiliationId, branchId: branch.id, lines, expectedTotal: total };
      // After a refusal for changed prices, the sheet shows the new ones.
      const placement = await placeOrder(order).finally(quote.refetch);
      showToast(t('checkout.done'));
      onClose();
      onPlaced(placement);
    },
  });
  const kind = useWatch({ control: form.control, name: 'destination.kind' });
  const kinds = DESTINATION_KINDS.filter((value) => value !== 'customer' || terms?.acceptsDropship);
  const hints = {
    branch: `${branch.name} · ${branch.address}`,
    pickup: undefined,
    customer: t('checkout.dropshipHint'),
  };
  const missingAmount = kind === 'customer' ? 0 : (terms?.minimumOrder ?? 0) - total;

  return (
    <FormSheet
      form={form}
      title={t('checkout.title')}
      submitLabel={t('checkout.submit')}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="destination.kind"
        label={t('checkout.destination')}
        hint={hints[kind]}
        options={kinds.map((value) => ({ value, label: t(`checkout.destinations.${value}`) }))}
      />
      {kind === 'customer' && <ShopperFields form={form} />}
      {missingAmount > 0 && (
        <Notice
          tone="caution"
          message={t('catalog.belowMinimum', { amount: formatMoney(missingAmount) })}
        />
      )}
      <RowPanel>
        {lines.map((line) => (
          <ListRow
            key={line.id}
            title={line.name}
            subtitle={describePricedQuantity(line)}
            value={formatMoney(sumLines([line]))}
            status={
              line.quantity > line.available && (
                <StatusTag tone="caution" label={describeAvailability(line, line.quantity)} />
              )
            }
          />
        ))}
      </RowPanel>
      <MoneyRow label={t('total')} variant="figure" amount={total} />
      <TextField form={form} name="note" label={t('checkout.note')} isOptional />
    </FormSheet>
  );
}
