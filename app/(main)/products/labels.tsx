import { noop, sumBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { labelsApi, MAX_LABEL_COUNT } from '@persiana/contracts/labels';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { AddLabelButtons } from '@/components/domain/products/labels/AddLabelButtons';
import {
  LabelSettingsPanel,
  labelSettingsSchema,
} from '@/components/domain/products/labels/LabelSettingsPanel';
import { FormFooter } from '@/components/forms';
import {
  DataList,
  IconAction,
  LoadingView,
  MessageView,
  Page,
  QuantityControl,
} from '@/components/ui';
import { useLabelList, type LabelItem } from '@/hooks/products/useLabelList';
import { useAction } from '@/hooks/useAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { callApi } from '@/services/api/callApi';
import { printPrintout, sharePrintout } from '@/services/files/printouts';

export default function LabelsScreen() {
  const { t } = useTranslation('products');
  const { productIds, repricingId } = useLocalSearchParams<{
    productIds?: string;
    repricingId?: string;
  }>();
  const list = useLabelList();
  const addSelection = useEffectEvent(list.addSelection.run);
  useEffect(() => {
    if (productIds || repricingId)
      void addSelection({ productIds: productIds?.split(','), repricingId });
  }, [productIds, repricingId]);

  const items = list.items.map(({ id, copyCount }) => ({ variantId: id, copyCount }));
  const labelCount = sumBy(items, ({ copyCount }) => copyCount);
  const form = useSchemaForm(labelSettingsSchema, {
    defaultValues: { format: 'shelf', priceListId: null, showsPrice: true },
    onSubmit: async (settings) =>
      printPrintout(await callApi(labelsApi.renderLabels, { ...settings, items })),
  });
  const shareLabels = useAction(async () =>
    sharePrintout(await callApi(labelsApi.renderLabels, { ...form.getValues(), items })),
  );

  const renderCopyCount = ({ id, name, copyCount }: LabelItem) => (
    <QuantityControl
      name={name}
      value={copyCount * ONE_UNIT}
      unit="unit"
      max={MAX_LABEL_COUNT * ONE_UNIT}
      onChange={(quantity) => list.setCopyCount(id, Math.ceil(quantity / ONE_UNIT))}
    />
  );
  return (
    <Page
      title={t('labels.title')}
      parent="/products"
      permission="products.view"
      isNarrow
      scrolls={false}
      accessory={
        labelCount > 0 && (
          <IconAction icon="share-outline" label={t('labels.share')} onPress={shareLabels.run} />
        )
      }
      footer={
        labelCount > 0 && (
          <FormFooter form={form} submitLabel={t('labels.print', { count: labelCount })} />
        )
      }
    >
      <DataList
        query={{
          data: list.items,
          error: null,
          staleSince: null,
          isFetching: false,
          refetch: noop,
        }}
        header={
          <>
            <LabelSettingsPanel form={form} list={list} />
            <AddLabelButtons list={list} />
          </>
        }
        empty={
          list.addSelection.isPending ? (
            <LoadingView />
          ) : (
            <MessageView
              icon="barcode-outline"
              title={t('labels.emptyTitle')}
              body={t('labels.emptyBody')}
            />
          )
        }
        columns={[
          { title: t('columns.name'), flex: 2, render: ({ name }) => name },
          { title: t('labels.copies'), render: renderCopyCount },
        ]}
        describeItem={(item) => ({
          title: item.name,
          subtitle: item.barcode ?? t('detail.noBarcode'),
          trailing: renderCopyCount(item),
        })}
      />
    </Page>
  );
}
