/** A list's filters. They apply as they change, so the main button only closes the sheet. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton, Row, Sheet } from '@/components/ui';

interface FilterSheetProps {
  closeLabel: string;
  onClear(): void;
  onClose(): void;
  children: ReactNode;
}

export function FilterSheet({ closeLabel, onClear, onClose, children }: FilterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <Row wrap>
          <PillButton fill variant="secondary" label={t('filters.clear')} onPress={onClear} />
          <PillButton fill label={closeLabel} onPress={onClose} />
        </Row>
      }
    >
      {children}
    </Sheet>
  );
}
