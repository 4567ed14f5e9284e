/** A paged read inside a scrolling page, with a button for its next page. */
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListQuery } from '@/hooks/useApiQuery';
import { PillButton } from './PillButton';
import { QueryView } from './QueryView';
import { ShortTable } from './ShortTable';

export function LoadMoreButton({
  query: { hasMore, loadMore, isFetching },
}: {
  query: ListQuery<unknown>;
}) {
  const { t } = useTranslation();
  if (!hasMore || !loadMore) return null;
  return (
    <PillButton variant="secondary" label={t('loadMore')} loading={isFetching} onPress={loadMore} />
  );
}

interface PagedTableProps<Item> extends Omit<ComponentProps<typeof ShortTable<Item>>, 'items'> {
  query: ListQuery<Item>;
  empty: ReactNode;
}

export function PagedTable<Item>({ query, empty, ...table }: PagedTableProps<Item>) {
  return (
    <>
      <QueryView query={query}>
        {(items) => (items.length > 0 ? <ShortTable items={items} {...table} /> : empty)}
      </QueryView>
      <LoadMoreButton query={query} />
    </>
  );
}
