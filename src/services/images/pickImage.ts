import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { i18n } from '@/i18n';

export type ImageSource = 'library' | 'camera';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', base64: true, quality: 0.7 };

/** The chosen picture in base64, or null if the user cancelled. */
export async function pickImage(source: ImageSource): Promise<string | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new RuleViolation('camera_denied', i18n.t('products:images.cameraDenied'));
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker(PICKER_OPTIONS);
  return assets?.[0]?.base64 ?? null;
}
