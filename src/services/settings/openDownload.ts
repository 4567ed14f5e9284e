import { Linking } from 'react-native';

/** The system's browser streams the file to the device's downloads. */
export async function openDownload(url: string): Promise<void> {
  await Linking.openURL(url);
}
