import type { BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, LoadingView, Notice, PillButton, Sheet, TextBox } from '@/components/ui';
import { Camera, CameraView } from '@/services/scanner/camera';
import { palette, radius } from '@/theme';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14'],
};

type CameraStatus = 'requesting' | 'granted' | 'denied' | 'unavailable';

function TypedCodeEntry({ onSubmit }: { onSubmit(code: string): void }) {
  const { t } = useTranslation('scanner');
  const [typedCode, setTypedCode] = useState('');
  return (
    <>
      <TextBox
        label={t('code')}
        isNumeric
        autoFocus
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        value={typedCode}
        onChangeText={setTypedCode}
        onSubmitEditing={() => onSubmit(typedCode)}
      />
      <PillButton
        label={t('submit')}
        disabled={typedCode.trim() === ''}
        onPress={() => onSubmit(typedCode)}
      />
    </>
  );
}

interface ScannerSheetProps {
  onScan(barcode: string): void;
  onClose(): void;
}

export function ScannerSheet({ onScan, onClose }: ScannerSheetProps) {
  const { t } = useTranslation('scanner');
  const [status, setStatus] = useState<CameraStatus>('requesting');
  // The camera reports the same code on every frame until the sheet unmounts.
  const hasScanned = useRef(false);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setStatus(granted ? 'granted' : 'denied'),
      () => setStatus('unavailable'),
    );
  }, []);

  function submitCode(code: string): void {
    if (hasScanned.current || code.trim() === '') return;
    hasScanned.current = true;
    onScan(code.trim());
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      {status === 'requesting' && <LoadingView />}
      {status === 'granted' && (
        <>
          <View style={styles.viewfinder}>
            <CameraView
              facing="back"
              barcodeScannerSettings={SCANNER_SETTINGS}
              onBarcodeScanned={({ data }) => submitCode(data)}
              onMountError={() => setStatus('unavailable')}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.target} />
          </View>
          <AppText color="muted" align="center">
            {t('hint')}
          </AppText>
        </>
      )}
      {(status === 'denied' || status === 'unavailable') && (
        <>
          <Notice tone="caution" icon="camera-outline" message={t(status)} />
          <TypedCodeEntry onSubmit={submitCode} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    aspectRatio: 4 / 3,
    backgroundColor: palette.ink,
    borderRadius: radius.card,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  target: {
    borderColor: palette.onBrand,
    borderRadius: radius.control,
    borderWidth: 2,
    height: '45%',
    width: '78%',
  },
});
