/** Warns, without blocking, that what is being typed belongs to another customer. */
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import type { InputOf } from '@persiana/contracts/core/endpoint';
import { customersApi, type CustomerSummary } from '@persiana/contracts/customers';
import { Notice } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

const DEBOUNCE_MS = 400;

interface DuplicateWarningProps {
  identifiers: InputOf<typeof customersApi.listDuplicateCustomers>;
  /** The customer being edited, who is no duplicate of themselves. */
  editedId?: string;
  onPick(customer: CustomerSummary): void;
}

export function DuplicateWarning({ identifiers, editedId, onPick }: DuplicateWarningProps) {
  const { t } = useTranslation('customers');
  const { name, cuit, dni, email, phone } = identifiers;
  const typed = useMemo(() => ({ name, cuit, dni, email, phone }), [name, cuit, dni, email, phone]);
  const [input] = useDebounce(typed, DEBOUNCE_MS);
  const { data } = useApiQuery(customersApi.listDuplicateCustomers, input, {
    enabled: Object.values(input).some(Boolean),
  });
  const duplicate = data?.items.find(({ id }) => id !== editedId);
  if (!duplicate) return null;

  const { matchedField, ...customer } = duplicate;
  return (
    <Notice
      tone="caution"
      message={t(`duplicate.${matchedField}`, { name: customer.name })}
      action={editedId ? undefined : { label: t('duplicate.use'), onPress: () => onPick(customer) }}
    />
  );
}
