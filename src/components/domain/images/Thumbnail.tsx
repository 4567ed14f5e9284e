/** A square picture, or a neutral icon when there is no photo or it is not available offline. */
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { getImageUrl } from '@/services/images/getImageUrl';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { metrics, palette, radius } from '@/theme';

/** Up to this many points, the small file is sharp on a 3× screen. */
const MAX_SMALL_SIZE = 54;

interface ThumbnailProps {
  imageId: string | null;
  size?: number;
}

export function Thumbnail({ imageId, size = metrics.touchTarget }: ThumbnailProps) {
  // An id and not a flag, because a list reuses this component for other rows.
  const [failedImageId, setFailedImageId] = useState<string | null>(null);
  const isOnline = useConnectionStore((state) => state.isOnline);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {imageId && (isOnline || imageId !== failedImageId) ? (
        <Image
          source={{ uri: getImageUrl(imageId, size > MAX_SMALL_SIZE ? 'medium' : 'small') }}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedImageId(imageId)}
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
