import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import type { ScanPage } from '@/lib/documents/scanDraft';

import { ScanPageImage } from './ScanPageImage';

export interface ScanPageGridProps {
  /** The list that scrolls when a page is dragged to its edge. */
  scrollableRef: SortableGridProps<ScanPage>['scrollableRef'];
  pages: ScanPage[];
  onSelect: (page: ScanPage) => void;
  onMove: (pageId: string, targetIndex: number) => void;
}

export function ScanPageGrid({
  scrollableRef,
  pages,
  onSelect,
  onMove,
}: ScanPageGridProps): ReactNode {
  const { t } = useTranslation('documents');
  const isDragging = useRef(false);

  // A mouse also reports the release that ends a drag as a press.
  function selectPage(page: ScanPage): void {
    if (!isDragging.current) onSelect(page);
  }

  return (
    <Sortable.Grid
      columns={3}
      rowGap={SPACING.sm}
      columnGap={SPACING.sm}
      data={pages}
      keyExtractor={(page) => page.id}
      scrollableRef={scrollableRef}
      onDragStart={() => void (isDragging.current = true)}
      onActiveItemDropped={() => void (isDragging.current = false)}
      onDragEnd={({ key, toIndex }) => onMove(key, toIndex)}
      renderItem={({ item: page, index }) => (
        <Touchable
          aria-label={t('scan.page', { number: index + 1 })}
          onPress={() => selectPage(page)}
        >
          <ScanPageImage page={page} />
          <View style={styles.number}>
            <AppText variant="caption" style={styles.numberText}>
              {index + 1}
            </AppText>
          </View>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  number: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    minWidth: 24,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.brandBackground,
  },
  numberText: { color: FIXED_COLORS.brandForeground, textAlign: 'center' },
});
