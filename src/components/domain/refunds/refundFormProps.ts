import type { ReactNode } from 'react';
import type { ReturnableSale } from '@persiana/contracts/refunds';
import type { PageHeaderProps } from '@/components/ui';

export interface RefundFormProps {
  sale: ReturnableSale;
  header: PageHeaderProps & { parent: string };
  /** Shown above the form's fields. */
  children?: ReactNode;
}
