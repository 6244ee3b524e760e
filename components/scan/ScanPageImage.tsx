import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { RADII } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { ScanPage } from '@/lib/documents/scanDraft';

/** Without `height`, it takes a page's proportions at its parent's width. */
export function ScanPageImage({ page, height }: { page: ScanPage; height?: number }): ReactNode {
  const styles = useStyles();
  const { fileStore } = useServices();
  return (
    <Image
      source={{ uri: fileStore.getUri(page.relativePath) }}
      contentFit="contain"
      cachePolicy="memory"
      accessibilityLabel=""
      style={[styles.image, height === undefined ? styles.portrait : { height }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: {
    pointerEvents: 'none',
    borderRadius: RADII.tile,
    backgroundColor: colors.insetBackground,
  },
  portrait: { aspectRatio: 3 / 4 },
}));
