/** A square picture, or a neutral icon for a product with no photo. */
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { getImageUrl } from '@/services/images/getImageUrl';
import { metrics, palette, radius } from '@/theme';

/** Up to this many points, the small file is sharp on a 3× screen. */
const MAX_SMALL_SIZE = 54;

interface ThumbnailProps {
  imageId: string | null;
  size?: number;
}

export function Thumbnail({ imageId, size = metrics.touchTarget }: ThumbnailProps) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {imageId ? (
        <Image
          source={{ uri: getImageUrl(imageId, size > MAX_SMALL_SIZE ? 'medium' : 'small') }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="pricetag-outline" size={size * 0.42} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: palette.tint,
  },
});
