import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/ui';
import { ScannerSheet } from './ScannerSheet';

interface ScanButtonProps {
  onScan(barcode: string): unknown;
}

/** Reads one barcode with the camera, or takes it typed when there is no camera. */
export function ScanButton({ onScan }: ScanButtonProps) {
  const { t } = useTranslation('scanner');
  const [isOpen, setIsOpen] = useState(false);

  function finishScan(barcode: string): void {
    setIsOpen(false);
    onScan(barcode);
  }

  return (
    <>
      <IconAction icon="barcode-outline" label={t('open')} onPress={() => setIsOpen(true)} />
      {isOpen && <ScannerSheet onScan={finishScan} onClose={() => setIsOpen(false)} />}
    </>
  );
}
