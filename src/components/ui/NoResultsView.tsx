/** What a list shows when its search or filters match nothing. Its children are the next steps. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from './MessageView';

interface NoResultsViewProps {
  /** Replaces the general advice to try other words or filters. */
  hint?: string;
  children?: ReactNode;
}

export function NoResultsView({ hint, children }: NoResultsViewProps) {
  const { t } = useTranslation();
  return (
    <MessageView icon="search" title={t('noResults.title')} body={hint ?? t('noResults.body')}>
      {children}
    </MessageView>
  );
}
