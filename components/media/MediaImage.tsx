import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useMediaFile } from '@/hooks/useMediaFile';
import type { MediaReference } from '@/lib/files/download';

interface MediaImageProps extends MediaReference {
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  contentFit?: 'cover' | 'contain';
  /** Shown while the image downloads, and when it is neither on the phone nor reachable. */
  fallback?: ReactNode;
}

/** The thumbnail of a photo or an image document. Decorative: the control around it has the label. */
export function MediaImage({
  style,
  contentFit = 'cover',
  fallback,
  ...reference
}: MediaImageProps): ReactNode {
  const styles = useStyles();
  const file = useMediaFile(reference, 'thumbnail');
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const isUnavailable =
    file.status === 'error' || (file.status === 'ready' && file.uri === unreadableUri);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {file.status === 'loading' && fallback}
      {isUnavailable && (fallback ?? <Icon name="image-outline" color="secondaryText" />)}
      {!isUnavailable && file.status === 'ready' && (
        <Image
          source={{ uri: file.uri }}
          recyclingKey={reference.entityId}
          contentFit={contentFit}
          // A disk cache would keep a second copy that sign-out does not delete.
          cachePolicy="memory"
          accessibilityLabel=""
          onError={() => setUnreadableUri(file.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.insetBackground,
  },
}));
