/**
 * Mounts a form page once its data is fresh, and then keeps that data. A form started from the cache
 * would save a stale `version`, and one that took a later `version` would overwrite that edit.
 */
import { useState, type ReactNode } from 'react';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { QueryView } from '../ui';
import { Page, type PageProps } from '../ui/Page';

interface FormLoaderProps<Data> extends Pick<PageProps, 'title' | 'parent' | 'permission'> {
  query: ApiQuery<Data>;
  children(data: Data): ReactNode;
}

export function FormLoader<Data>({ query, children, ...page }: FormLoaderProps<Data>) {
  const [data, setData] = useState<Data>();
  if (data !== undefined) return children(data);
  if (query.data !== undefined && !query.isFetching) setData(query.data);
  return (
    <Page isNarrow {...page}>
      <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
    </Page>
  );
}
