/** The first few items of a list that can be very long, with the whole list in a sheet. */
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import {
  ListRow,
  PillButton,
  Row,
  Section,
  Sheet,
  ShortTable,
  type Column,
  type RowContent,
} from '@/components/ui';

const INLINE_ITEM_COUNT = 5;

interface PreviewSectionProps<Item> {
  title: string;
  items: readonly Item[];
  /** When `items` are only the first of a longer list. */
  totalCount?: number;
  columns: Column<Item>[];
  describeItem(item: Item): RowContent;
  /** A further button, under the items. */
  action?: ReactNode;
}

export function PreviewSection<Item>(props: PreviewSectionProps<Item>) {
  const { t } = useTranslation('spreadsheets');
  const { items, totalCount = items.length, columns, describeItem, action } = props;
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;

  const title = t('titleWithCount', { title: props.title, total: totalCount });
  const hasMore = items.length > INLINE_ITEM_COUNT;
  return (
    <Section title={title}>
      <ShortTable
        items={items.slice(0, INLINE_ITEM_COUNT)}
        columns={columns}
        describeItem={describeItem}
      />
      {hasMore || action ? (
        <Row wrap justify="flex-end">
          {action}
          {hasMore && (
            <PillButton
              variant="secondary"
              label={
                totalCount > items.length ? t('showFirst', { total: items.length }) : t('showAll')
              }
              onPress={() => setIsOpen(true)}
            />
          )}
        </Row>
      ) : null}
      {isOpen && (
        <Sheet title={title} scrolls={false} onClose={() => setIsOpen(false)}>
          <FlashList
            data={items}
            ItemSeparatorComponent={Separator}
            renderItem={({ item }) => <ListRow {...describeItem(item)} />}
          />
        </Sheet>
      )}
    </Section>
  );
}

function Separator() {
  return <Divider />;
}
