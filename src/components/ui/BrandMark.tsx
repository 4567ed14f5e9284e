/** The half-raised shutter. */
import { Image } from 'react-native';

interface BrandMarkProps {
  size: number;
}

export function BrandMark({ size }: BrandMarkProps) {
  return (
    <Image
      source={require('../../../assets/splash.png')}
      style={{ width: size, height: size }}
      aria-hidden
    />
  );
}
